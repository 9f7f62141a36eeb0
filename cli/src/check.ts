// `walkthrough check`: tries everything that the server depends on, and says what to fix.
import { randomUUID } from "node:crypto";
import { access, constants, mkdir } from "node:fs/promises";
import { loadConfig, type Config } from "@walkthrough/backend";
import { Provider } from "@walkthrough/backend/auth/provider";
import { allowedRedirects } from "@walkthrough/backend/auth/sign-in";
import { openFms } from "@walkthrough/backend/fms/index";
import { FacilityDirectory } from "@walkthrough/backend/platform/facilities";
import { smtpMail } from "@walkthrough/backend/platform/mail";
import { openFiles } from "@walkthrough/backend/platform/platform";
import { checkPostgres } from "@walkthrough/backend/platform/postgres";
import { rootCause } from "@walkthrough/backend/platform/setup-error";

interface Check {
  name: string;
  /** The settings to look at when it fails. */
  fix: string;
  /** Resolves to a few words on what it found. */
  run(): Promise<string>;
}

async function tryDatabase({ databaseUrl, dataDir }: Config) {
  if (databaseUrl) return checkPostgres(databaseUrl);
  // Not opened, because a running server may hold it.
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  await access(dataDir, constants.W_OK);
  return `embedded, and ${dataDir} is writable`;
}

async function tryStorage(config: Config) {
  const files = openFiles(config);
  const key = `check-${randomUUID()}`;
  await files.put(key, Buffer.from(key), "text/plain");
  const readBack = await files.get(key);
  // A backup lists the files, which an S3 key may not be allowed to do.
  try {
    for await (const first of files.keys()) if (first) break;
  } finally {
    await files.delete(key);
  }
  if (readBack?.toString() !== key) throw new Error("A file did not come back as it was written");
  return "wrote, read, listed and deleted a file";
}

const checksFor = (config: Config): Check[] => [
  {
    name: "Database",
    fix: config.databaseUrl ? "DATABASE_URL" : "dataDir",
    run: () => tryDatabase(config),
  },
  {
    name: "File storage",
    fix: config.s3 ? "s3.url, its keys, and that the bucket exists" : "dataDir",
    run: () => tryStorage(config),
  },
  {
    name: "Mail",
    fix: "smtp.host, port, security (starttls for 587, tls for 465), user and password",
    async run() {
      await smtpMail(config.smtp).verify();
      return `connected to ${config.smtp.host}`;
    },
  },
  {
    name: "Sign-in",
    fix: "sso.issuer, clientId and clientSecret, and that the client may use refresh tokens",
    async run() {
      await new Provider(config).check();
      return `client accepted; it must allow ${allowedRedirects(config).join(" and ")}`;
    },
  },
  ...new FacilityDirectory(config).all.map((site) => ({
    name: `Facility ${site.id}`,
    fix: `its fmsFacilityRef, and the connection ${site.connection.id}`,
    async run() {
      await openFms(site).check();
      return `found in ${site.fmsType}`;
    },
  })),
];

export async function check(options: { config: string }) {
  const checks = checksFor(await loadConfig(options.config, process.env));
  const width = Math.max(...checks.map(({ name }) => name.length));
  for (const { name, fix, run } of checks) {
    try {
      console.log(`ok    ${name.padEnd(width)}  ${await run()}`);
    } catch (error) {
      const reason = rootCause(error).replace(/\.$/, "");
      console.log(`FAIL  ${name.padEnd(width)}  ${reason}. Check ${fix}.`);
      process.exitCode = 1;
    }
  }
}
