// The people who have signed in, which every domain names.
import { pgTable, text, unique, uuid, jsonb } from "drizzle-orm/pg-core";

export const users = pgTable(
  "users",
  {
    id: uuid().primaryKey().defaultRandom(),
    issuer: text().notNull(),
    ssoSubject: text().notNull(),
    displayName: text().notNull(),
    orgId: text().notNull(),
    /** For each facility that the user has ever had, when the provider last said so (ISO 8601). */
    facilitiesLastHeld: jsonb().$type<Record<string, string>>().notNull().default({}),
  },
  (table) => [unique("users_identity").on(table.issuer, table.ssoSubject)],
);
