// What the rest of the backend knows of the database, whichever of the two is behind it.
import type { SQL } from "drizzle-orm";
import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";
import type { ConstructorOptions } from "pg-boss";

/** The database, or a transaction on it. */
export type Db = PgDatabase<PgQueryResultHKT>;

export interface Database {
  db: Db;
  /** How pg-boss reaches the same database. */
  queueOptions: ConstructorOptions;
  /** True when no other process can be using it. */
  exclusive: boolean;
  close(): Promise<void>;
}

export const DRIZZLE_OPTIONS = { casing: "snake_case" } as const;

/** Runs raw SQL. The drivers differ on `bigint`, so cast counts to `int`. */
export async function rowsOf<Row>(db: Db, query: SQL): Promise<Row[]> {
  const result = (await db.execute(query)) as { rows: Row[] };
  return result.rows;
}
