// Everything that a domain may depend on, and how the configuration chooses each part.
import { join } from "node:path";
import type { Logger } from "pino";
import type { Clock } from "./clock";
import type { Config } from "./config";
import type { Database, Db } from "./database";
import { diskFiles } from "./disk-files";
import type { FacilityDirectory } from "./facilities";
import type { Files } from "./files";
import type { Jobs } from "./jobs";
import type { Mail } from "./mail";
import { s3Files } from "./s3-files";
import { installation } from "./tables";

export interface Platform {
  config: Config;
  db: Db;
  clock: Clock;
  jobs: Jobs;
  files: Files;
  mail: Mail;
  facilities: FacilityDirectory;
  log: Logger;
  /** Changes when the data is restored from a backup, which voids every cursor given out before. */
  epoch: string;
}

/** Opens the database and brings its tables up to date. Only the driver in use is loaded. */
export async function openDatabase(
  { databaseUrl, dataDir }: Pick<Config, "databaseUrl" | "dataDir">,
  log: Logger,
): Promise<Database> {
  if (databaseUrl) return (await import("./postgres")).openPostgres(databaseUrl, log);
  return (await import("./embedded-database")).openEmbeddedDatabase(dataDir, log);
}

export async function readEpoch(db: Db): Promise<string> {
  await db.insert(installation).values({}).onConflictDoNothing();
  const [row] = await db.select().from(installation);
  return row!.epoch;
}

export const openFiles = ({ s3, dataDir }: Config): Files =>
  s3 ? s3Files(s3) : diskFiles(join(dataDir, "files"));
