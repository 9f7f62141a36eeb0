// A throwaway PostgreSQL server on loopback, from the binaries installed on this machine.
import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { existsSync, readdirSync } from "node:fs";
import { chown, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";
import { promisify } from "node:util";
import { freePort } from "@walkthrough/cli/ports";

const DEBIAN = "/usr/lib/postgresql";
/** PostgreSQL refuses to run as root. */
const NOBODY = { uid: 65_534, gid: 65_534 };

function binFolder(): string {
  const versions = existsSync(DEBIAN) ? readdirSync(DEBIAN).sort((a, b) => +b - +a) : [];
  const folder = [
    ...(process.env.PATH ?? "").split(delimiter),
    ...versions.map((version) => join(DEBIAN, version, "bin")),
  ].find((candidate) => existsSync(join(candidate, "initdb")));
  if (!folder) throw new Error("Install PostgreSQL 15 or newer, and put its initdb on PATH.");
  return folder;
}

export async function startPostgres() {
  const bin = binFolder();
  const home = await mkdtemp(join(tmpdir(), "walkthrough-postgres-"));
  const asRoot = process.getuid?.() === 0;
  if (asRoot) await chown(home, NOBODY.uid, NOBODY.gid);
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(join(bin, program), ["-D", "data", ...args], {
      cwd: home,
      ...(asRoot && NOBODY),
    });

  const password = randomUUID();
  await writeFile(join(home, "password"), password, { mode: 0o644 });
  await run(
    "initdb",
    "-U",
    "postgres",
    "-A",
    "scram-sha-256",
    "--pwfile=password",
    "-E",
    "UTF8",
    "--no-locale",
    "--no-sync",
  );

  const port = await freePort();
  const options = `-h 127.0.0.1 -p ${port} -k '' -c max_connections=300`;
  const start = () => run("pg_ctl", "start", "-w", "-l", "log", "-o", options);
  const stop = () => run("pg_ctl", "stop", "-w", "-m", "immediate");
  await start();

  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    /** `stop` and `start` are a crash and its recovery, with the data kept. */
    stop,
    start,
    async close() {
      if (existsSync(join(home, "data/postmaster.pid"))) await stop();
      await rm(home, { recursive: true });
    },
  };
}
