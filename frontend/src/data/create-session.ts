// A session on this device's own database, keychain, browser, files and network.
import { createHttpApi } from "@/api/http-api";
import type { Services } from "@/auth/services";
import { Session } from "@/auth/session";
import { openConnection } from "@/db/open-connection";
import { onForeground } from "@/device/foreground";
import { newId } from "@/device/ids";
import { onNetworkHint } from "@/device/network";
import { photoFiles } from "@/device/photo-files";
import { createPkce } from "@/device/pkce";
import { apiUrl } from "@/device/server";
import { openSso, ssoRedirectUri } from "@/device/sso";
import { tokenStore } from "@/device/token";
import { systemClock } from "@/sync/device";

export function createSession(replacements: Partial<Services> = {}): Session {
  const session = new Session({
    openConnection,
    connect: (token) => createHttpApi({ baseURL: apiUrl }, token),
    tokens: tokenStore,
    sso: { redirectUri: ssoRedirectUri, createPkce, open: openSso },
    clock: systemClock,
    files: photoFiles,
    newId,
    ...replacements,
  });
  onForeground(() => session.wake());
  onNetworkHint(() => session.wake());
  void session.start();
  return session;
}
