// Sign-ins under way, and the sessions that they become. Our own secrets are stored only hashed.
import { jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../platform/columns";
import { users } from "../platform/tables";
import type { Access } from "./claims";

export const signInAttempts = pgTable("sign_in_attempts", {
  stateHash: text().primaryKey(),
  redirectUri: text().notNull(),
  codeChallenge: text().notNull(),
  nonce: text().notNull(),
  expiresAt: instant().notNull(),
});

export const sessions = pgTable("sessions", {
  tokenHash: text().primaryKey(),
  userId: uuid()
    .notNull()
    .references(() => users.id),
  /** The provider's. It is of no use without the client secret, which is not in the database. */
  refreshToken: text(),
  access: jsonb().$type<Access>().notNull(),
  accessReadAt: instant().notNull(),
  /** Held by the one process that is asking the provider. */
  refreshingUntil: instant(),
  providerFailedAt: instant(),
  expiresAt: instant().notNull(),
});
