// Runs Expo's command line in the app's folder, with no account and no telemetry.
import { spawnSync } from "node:child_process";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";

export const appFolder = fileURLToPath(new URL("..", import.meta.url));

export function expo(args: string[]): void {
  const cli = createRequire(import.meta.url).resolve("expo/bin/cli");
  const { status } = spawnSync(process.execPath, [cli, ...args], {
    cwd: appFolder,
    stdio: "inherit",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
  if (status !== 0) process.exit(status ?? 1);
}
