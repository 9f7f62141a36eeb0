// Bundles the command line, the backend and the sandbox into one folder.
import { rm } from "node:fs/promises";
import { build } from "esbuild";
import { dependencies } from "../package.json";

export async function bundle(outdir: string) {
  await rm(outdir, { recursive: true, force: true });
  await build({
    entryPoints: {
      walkthrough: "cli/src/main.ts",
      "report-worker": "backend/src/reports/pdf/worker.ts",
    },
    outdir,
    bundle: true,
    splitting: true,
    format: "esm",
    platform: "node",
    target: "node20",
    // These load files of their own at run time, so npm installs them beside the bundle.
    external: [...Object.keys(dependencies), "pg-native"],
    // Several libraries tell things apart by class name, which bundling would change.
    keepNames: true,
    // Node keeps a script's text in memory, and one wide character in a comment doubles its size.
    minifyWhitespace: true,
    legalComments: "external",
    lineLimit: 200,
    banner: {
      js: `import { createRequire as __createRequire } from "node:module";
const require = __createRequire(import.meta.url);
const { dirname: __dirname, filename: __filename } = import.meta;`,
    },
    logLevel: "error",
  });
}
