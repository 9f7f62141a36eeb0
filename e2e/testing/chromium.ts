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

export const launchChromium = (): Promise<Browser> =>
  chromium.launch({
    executablePath: process.env.CHROME_PATH ?? findChromium(),
    args: ["--disable-gpu", "--disable-quic", "--use-fake-device-for-media-stream"],
  });
