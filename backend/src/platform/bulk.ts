// SQL that grows no longer with the number of rows: a column's values travel as one parameter.
import { getTableColumns, getTableName, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import type { Db } from "./database";

export const isAnyOf = (column: SQLWrapper, values: Iterable<string | number>) =>
  sql`${column} = any(${sql.param([...values])})`;

/**
 * One column of the rows to insert. A value that they all share is sent, and parsed, only once.
 * The rest go as JSON lists, which PostgreSQL steps through side by side.
 */
function columnOf(column: PgColumn, values: unknown[]): SQL {
  const type = sql.raw(column.getSQLType());
  const [first] = values;
  if (values.every((value) => value === first)) {
    return sql`${sql.param(first ?? null, column)}::${type}`;
  }
  const isArray = column.dataType === "array";
  const list = isArray ? values.map((value) => value && column.mapToDriverValue(value)) : values;
  return sql`json_array_elements_text(${JSON.stringify(list)})::${type}`;
}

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
  const valuesOf = (key: string) => rows.map((row: Record<string, unknown>) => row[key]);
  const source = columns.map(([key, column]) => columnOf(column, valuesOf(key)));
  const replace = replaceBy
    ? `on conflict ("${toSnakeCase(replaceBy)}") do update set ${names.map((name) => `${name} = excluded.${name}`).join()}`
    : "";
  const insert = sql.raw(`insert into "${getTableName(table)}" (${names.join()})`);
  return [sql`${insert} select ${sql.join(source, sql.raw(","))} ${sql.raw(replace)}`];
}

/** Runs writes to different tables as one statement, and so in one round trip. */
export async function writeTogether(db: Db, writes: SQL[]) {
  if (writes.length === 0) return;
  const steps = writes.map((write, index) => sql`${sql.raw(`w${index}`)} as (${write})`);
  await db.execute(sql`with ${sql.join(steps, sql`, `)} select`);
}
