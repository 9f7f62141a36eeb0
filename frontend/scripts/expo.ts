// Runs Expo's command line in the app's folder, with no account and no telemetry.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";

export const appFolder = fileURLToPath(new URL("..", import.meta.url));

/** If Expo fails it has said why, and this process ends with it. */
export async function expo(args: string[], settings: Record<string, string> = {}): Promise<void> {
  const cli = createRequire(import.meta.url).resolve("expo/bin/cli");
  const child = spawn(process.execPath, [cli, ...args], {
    cwd: appFolder,
    stdio: "inherit",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...settings },
  });
  process.on("exit", () => child.kill());
  const [status] = await once(child, "exit");
  if (status !== 0) process.exit(status ?? 1);
}
