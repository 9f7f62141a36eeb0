// Pictures every screen and sheet into .cache/screens/, for a look at them all after a change:
// `npm run contact-sheets -- [--sunlight] [--width 360] [--height 640]`.
import { mkdir, rm } from "node:fs/promises";
import { parseArgs } from "node:util";
import { launchChromium } from "../e2e/testing/chromium";
import { Phone } from "../e2e/testing/phone";
import { startSite } from "../e2e/testing/site";
import { takeTour } from "../e2e/testing/tour";
import { sideBySide } from "./side-by-side";

const FOLDER = ".cache/screens";
const SHEET_WIDTH = 2400;
const REDRAW_MS = 200;

const { values } = parseArgs({
  options: {
    sunlight: { type: "boolean" },
    width: { type: "string", default: "390" },
    height: { type: "string", default: "844" },
  },
});
const viewport = { width: Number(values.width), height: Number(values.height) };
const shots: Buffer[] = [];

const site = await startSite();
const browser = await launchChromium();
try {
  await takeTour({
    site,
    palette: values.sunlight ? "sunlight" : "night",
    openPhone: (options) => Phone.open(browser, site.url, options),
    async visit({ page }) {
      const own = page.viewportSize()!;
      await page.setViewportSize(viewport);
      await page.waitForTimeout(REDRAW_MS);
      shots.push(await page.screenshot());
      await page.setViewportSize(own);
      await page.waitForTimeout(REDRAW_MS);
    },
  });
} finally {
  await browser.close();
  await site.close();
}

await rm(FOLDER, { recursive: true, force: true });
await mkdir(FOLDER, { recursive: true });
const columns = Math.ceil(SHEET_WIDTH / viewport.width);
for (let sheet = 1; shots.length > 0; sheet++) {
  await sideBySide(shots.splice(0, 2 * columns), columns, `${FOLDER}/${sheet}.png`);
}
