// Puts a whole backend together from a configuration, and takes it down again in order.
import type { Logger } from "pino";
import { wireDomains } from "./app";
import { setUpAuth } from "./auth/routes";
import { systemClock, type Clock } from "./platform/clock";
import type { Config } from "./platform/config";
import type { Database } from "./platform/database";
import { FacilityDirectory } from "./platform/facilities";
import { JobQueue } from "./platform/job-queue";
import { createLog } from "./platform/log";
import { smtpMail } from "./platform/mail";
import { openDatabase, openFiles, type Platform } from "./platform/platform";
import { createServer } from "./platform/server";

export interface BackendOptions {
  /** Whether this process runs jobs. It does by default. */
  workers?: boolean;
  webRoot?: string;
  clock?: Clock;
  log?: Logger;
  /** In place of the one that the configuration names. Whoever opened it closes it. */
  database?: Database;
}

/** The caller decides whether `server` listens. */
export async function createBackend(config: Config, options: BackendOptions = {}) {
  const {
    workers = true,
    webRoot,
    clock = systemClock,
    log = createLog(config.logLevel),
  } = options;
  const database = options.database ?? (await openDatabase(config, log, { timeLimits: true }));
  const jobs = new JobQueue(database, log, workers);
  const platform: Platform = {
    config,
    db: database.db,
    clock,
    jobs,
    files: openFiles(config),
    mail: smtpMail(config.smtp),
    facilities: new FacilityDirectory(config),
    log,
  };
  async function stopWork() {
    await jobs.stop();
    if (!options.database) await database.close();
  }

  try {
    const auth = setUpAuth(platform);
    const addDomainRoutes = wireDomains(platform);
    const { server, routes } = await createServer(platform, {
      webRoot,
      authenticate: auth.authenticate,
      addRoutes(api) {
        auth.addRoutes(api);
        addDomainRoutes(api);
      },
    });
    await jobs.start();
    return { platform, jobs, server, routes, close: () => server.close().then(stopWork) };
  } catch (error) {
    await stopWork();
    throw error;
  }
}
