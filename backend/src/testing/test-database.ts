// An empty, migrated database for one test: in memory, or on the server at TEST_DATABASE_URL.
import { randomUUID } from "node:crypto";
import { mkdir, readFile } from "node:fs/promises";
import { dirname } from "node:path";
import { fileURLToPath } from "node:url";
import { PGlite } from "@electric-sql/pglite";
import pg from "pg";
import type { Logger } from "pino";
import writeFileAtomic from "write-file-atomic";
import { dependencies } from "../../package.json";
import type { Database } from "../platform/database";
import { databaseOn } from "../platform/embedded-database";
import { openPostgres } from "../platform/postgres";

const BLANK = fileURLToPath(
  new URL(`../../.cache/pglite-${dependencies["@electric-sql/pglite"]}.tar`, import.meta.url),
);

/** Making a cluster takes seconds, so every test file copies the one that the first has made. */
async function blankCluster(): Promise<Blob> {
  const cached = await readFile(BLANK).catch(() => null);
  if (cached) return new Blob([cached]);
  const pglite = await PGlite.create();
  const dump = await pglite.dumpDataDir("none");
  await pglite.close();
  await mkdir(dirname(BLANK), { recursive: true });
  await writeFileAtomic(BLANK, Buffer.from(await dump.arrayBuffer()));
  return dump;
}

/** A new database on a PostgreSQL server, with no tables. */
export async function createPostgresDatabase(serverUrl: string) {
  async function administer(statement: string) {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await administer(`create database ${name}`);
  const url = Object.assign(new URL(serverUrl), { pathname: name }).href;
  return { url, drop: () => administer(`drop database ${name} with (force)`) };
}

export async function testDatabase(log: Logger): Promise<Database> {
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (!serverUrl) return databaseOn(await PGlite.create({ loadDataDir: await blankCluster() }));

  const { url, drop } = await createPostgresDatabase(serverUrl);
  const database = await openPostgres(url, log);
  return { ...database, close: () => database.close().then(drop) };
}
