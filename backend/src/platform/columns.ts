// Shared column types. Most let a row be read as one of core's records, with nothing to convert.
import { getTableColumns, sql } from "drizzle-orm";
import { bigint, customType, timestamp, type PgColumn, type PgTable } from "drizzle-orm/pg-core";

/** A moment that only the server reads, as a `Date`. */
export const instant = () => timestamp({ withTimezone: true, mode: "date" });

/** A moment, as the ISO 8601 text in UTC that records hold. */
export const isoInstant = customType<{ data: string }>({
  dataType: () => "timestamp with time zone",
  fromDriver: (text) => new Date(text as string).toISOString(),
});

/** The transaction that last wrote the row, for `GET /changes`. A trigger renews it on update. */
export const changedIn = () =>
  bigint({ mode: "number" })
    .notNull()
    .default(sql`pg_current_xact_id()::text::bigint`);

/** The columns of `table` that a record's schema names, to select that record and no more. */
export function columnsFor<Table extends PgTable, Shape extends object>(
  table: Table,
  { shape }: { shape: Shape },
) {
  const entries = Object.entries<PgColumn>(getTableColumns(table));
  return Object.fromEntries(entries.filter(([key]) => key in shape)) as Pick<
    Table["_"]["columns"],
    keyof Shape & keyof Table["_"]["columns"]
  >;
}
