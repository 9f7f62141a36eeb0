// Single sign-on in the system's browser.
import { createURL } from "expo-linking";
import { openAuthSessionAsync } from "expo-web-browser";
import { reserveSsoWindow } from "./sso-window";

export function ssoRedirectUri(): string {
  return createURL("auth/callback");
}

/**
 * Resolves to the query that the provider sent back, or to null if the person closed the browser.
 * Call it in the tap itself, with no await before it: a browser blocks a window opened later.
 */
export async function openSso(getUrl: () => Promise<string>): Promise<URLSearchParams | null> {
  const { name, release } = reserveSsoWindow();
  try {
    const result = await openAuthSessionAsync(await getUrl(), ssoRedirectUri(), {
      // On iOS this shares no cookies with Safari, so the last person is not remembered.
      preferEphemeralSession: true,
      windowName: name,
    });
    return result.type === "success" ? new URL(result.url).searchParams : null;
  } finally {
    release();
  }
}
