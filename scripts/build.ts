// Builds the server's bundle and the web app, each only if a source is newer than it.
import { execSync } from "node:child_process";
import { readdirSync, statSync } from "node:fs";
import { join } from "node:path";
import { bundle } from "./bundle";

const NOT_SOURCE = /^(\..*|node_modules|dist|testing|android|ios|expo-env\.d\.ts|.*\.test\.tsx?)$/;

function lastChange(path: string): number {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats?.mtimeMs ?? 0;
  const names = readdirSync(path).filter((name) => !NOT_SOURCE.test(name));
  return Math.max(0, ...names.map((name) => lastChange(join(path, name))));
}

const isStale = (output: string, sources: string[]) =>
  Math.max(...[...sources, "core", "package-lock.json"].map(lastChange)) > lastChange(output);

if (isStale("frontend/dist/index.html", ["frontend"])) {
  console.log("Building the web app, which takes about a minute…");
  execSync("npm run -s build:web -w frontend", { stdio: "inherit" });
}
if (isStale("dist/walkthrough.js", ["backend", "sandbox", "cli", "scripts", "package.json"])) {
  await bundle("dist");
}
