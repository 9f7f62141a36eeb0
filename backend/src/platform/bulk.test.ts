// Rows written in bulk come back as they went in, whether or not a column's values differ.
import { sql } from "drizzle-orm";
import { boolean, integer, jsonb, pgTable, text } from "drizzle-orm/pg-core";
import { afterAll, beforeEach, expect, test } from "vitest";
import { testDatabase } from "../testing/test-database";
import { bulkInsert, writeTogether } from "./bulk";
import { isoInstant } from "./columns";
import { createLog } from "./log";

const things = pgTable("things", {
  id: integer().primaryKey(),
  label: text(),
  tags: text().array(),
  extra: jsonb(),
  isOn: boolean(),
  at: isoInstant(),
});

const { db, close } = await testDatabase(createLog("silent"));
afterAll(close);
beforeEach(async () => {
  await db.execute(sql`drop table if exists things`);
  await db.execute(sql`create table things (id int primary key, label text, tags text[],
    extra jsonb, is_on boolean, at timestamptz)`);
});

const AWKWARD = `NULL, {"quoted"} \\ 'é' 🔒\n`;
const full = {
  label: AWKWARD,
  tags: [AWKWARD, "", "NULL"],
  extra: { list: [AWKWARD, null] },
  isOn: true,
  at: "2027-01-31T08:00:00.123Z",
};
const empty = { label: "", tags: [], extra: [], isOn: false, at: "1800-01-01T00:00:00.000Z" };
const absent = { label: null, tags: null, extra: null, isOn: null, at: null };

test.each([
  ["differ", [full, empty, absent]],
  ["are shared", [full, full]],
  ["are all null", [absent, absent]],
])("values that %s are stored exactly", async (_, values) => {
  const rows = values.map((value, id) => ({ id, ...value }));
  await writeTogether(db, bulkInsert(things, rows));
  expect(await db.select().from(things).orderBy(things.id)).toEqual(rows);
});

test("a row can replace the one with its id", async () => {
  await writeTogether(db, bulkInsert(things, [{ id: 1, ...full }]));
  await writeTogether(db, bulkInsert(things, [{ id: 1, ...absent }], "id"));
  expect(await db.select().from(things)).toEqual([{ id: 1, ...absent }]);
});
