// Writes one moment of the database, and the files, to an archive.
import { sql } from "drizzle-orm";
import { rowsOf, type Db } from "../platform/database";
import type { Files } from "../platform/files";
import { MANIFEST, writeArchive, type AddEntry, type Manifest, type Progress } from "./archive";
import { countRows, dataTables, tableNamed } from "./catalogue";

const ROWS_PER_ENTRY = 500;

const json = (value: unknown) => Buffer.from(JSON.stringify(value));

async function describe(tx: Db, now: Date): Promise<Manifest> {
  const applied = await rowsOf<{ hash: string }>(
    tx,
    sql`select hash from drizzle.__drizzle_migrations order by created_at`,
  );
  return {
    format: "facility-walkthrough-backup/1",
    createdAt: now.toISOString(),
    migrations: applied.map(({ hash }) => hash),
    sequences: await rowsOf(
      tx,
      sql`select sequencename as name, last_value::text as value from pg_sequences
          where schemaname = 'public' and last_value is not null`,
    ),
    rows: await countRows(tx),
  };
}

/** Rows travel in PostgreSQL's own text form, which is exact and the same in every version. */
async function addTables(tx: Db, add: AddEntry, now: Date, progress: Progress) {
  await tx.execute(sql`set local datestyle = iso`);
  const manifest = await describe(tx, now);
  await add({ name: MANIFEST, bytes: json(manifest) });

  let done = 0;
  for (const table of await dataTables(tx)) {
    await tx.execute(
      sql`declare dump cursor for select (whole.*)::text as row from ${tableNamed(table)} whole`,
    );
    for (let part = 1; ; part++) {
      const rows = await rowsOf<{ row: string }>(tx, sql.raw(`fetch ${ROWS_PER_ENTRY} from dump`));
      if (rows.length === 0) break;
      await add({ name: `tables/${table}/${part}.json`, bytes: json(rows.map(({ row }) => row)) });
      progress("rows", (done += rows.length), manifest.rows);
    }
    await tx.execute(sql`close dump`);
  }
}

async function addFiles(files: Files, add: AddEntry, progress: Progress) {
  const keys: string[] = [];
  for await (const key of files.keys()) keys.push(key);
  for (const [index, key] of keys.entries()) {
    const bytes = await files.get(key);
    if (bytes) await add({ name: `files/${key}`, bytes });
    progress("files", index + 1, keys.length);
  }
}

export function backUp(site: { db: Db; files: Files }, path: string, progress: Progress) {
  return writeArchive(path, async (add) => {
    await site.db.transaction((tx) => addTables(tx, add, new Date(), progress), {
      isolationLevel: "repeatable read",
      accessMode: "read only",
    });
    // A file is stored before its row, so listing them second finds every one that a row names.
    await addFiles(site.files, add, progress);
  });
}
