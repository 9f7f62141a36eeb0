// Installs the dependencies unless node_modules already matches the lock file.
// Plain JavaScript, because on a fresh clone there is nothing yet to run TypeScript with.
import { spawnSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";

const packagesIn = (file) =>
  existsSync(file) ? JSON.parse(readFileSync(file, "utf8")).packages : {};

const installed = packagesIn("node_modules/.package-lock.json");
const isCurrent = Object.entries(packagesIn("package-lock.json")).every(
  ([path, { version, optional, devOptional }]) =>
    !path.includes("node_modules/") ||
    (installed[path] ? installed[path].version === version : optional || devOptional),
);

if (!isCurrent) {
  console.error("Installing dependencies…");
  const verb = existsSync("node_modules") ? "install --no-save" : "ci";
  // Without scripts, because our own `prepare` is what may have called this.
  const command = `npm ${verb} --include=dev --ignore-scripts --global=false --prefix . --loglevel error`;
  const { status } = spawnSync(command, { shell: true, stdio: ["ignore", 2, 2] });
  process.exit(status ?? 1);
}
