// Backups across versions. A copy of the migrations folder stands for the installed version.
import { cp, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { sql } from "drizzle-orm";
import { migrate } from "drizzle-orm/pglite/migrator";
import { afterAll, expect, it, vi } from "vitest";
import { rowsOf } from "../platform/database";
import { diskFiles } from "../platform/disk-files";
import { createLog } from "../platform/log";
import * as packageFiles from "../platform/package-files";
import { users } from "../platform/tables";
import { testDatabase } from "../testing/test-database";
import { backUp } from "./backup";
import { inspectBackup, restore } from "./restore";

const folder = await mkdtemp(join(tmpdir(), "walkthrough-test-"));
const [TODAY, NEXT] = [packageFiles.MIGRATIONS_DIR, join(folder, "next")];

await cp(TODAY, NEXT, { recursive: true });
const journal = JSON.parse(await readFile(join(NEXT, "meta/_journal.json"), "utf8"));
const last = journal.entries.at(-1);
journal.entries.push({ ...last, idx: last.idx + 1, when: last.when + 1, tag: "next" });
await writeFile(join(NEXT, "meta/_journal.json"), JSON.stringify(journal));
// Rows in today's form fit neither this table's new width nor its new rule.
const steps = [
  "alter table users add column initial text",
  "update users set initial = left(display_name, 1)",
  "alter table users alter column initial set not null",
];
await writeFile(join(NEXT, "next.sql"), steps.join("--> statement-breakpoint"));

const { db, close } = await testDatabase(createLog("silent"));
afterAll(() => close().then(() => rm(folder, { recursive: true })));

const site = { db, files: diskFiles(join(folder, "files")), settle: async () => undefined };
const quietly = () => undefined;
const [OLD, NEW] = [join(folder, "old.tgz"), join(folder, "new.tgz")];
const people = () => rowsOf(db, sql`select * from users`);

async function install(migrationsFolder: string) {
  vi.spyOn(packageFiles, "MIGRATIONS_DIR", "get").mockReturnValue(migrationsFolder);
  await migrate(db as never, { migrationsFolder });
}

it("restores an older version's backup, and brings its rows up to date", async () => {
  await db.insert(users).values({ issuer: "i", ssoSubject: "1", displayName: "Sam", orgId: "o" });
  await backUp(site, OLD, quietly);
  await install(NEXT);
  await db.update(users).set({ displayName: "Changed since" });
  await backUp(site, NEW, quietly);

  await restore(site, await inspectBackup(OLD), quietly);
  await install(NEXT);
  expect(await people()).toMatchObject([{ display_name: "Sam", initial: "S" }]);
});

it("refuses a newer version's backup", async () => {
  await install(TODAY);
  await expect(inspectBackup(NEW)).rejects.toThrow("is from a newer version");
});

it("can go back a version with its backup, and upgrade again later", async () => {
  await restore(site, await inspectBackup(OLD), quietly);
  expect((await people())[0]).not.toHaveProperty("initial");
  await install(NEXT);
  expect(await people()).toMatchObject([{ display_name: "Sam", initial: "S" }]);
});
