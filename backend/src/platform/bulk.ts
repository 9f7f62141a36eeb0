// SQL whose text stays the same however many rows it is about: they travel as one parameter.
import { getTableColumns, getTableName, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import type { Db } from "./database";

export const isAnyOf = (column: SQLWrapper, values: Iterable<string | number>) =>
  sql`${column} = any(${sql.param([...values])})`;

/** Inserts `rows` in order. With `replaceBy`, a row replaces any that has the same value there. */
export function bulkInsert<Table extends PgTable>(
  table: Table,
  rows: readonly Table["$inferInsert"][],
  replaceBy?: keyof Table["$inferInsert"] & string,
): SQL[] {
  if (rows.length === 0) return [];
  const columns = Object.entries<PgColumn>(getTableColumns(table)).filter(
    ([key, column]) => !column.hasDefault || key in rows[0]!,
  );
  const names = columns.map(([key]) => `"${toSnakeCase(key)}"`);
  const shape = columns.map(([key, column]) => `"${key}" ${column.getSQLType()}`);
  const replace = replaceBy
    ? `on conflict ("${toSnakeCase(replaceBy)}") do update set ${names.map((name) => `${name} = excluded.${name}`).join()}`
    : "";
  const insert = sql.raw(`insert into "${getTableName(table)}" (${names.join()})`);
  const source = sql`jsonb_to_recordset(${JSON.stringify(rows)}::text::jsonb)`;
  return [
    sql`${insert} select * from ${source} as r(${sql.raw(shape.join())}) ${sql.raw(replace)}`,
  ];
}

/** Runs writes to different tables as one statement, and so in one round trip. */
export async function writeTogether(db: Db, writes: SQL[]) {
  if (writes.length === 0) return;
  const steps = writes.map((write, index) => sql`${sql.raw(`w${index}`)} as (${write})`);
  await db.execute(sql`with ${sql.join(steps, sql`, `)} select`);
}
