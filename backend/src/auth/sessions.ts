// Opens, finds and ends sessions, and keeps each user's row in step with the provider.
import { eq, sql } from "drizzle-orm";
import { v5 as nameBasedId } from "uuid";
import { DAY_MS, HOUR_MS } from "../platform/clock";
import type { Platform } from "../platform/platform";
import { users } from "../platform/tables";
import type { Access } from "./claims";
import { hashOf, newSecret } from "./secrets";
import { sessions } from "./tables";

const IDLE_LIFE_MS = 30 * DAY_MS;
/** With no refresh token, a change of access could never reach us. */
const UNREFRESHED_LIFE_MS = 12 * HOUR_MS;

export const expiryAfterUse = (now: Date, refreshable = true) =>
  new Date(now.getTime() + (refreshable ? IDLE_LIFE_MS : UNREFRESHED_LIFE_MS));

/** Derived rather than drawn, so that a phone still knows its owner after a restore from backup. */
const userIdOf = (issuer: string, subject: string) =>
  nameBasedId(JSON.stringify([issuer, subject]), nameBasedId.URL);

/** People are known by their provider and subject, never by an email address. */
export async function saveUser(
  { db, config, clock }: Platform,
  ssoSubject: string,
  access: Access,
) {
  const { displayName, orgId, facilityIds } = access;
  const now = clock.now().toISOString();
  const facilitiesLastHeld = Object.fromEntries(facilityIds.map((id) => [id, now]));
  const { issuer } = config.sso;
  const id = userIdOf(issuer, ssoSubject);
  const [user] = await db
    .insert(users)
    .values({ id, issuer, ssoSubject, displayName, orgId, facilitiesLastHeld })
    .onConflictDoUpdate({
      target: [users.issuer, users.ssoSubject],
      set: {
        displayName,
        orgId,
        facilitiesLastHeld: sql`${users.facilitiesLastHeld} || excluded.facilities_last_held`,
      },
    })
    .returning({ id: users.id });
  return user!.id;
}

/** Resolves to the Bearer token. */
export async function openSession(
  platform: Platform,
  { subject, access, refreshToken }: { subject: string; access: Access; refreshToken?: string },
) {
  const token = newSecret();
  const now = platform.clock.now();
  await platform.db.insert(sessions).values({
    tokenHash: hashOf(token),
    userId: await saveUser(platform, subject, access),
    refreshToken,
    access,
    accessReadAt: now,
    expiresAt: expiryAfterUse(now, refreshToken !== undefined),
  });
  return token;
}

export async function findSession({ db, clock, config }: Platform, tokenHash: string) {
  const [row] = await db
    .select()
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, tokenHash));
  const isLive = row && row.sessions.expiresAt > clock.now();
  return isLive && row.users.issuer === config.sso.issuer
    ? { ...row.sessions, user: row.users }
    : undefined;
}

export type Session = NonNullable<Awaited<ReturnType<typeof findSession>>>;

export async function endSession({ db }: Platform, tokenHash: string) {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}
