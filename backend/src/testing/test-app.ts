// A whole backend for a test, with the sandbox's FMSs and inbox, on a clock that the test moves.
// Jobs run only when the test says so. TEST_LOG=1 prints the log.
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { User } from "@walkthrough/core";
import { DEMO_ACCOUNTS, type DemoLogin } from "@walkthrough/sandbox/demo/accounts";
import { demoSettings } from "@walkthrough/sandbox/demo/settings";
import { DEMO_SITES, startFmsSimulators, type SiteSpec } from "@walkthrough/sandbox/fms/index";
import { startInbox } from "@walkthrough/sandbox/mail/inbox";
import { sql } from "drizzle-orm";
import { Authenticator } from "../auth/authenticator";
import { readAccess, type Access } from "../auth/claims";
import { Provider } from "../auth/provider";
import { openSession } from "../auth/sessions";
import { createBackend } from "../backend";
import { MINUTE_MS } from "../platform/clock";
import type { Config, Settings } from "../platform/config";
import type { Db } from "../platform/database";
import { parseConfig } from "../platform/load-config";
import { createLog } from "../platform/log";
import { testClient } from "./test-client";
import { testDatabase } from "./test-database";

export const TEST_PUBLIC_URL = "https://walks.example";

interface Options {
  /** The demo's four by default, with at most 60 units each. */
  sites?: SiteSpec[];
  /** A running provider. Tests that don't sign in through one never contact it. */
  issuer?: string;
  configure?(settings: Settings): void;
  /** Runs on the empty database, before the backend has it. */
  beforeStart?(db: Db, config: Config): Promise<void>;
  workers?: boolean;
  webRoot?: string;
}

const SMALL_SITES = DEMO_SITES.map((site) => ({ ...site, units: Math.min(site.units, 60) }));

export async function createTestApp(options: Options = {}) {
  const { sites = SMALL_SITES, issuer = "https://sso.example", workers = false, webRoot } = options;
  let offset = 0;
  const clock = { now: () => new Date(Date.now() + offset) };
  const logLines: string[] = [];
  const log = createLog("debug", {
    write(line) {
      logLines.push(line);
      if (process.env.TEST_LOG) process.stderr.write(line);
    },
  });

  const dataDir = await mkdtemp(join(tmpdir(), "walkthrough-test-"));
  const fms = await startFmsSimulators({ sites, now: clock.now });
  const inbox = await startInbox();
  const demo = demoSettings({ publicUrl: TEST_PUBLIC_URL, issuer, smtpPort: inbox.smtpPort, fms });
  const settings: Settings = { ...demo.settings, dataDir };
  options.configure?.(settings);
  const config = parseConfig(settings, demo.env);
  const database = await testDatabase(log);
  await options.beforeStart?.(database.db, config);
  const backend = await createBackend(config, { clock, log, database, workers, webRoot });
  const { platform, server } = backend;

  const changes = new Map<DemoLogin, Partial<Access>>();
  const tokens = new Map<DemoLogin, { token: Promise<string>; offset: number }>();
  /** Signs in afresh once the clock has moved, as a refresh of the claims would have. */
  function token(login: DemoLogin) {
    const known = tokens.get(login);
    if (known && offset - known.offset < 15 * MINUTE_MS) return known.token;
    const claims = { ...DEMO_ACCOUNTS[login].claims, sub: login };
    const access = { ...readAccess(claims, config.sso.claims), ...changes.get(login) };
    const token = openSession(platform, { subject: login, access });
    tokens.set(login, { token, offset });
    return token;
  }
  const authenticator = new Authenticator(platform, new Provider(config));

  return {
    platform,
    database,
    server,
    routes: backend.routes,
    fms,
    inbox,
    logLines,
    token,
    as: (login: DemoLogin) => testClient(server, () => token(login)),
    withToken: (bearer: string) => testClient(server, async () => bearer),
    anonymous: testClient(server, async () => undefined),
    user: async (login: DemoLogin): Promise<User> =>
      authenticator.authenticate(`Bearer ${await token(login)}`),
    async changeUser(login: DemoLogin, change: Partial<Access>) {
      await token(login);
      changes.set(login, { ...changes.get(login), ...change });
      tokens.delete(login);
    },
    runJobs: () => backend.jobs.runDue(),
    async advance(ms: number) {
      offset += ms;
      await platform.db.execute(
        sql`update pgboss.job set start_after = start_after - ${ms}::float8 * interval '1 ms'
            where state < 'active'`,
      );
    },
    listen: async () => `${await server.listen({ host: "127.0.0.1", port: 0 })}/api`,
    async close() {
      await backend.close();
      await database.close();
      await Promise.all([fms.close(), inbox.close(), rm(dataDir, { recursive: true })]);
    },
  };
}

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;
