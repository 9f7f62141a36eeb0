// Exports the web build to dist/, or to the folder given, with a service worker that keeps all of
// it (scripts, fonts and SQLite) so that the app opens with no network.
import { cp, rm } from "node:fs/promises";
import { join, resolve } from "node:path";
import { generateSW } from "workbox-build";
import { appFolder, expo } from "./expo";

// Expo exports only inside the app's folder. Building aside also spares dist/ when a build fails.
const staging = join(appFolder, ".cache", `web-${process.pid}`);
const [given] = process.argv.slice(2);
const target = given ? resolve(process.env.INIT_CWD ?? "", given) : join(appFolder, "dist");

await expo(["export", "--platform", "web", "--output-dir", staging]);
await rm(join(staging, "metadata.json"));

const { count, size, warnings } = await generateSW({
  swDest: join(staging, "sw.js"),
  globDirectory: staging,
  globPatterns: ["**/*"],
  // By default this skips node_modules, and the fonts and SQLite are exported under that name.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 16 * 2 ** 20,
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
  navigateFallback: "/index.html",
  navigateFallbackDenylist: [/^\/api(\/|$)/],
  inlineWorkboxRuntime: true,
  cleanupOutdatedCaches: true,
  skipWaiting: true,
  clientsClaim: true,
  sourcemap: false,
});
if (warnings.length > 0) throw new Error(warnings.join("\n"));

// Scripts of earlier builds have other names, and would pile up.
await rm(join(target, "_expo"), { recursive: true, force: true });
await cp(staging, target, { recursive: true });
await rm(staging, { recursive: true });
console.log(
  `Built ${target}: ${count} files, ${(size / 2 ** 20).toFixed(1)} MB, kept for offline use.`,
);
