// Every test but those of the screens, which run under jest-expo in frontend/.
import { availableParallelism } from "node:os";
import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

const LONG = "**/*.long.test.ts";
/** These start processes that share a database, so they run in `npm run test:postgres`. */
const NEEDS_POSTGRES = process.env.TEST_DATABASE_URL ? [] : ["**/*.postgres.test.ts"];
/**
 * The files of these take turns in one process, because loading the server and compiling PGlite
 * for each would take as long as their tests. So they can't use `vi.mock`, and their helpers can't
 * add hooks on import.
 */
const SHARE_A_PROCESS = ["core", "backend", "journeys"];
const MINUTE = 60_000;

const project = (name: string, include: string, testTimeout = MINUTE) => ({
  extends: true as const,
  test: {
    name,
    testTimeout,
    isolate: !SHARE_A_PROCESS.includes(name),
    include: [include],
    exclude: ["**/node_modules/**", ...NEEDS_POSTGRES, ...(name === "long" ? [] : [LONG])],
  },
});

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("frontend/src", import.meta.url)) } },
  test: {
    // The default leaves a core spare, which on two cores would halve the speed.
    maxWorkers: Math.max(2, availableParallelism() - 1),
    hookTimeout: 2 * MINUTE,
    projects: [
      project("core", "core/**/*.test.ts"),
      project("backend", "{backend,sandbox,cli}/**/*.test.ts"),
      project("phone", "frontend/src/**/*.test.ts"),
      project("system", "e2e/{system,upgrades}/**/*.test.ts"),
      project("journeys", "e2e/journeys/**/*.test.ts", 3 * MINUTE),
      project("long", `{core,backend,cli,e2e}/${LONG}`, 60 * MINUTE),
    ],
  },
});
