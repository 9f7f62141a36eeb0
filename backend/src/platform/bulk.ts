// SQL that grows no longer with the number of rows: a column's values travel as one parameter.
import {
  getTableColumns,
  getTableName,
  Placeholder,
  sql,
  StringChunk,
  type SQL,
  type SQLWrapper,
} from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import type { Db } from "./database";

export const isAnyOf = (column: SQLWrapper, values: Iterable<string | number> | Placeholder) =>
  sql`${column} = any(${values instanceof Placeholder ? values : sql.param([...values])})`;

/** Lists in one `select` are stepped through side by side, and so make rows. */
function listOf(column: PgColumn, values: unknown[]): SQL {
  const isArray = column.dataType === "array";
  const list = isArray ? values.map((value) => value && column.mapToDriverValue(value)) : values;
  return sql`json_array_elements_text(${JSON.stringify(list)})::${sql.raw(column.getSQLType())}`;
}

const sqlNames = new Map<string, string>();

function sqlName(key: string): string {
  if (!sqlNames.has(key)) sqlNames.set(key, toSnakeCase(key));
  return sqlNames.get(key)!;
}

/** Most of a batch's columns hold one value throughout, which is then sent and parsed only once. */
function byColumn(table: PgTable, rows: readonly Record<string, unknown>[]) {
  const shared: Record<string, unknown> = {};
  const lists: Record<string, SQL> = {};
  const first = rows[0]!;
  for (const [key, column] of Object.entries<PgColumn>(getTableColumns(table))) {
    if (column.hasDefault && !(key in first)) continue;
    const values = rows.map((row) => row[key]);
    if (values.every((value) => value === values[0])) shared[sqlName(key)] = values[0];
    else lists[sqlName(key)] = listOf(column, values);
  }
  return { shared, lists };
}

/** Inserts `rows` in order. With `replaceBy`, a row replaces any that has the same value there. */
export function bulkInsert<Table extends PgTable>(
  table: Table,
  rows: readonly Table["$inferInsert"][],
  replaceBy?: keyof Table["$inferInsert"] & string,
): SQL[] {
  if (rows.length === 0) return [];
  const { shared, lists } = byColumn(table, rows);
  const quoted = (columns: object) => Object.keys(columns).map((name) => `"${name}"`);
  const names = [...quoted(shared), ...quoted(lists)];
  const into = `"${getTableName(table)}"`;
  const replace = replaceBy
    ? `on conflict ("${sqlName(replaceBy)}") do update set ${names.map((name) => `${name} = excluded.${name}`).join()}`
    : "";
  const selected = sql.join(
    [...quoted(shared).map((name) => new StringChunk(name)), ...Object.values(lists)],
    new StringChunk(","),
  );
  return [
    sql`${sql.raw(`insert into ${into} (${names.join()})`)} select ${selected}
        from json_populate_record(null::${sql.raw(into)}, ${JSON.stringify(shared)}) ${sql.raw(replace)}`,
  ];
}

/** Runs writes to different tables as one statement, and so in one round trip. */
export async function writeTogether(db: Db, writes: SQL[]) {
  if (writes.length === 0) return;
  const steps = writes.map((write, index) => sql`${sql.raw(`w${index}`)} as (${write})`);
  await db.execute(sql`with ${sql.join(steps, sql`, `)} select`);
}
