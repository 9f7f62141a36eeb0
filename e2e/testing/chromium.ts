// Finds Chrome or Chromium and starts it with a fake camera and no traffic of its own.
import { existsSync } from "node:fs";
import { Launcher } from "chrome-launcher";
import { chromium, type Browser } from "playwright-core";

function findChromium(): string {
  if (existsSync(chromium.executablePath())) return chromium.executablePath();
  try {
    const installed = Launcher.getFirstInstallation();
    if (installed) return installed;
  } catch {
    // It throws when it finds none, with advice that is not ours.
  }
  throw new Error(
    "No Chrome or Chromium was found. Install one (apt-get install chromium, or " +
      "npx playwright-core install chromium), or set CHROME_PATH to yours.",
  );
}

const launchOptions = () => ({
  executablePath: process.env.CHROME_PATH ?? findChromium(),
  args: ["--disable-gpu", "--disable-quic", "--use-fake-device-for-media-stream"],
});

export const launchChromium = (): Promise<Browser> => chromium.launch(launchOptions());

/**
 * A browser that keeps its storage in `folder`, as a person's does, and ends with its one context.
 * An ordinary context is a private window, where SQLite's file is memory in another process.
 */
export const chromiumWithProfile = (folder: string): Pick<Browser, "newContext"> => ({
  newContext: (options) =>
    chromium.launchPersistentContext(folder, { ...launchOptions(), ...options }),
});
