// The two halves of signing in: sending the person to the provider, and taking them back.
import { and, eq, gt, lt } from "drizzle-orm";
import { MINUTE_MS } from "../platform/clock";
import type { Config } from "../platform/config";
import { refuse } from "../platform/errors";
import type { Platform } from "../platform/platform";
import { readAccess, requireAdmission } from "./claims";
import type { Provider } from "./provider";
import { hashOf, newSecret } from "./secrets";
import { openSession } from "./sessions";
import { sessions, signInAttempts } from "./tables";

const ATTEMPT_LIFE_MS = 15 * MINUTE_MS;

export const allowedRedirects = ({ sso, publicUrl }: Config) =>
  sso.redirectUris ?? ["walkthrough://auth/callback", `${publicUrl}/auth/callback`];

export async function startSignIn(
  { db, clock, config }: Platform,
  provider: Provider,
  { redirectUri, codeChallenge }: { redirectUri: string; codeChallenge: string },
) {
  if (!allowedRedirects(config).includes(redirectUri)) {
    const message = `This server doesn't sign people in at that address. Open ${config.publicUrl}.`;
    throw refuse("invalid", { field: "redirectUri", message });
  }
  const [state, nonce] = [newSecret(), newSecret()];
  const url = await provider.signInUrl({ redirectUri, codeChallenge, state, nonce });
  const expiresAt = new Date(clock.now().getTime() + ATTEMPT_LIFE_MS);
  await db
    .insert(signInAttempts)
    .values({ stateHash: hashOf(state), redirectUri, codeChallenge, nonce, expiresAt });
  return { url, state };
}

/** Resolves to the Bearer token. */
export async function finishSignIn(
  platform: Platform,
  provider: Provider,
  { code, state, codeVerifier }: { code: string; state: string; codeVerifier: string },
) {
  const { db, clock, config } = platform;
  // Deleting is the check, so that of two simultaneous callbacks only one goes on.
  const [attempt] = await db
    .delete(signInAttempts)
    .where(
      and(
        eq(signInAttempts.stateHash, hashOf(state)),
        eq(signInAttempts.codeChallenge, hashOf(codeVerifier)),
        gt(signInAttempts.expiresAt, clock.now()),
      ),
    )
    .returning();
  const tokens = attempt && (await provider.exchange(code, codeVerifier, attempt));
  if (!tokens) throw refuse("sign_in_failed");

  const claims = await provider.claims(tokens);
  const access = readAccess(claims, config.sso.claims);
  requireAdmission(access, config);
  return openSession(platform, { subject: claims.sub, access, refreshToken: tokens.refresh_token });
}

export async function forgetExpired({ db, clock }: Platform) {
  await db.delete(signInAttempts).where(lt(signInAttempts.expiresAt, clock.now()));
  await db.delete(sessions).where(lt(sessions.expiresAt, clock.now()));
}
