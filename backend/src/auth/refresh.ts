// Keeps a session's access no older than 15 minutes while the provider is up, and 72 hours while not.
import { setTimeout as sleep } from "node:timers/promises";
import { and, eq, isNull, lte, or } from "drizzle-orm";
import { HOUR_MS, MINUTE_MS } from "../platform/clock";
import { refuse } from "../platform/errors";
import { Outage } from "../platform/outage";
import type { Platform } from "../platform/platform";
import { readAccess } from "./claims";
import type { Provider } from "./provider";
import { endSession, expiryAfterUse, findSession, saveUser, type Session } from "./sessions";
import { sessions } from "./tables";

const FRESH_FOR_MS = 15 * MINUTE_MS;
const GRACE_MS = 72 * HOUR_MS;
const ASK_AGAIN_AFTER_MS = MINUTE_MS;
/** Longer than the provider's time-outs together. It matters only if the holder crashes. */
const TURN_MS = 20_000;

/** Providers that rotate refresh tokens end the sign-in when one is used twice. */
async function takeTurn({ db, clock }: Platform, session: Session): Promise<string | undefined> {
  const now = clock.now();
  const [won] = await db
    .update(sessions)
    .set({ refreshingUntil: new Date(now.getTime() + TURN_MS) })
    .where(
      and(
        eq(sessions.tokenHash, session.tokenHash),
        eq(sessions.accessReadAt, session.accessReadAt),
        or(isNull(sessions.refreshingUntil), lte(sessions.refreshingUntil, now)),
      ),
    )
    .returning({ refreshToken: sessions.refreshToken });
  return won?.refreshToken ?? undefined;
}

async function refresh(platform: Platform, provider: Provider, session: Session, token: string) {
  const { db, clock, config, log } = platform;
  const update = (values: Partial<typeof sessions.$inferInsert>) =>
    db.update(sessions).set(values).where(eq(sessions.tokenHash, session.tokenHash));

  try {
    const tokens = await provider.refresh(token);
    if (!tokens) return await endSession(platform, session.tokenHash);
    // Saved first: the old one may be spent, even if reading the claims now fails.
    if (tokens.refresh_token) await update({ refreshToken: tokens.refresh_token });

    const { ssoSubject } = session.user;
    const access = readAccess(await provider.claims(tokens, ssoSubject), config.sso.claims);
    await saveUser(platform, ssoSubject, access);
    const now = clock.now();
    await update({
      access,
      accessReadAt: now,
      expiresAt: expiryAfterUse(now),
      refreshingUntil: null,
    });
  } catch (err) {
    if (!(err instanceof Outage)) throw err;
    log.warn({ err }, "Could not re-read a user's access");
    await update({ providerFailedAt: clock.now(), refreshingUntil: null });
  }
}

export async function currentSession(
  platform: Platform,
  provider: Provider,
  tokenHash: string,
): Promise<Session> {
  for (;;) {
    const session = await findSession(platform, tokenHash);
    if (!session) throw refuse("unauthenticated");

    const since = (moment: Date) => platform.clock.now().getTime() - moment.getTime();
    if (!session.refreshToken || since(session.accessReadAt) <= FRESH_FOR_MS) return session;
    if (session.providerFailedAt && since(session.providerFailedAt) < ASK_AGAIN_AFTER_MS) {
      if (since(session.accessReadAt) > GRACE_MS) throw refuse("unavailable");
      return session;
    }

    const refreshToken = await takeTurn(platform, session);
    await (refreshToken ? refresh(platform, provider, session, refreshToken) : sleep(100));
  }
}
