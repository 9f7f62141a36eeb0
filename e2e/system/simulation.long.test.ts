// The simulation at length: a process for each core, on a throwaway PostgreSQL, with new seeds.
// SIMULATION_SCHEDULES says how many. SIMULATION_SEED and SIMULATION_PATH replay a failure.
import { fork } from "node:child_process";
import { once } from "node:events";
import { availableParallelism } from "node:os";
import { fileURLToPath } from "node:url";
import { expect, it, onTestFinished } from "vitest";
import { startPostgres } from "../../scripts/postgres";

const SHARD_SIZE = 500;
const PROGRESS_EVERY = 100;

const replayPath = process.env.SIMULATION_PATH ?? "";
const count = replayPath ? 1 : Number(process.env.SIMULATION_SCHEDULES ?? 10_000);
const shards = Math.ceil(count / SHARD_SIZE);
const firstSeed = Number(process.env.SIMULATION_SEED ?? Date.now() % 2 ** 30);

const beside = (path: string) => fileURLToPath(new URL(path, import.meta.url));
const say = (line: string) => process.stdout.write(`${line}\n`);

it(
  `keeps every promise through ${count} schedules`,
  { timeout: 600_000 + count * 5_000 },
  async () => {
    const postgres = await startPostgres();
    onTestFinished(postgres.close);
    const env = {
      ...process.env,
      // The database is never crashed here, so nothing need wait for the disk.
      TEST_DATABASE_URL: `${postgres.url}?options=-c synchronous_commit=off`,
      TSX_TSCONFIG_PATH: beside("../../frontend/tsconfig.json"),
    };
    const began = Date.now();
    let begun = 0;
    let passed = 0;

    function countOne() {
      if (++passed % PROGRESS_EVERY > 0) return;
      say(`${passed} of ${count} schedules passed in ${Math.round((Date.now() - began) / 1000)} s`);
    }

    /** A shard prints its own failure, and the others carry on. */
    async function playShards() {
      for (let index; (index = begun++) < shards;) {
        const share = Math.min(SHARD_SIZE, count - index * SHARD_SIZE);
        const args = [`${share}`, `${firstSeed + index}`, replayPath];
        const shard = fork(beside("testing/shard.ts"), args, {
          env,
          execArgv: ["--import", "tsx"],
        });
        onTestFinished(() => void shard.kill());
        await once(shard.on("message", countOne), "close");
      }
    }

    say(`Playing ${count} schedules on seeds ${firstSeed} to ${firstSeed + shards - 1}`);
    await Promise.all(Array.from({ length: availableParallelism() }, playShards));
    expect(passed).toBe(count);
  },
);
