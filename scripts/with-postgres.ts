// `tsx scripts/with-postgres.ts COMMAND...`: runs it with TEST_DATABASE_URL on a throwaway server.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { startPostgres } from "./postgres";

const [command, ...args] = process.argv.slice(2);
if (!command) throw new Error("Name a command to run.");

const postgres = await startPostgres();
try {
  const env = { ...process.env, TEST_DATABASE_URL: postgres.url };
  const child = spawn(command, args, { env, stdio: "inherit" });
  for (const signal of ["SIGINT", "SIGTERM"] as const) process.on(signal, () => child.kill(signal));
  const [status] = await once(child, "exit");
  process.exitCode = status ?? 1;
} finally {
  await postgres.close();
}
