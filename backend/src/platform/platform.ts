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

export interface Platform {
  config: Config;
  db: Db;
  clock: Clock;
  jobs: Jobs;
  files: Files;
  mail: Mail;
  facilities: FacilityDirectory;
  log: Logger;
}

/** Opens the database and brings its tables up to date. Only the driver in use is loaded. */
export async function openDatabase(
  { databaseUrl, dataDir }: Pick<Config, "databaseUrl" | "dataDir">,
  log: Logger,
  /** A server wants time limits. A backup's statements may take as long as they need. */
  options?: { timeLimits: boolean },
): Promise<Database> {
  if (databaseUrl) return (await import("./postgres")).openPostgres(databaseUrl, log, options);
  return (await import("./embedded-database")).openEmbeddedDatabase(dataDir, log);
}

export const openFiles = ({ s3, dataDir }: Config): Files =>
  s3 ? s3Files(s3) : diskFiles(join(dataDir, "files"));
