// Finds import cycles, and unused files, exports and dependencies. Listed here is only what no
// import leads to.
import type { KnipConfig } from "knip";
import { dependencies } from "./package.json";

/** Every file of these is open to the other workspaces, which is no proof that one uses it. */
const library = { includeEntryExports: true };

export default {
  rules: { cycles: "error" },
  // Programs that come from the system, and that the docs name.
  ignoreBinaries: ["micromamba", "pdftoppm", "prlimit"],
  workspaces: {
    // The bundle needs these beside it. cli/src/package.test.ts holds them to the backend's.
    ".": { ignoreDependencies: Object.keys(dependencies).filter((name) => name !== "sharp") },
    core: library,
    sandbox: library,
    cli: library,
    backend: {
      ...library,
      entry: ["src/reports/pdf/source-worker.mjs"],
      // Their font files are read by path.
      ignoreDependencies: [/^@expo-google-fonts\//],
    },
    bench: { entry: ["suites/*.ts"] },
    e2e: { entry: ["system/testing/shard.ts"] },
  },
} satisfies KnipConfig;
