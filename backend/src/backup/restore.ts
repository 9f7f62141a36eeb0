// Replaces the database with a backup's, in one transaction, and puts its files back.
import { sql } from "drizzle-orm";
import type { MigrationMeta } from "drizzle-orm/migrator";
import { contentTypeOf } from "../photos/image";
import { rowsOf, type Db } from "../platform/database";
import type { Files } from "../platform/files";
import { SetupError } from "../platform/setup-error";
import { MANIFEST, manifestSchema, readArchive, type Manifest, type Progress } from "./archive";
import { dataTables, shippedMigrations, tableNamed } from "./catalogue";

export interface Backup extends Manifest {
  path: string;
  files: number;
}

/** Reads the whole file, so that a fault in it is found before anything is touched. */
export async function inspectBackup(path: string): Promise<Backup> {
  let manifest: Manifest | undefined;
  let files = 0;
  try {
    for await (const { name, bytes } of readArchive(path)) {
      if (name === MANIFEST) manifest = manifestSchema.parse(JSON.parse(bytes.toString()));
      if (name.startsWith("files/")) files++;
    }
  } catch (error) {
    const { syscall, code } = error as NodeJS.ErrnoException;
    if (syscall && code !== "EISDIR") throw error;
    manifest = undefined;
  }
  if (!manifest) throw new SetupError(`${path} is cut off, damaged or not a backup.`);

  const shipped = shippedMigrations();
  if (manifest.migrations.some((hash, index) => hash !== shipped[index]?.hash)) {
    throw new SetupError(`${path} is from a newer version. Upgrade, then restore it.`);
  }
  return { ...manifest, path, files };
}

async function runMigrations(tx: Db, migrations: MigrationMeta[]) {
  for (const statement of migrations.flatMap((migration) => migration.sql)) {
    await tx.execute(sql.raw(statement));
  }
}

/** Lets rows load in any order and as they were. The foreign keys are checked on their return. */
async function withoutRules(tx: Db, load: () => Promise<void>) {
  const tables = await dataTables(tx);
  const keys = await rowsOf<{ drop: string; add: string }>(
    tx,
    sql`select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
               format('alter table %s add constraint %I %s',
                      conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
        from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`,
  );
  for (const { drop } of keys) await tx.execute(sql.raw(drop));
  for (const table of tables)
    await tx.execute(sql`alter table ${tableNamed(table)} disable trigger user`);
  await load();
  for (const table of tables)
    await tx.execute(sql`alter table ${tableNamed(table)} enable trigger user`);
  for (const { add } of keys) await tx.execute(sql.raw(add));
}

async function load(tx: Db, files: Files, backup: Backup, progress: Progress) {
  const done = { rows: 0, files: 0 };
  for await (const { name, bytes } of readArchive(backup.path)) {
    const [kind, ...rest] = name.split("/");
    if (kind === "tables") {
      const table = tableNamed(rest[0] ?? "");
      const rows = bytes.toString();
      await tx.execute(
        sql`insert into ${table} overriding system value
            select * from unnest(array(
              select value::${table} from json_array_elements_text(${rows}::text::json)))`,
      );
      progress("rows", (done.rows += JSON.parse(rows).length), backup.rows);
    } else if (kind === "files") {
      const key = rest.join("/");
      await files.put(key, bytes, key.endsWith(".pdf") ? "application/pdf" : contentTypeOf(key));
      progress("files", ++done.files, backup.files);
    }
  }
  for (const { name, value } of backup.sequences) {
    await tx.execute(
      sql`select setval(format('public.%I', ${name}::text), ${value}::text::bigint)`,
    );
  }
}

/** `settle` ends whatever the backup shows as waiting, since it may have been done after it. */
export function restore(
  site: { db: Db; files: Files; settle(tx: Db): Promise<void> },
  backup: Backup,
  progress: Progress,
) {
  // An older backup is loaded into the tables of its day, which are then brought up to date.
  const shipped = shippedMigrations();
  const known = backup.migrations.length;
  return site.db.transaction(async (tx) => {
    await tx.execute(sql`drop schema if exists pgboss, public cascade`);
    await tx.execute(sql`create schema public`);
    await runMigrations(tx, shipped.slice(0, known));
    await withoutRules(tx, () => load(tx, site.files, backup, progress));
    await runMigrations(tx, shipped.slice(known));
    // After going back a version, the newer one's migrations must run again at the next upgrade.
    await tx.execute(
      sql`delete from drizzle.__drizzle_migrations where created_at > ${shipped.at(-1)?.folderMillis}`,
    );
    await site.settle(tx);
  });
}
