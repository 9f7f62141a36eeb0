// `walkthrough backup` and `walkthrough restore`.
import { existsSync } from "node:fs";
import { access, constants } from "node:fs/promises";
import { dirname } from "node:path";
import { loadConfig, SetupError, type Config } from "@walkthrough/backend";
import { settleAfterRestore } from "@walkthrough/backend/app";
import type { Progress } from "@walkthrough/backend/backup/archive";
import { backUp } from "@walkthrough/backend/backup/backup";
import { countRows } from "@walkthrough/backend/backup/catalogue";
import { inspectBackup, restore as restoreSite } from "@walkthrough/backend/backup/restore";
import type { Db } from "@walkthrough/backend/platform/database";
import { clusterFolder } from "@walkthrough/backend/platform/embedded-database";
import { createLog } from "@walkthrough/backend/platform/log";
import { openDatabase, openFiles } from "@walkthrough/backend/platform/platform";
import { usedByAnotherProcess } from "@walkthrough/backend/platform/postgres";
import { formatCount } from "@walkthrough/core";

/** A line for each tenth of the work, which reads well in a terminal and in a cron mail. */
function showProgress(): Progress {
  const shown = { rows: 0, files: 0 };
  return (what, done, total) => {
    const tenths = Math.floor((10 * done) / total);
    if (tenths > shown[what])
      console.log(`  ${formatCount(done)} of ${formatCount(total)} ${what}`);
    shown[what] = tenths;
  };
}

async function withDatabase(config: Config, work: (db: Db) => Promise<void>) {
  const database = await openDatabase(config, createLog("error"));
  await work(database.db).finally(() => database.close());
}

export async function backup(file: string, options: { config: string }) {
  const config = await loadConfig(options.config, process.env);
  if (existsSync(file)) throw new SetupError(`${file} already exists. Choose another name.`);
  await access(dirname(file), constants.W_OK);
  if (!config.databaseUrl && !existsSync(clusterFolder(config.dataDir))) {
    throw new SetupError(
      `There is no database in ${config.dataDir}. Check dataDir or DATABASE_URL.`,
    );
  }
  await withDatabase(config, (db) =>
    backUp({ db, files: openFiles(config) }, file, showProgress()),
  );
  console.log(`Wrote ${file}. It holds tenant data, so keep it as safe as the database.`);
}

export async function restore(file: string, options: { config: string; overwrite?: boolean }) {
  const config = await loadConfig(options.config, process.env);
  const found = await inspectBackup(file);
  await withDatabase(config, async (db) => {
    if (config.databaseUrl && (await usedByAnotherProcess(db))) {
      throw new SetupError("Another walkthrough process is using this database. Stop it first.");
    }
    if (!options.overwrite && (await countRows(db)) > 0) {
      throw new SetupError("The database already holds data. Add --overwrite to replace it.");
    }
    const site = { db, files: openFiles(config), settle: settleAfterRestore };
    await restoreSite(site, found, showProgress());
  });
  console.log(`Restored the backup of ${found.createdAt}. Everyone has been signed out.`);
}
