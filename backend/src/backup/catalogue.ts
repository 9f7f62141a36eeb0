// What the database holds, asked of the database itself, so that no new table can be forgotten.
import { getTableName, sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { sessions, signInAttempts } from "../auth/tables";
import { rowsOf, type Db } from "../platform/database";
import { MIGRATIONS_DIR } from "../platform/package-files";

/** Leaving these out is what signs everyone out on a restore. */
const LEFT_OUT: string[] = [sessions, signInAttempts].map(getTableName);

export const tableNamed = (name: string) => sql`public.${sql.identifier(name)}`;

export async function dataTables(db: Db): Promise<string[]> {
  const tables = await rowsOf<{ name: string }>(
    db,
    sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  );
  return tables.map(({ name }) => name).filter((name) => !LEFT_OUT.includes(name));
}

export async function countRows(db: Db): Promise<number> {
  let total = 0;
  for (const table of await dataTables(db)) {
    const count = sql`select count(*)::float8 as rows from ${tableNamed(table)}`;
    total += (await rowsOf<{ rows: number }>(db, count))[0]!.rows;
  }
  return total;
}

export const shippedMigrations = () => readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR });
