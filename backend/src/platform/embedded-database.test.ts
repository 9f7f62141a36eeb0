import fs from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { sql } from "drizzle-orm";
import { check } from "proper-lockfile";
import { afterAll, afterEach, beforeAll, expect, it, vi } from "vitest";
import { HOUR_MS } from "./clock";
import { rowsOf, type Database } from "./database";
import { openEmbeddedDatabase } from "./embedded-database";
import { createLog } from "./log";

let folder: string;
let database: Database;
const open = async () => void (database = await openEmbeddedDatabase(folder, createLog("silent")));
const one = async (query: string) =>
  Object.values((await rowsOf<object>(database.db, sql.raw(query)))[0]!)[0];

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), "walkthrough-test-"));
  await open();
  await database.db.execute("create table scratch (n int)");
});
afterEach(() => void vi.useRealTimers());
afterAll(() => database.close().then(() => rm(folder, { recursive: true })));

it("syncs every commit to disk", async () => {
  const fsync = vi.spyOn(fs, "fsyncSync");
  for (let n = 1; n <= 5; n++) {
    await database.db.execute(`insert into scratch values (${n})`);
    expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(n);
  }
  fsync.mockRestore();
});

it("holds its folder while open, and keeps its rows across a restart", async () => {
  const isLocked = () => check(folder, { lockfilePath: join(folder, "lock") });
  await database.db.execute("insert into scratch values (77)");
  expect(await isLocked()).toBe(true);
  await database.close();
  expect(await isLocked()).toBe(false);
  await open();
  expect(await one("select max(n) from scratch")).toBe(77);
});

it("gives back the space of deleted rows by itself", async () => {
  await database.close();
  vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
  await open();
  await database.db.execute("create table churn as select generate_series(1, 50000)");
  await database.db.execute("delete from churn");
  const size = () => one("select pg_relation_size('churn')::int");
  expect(await size()).toBeGreaterThan(1_000_000);
  vi.advanceTimersByTime(HOUR_MS / 10);
  expect(await size()).toBe(0);
});
