// Makes the README's picture from the running demo: `npm run screenshots`.
import { STARTER_TEMPLATES } from "@walkthrough/core";
import { launchChromium } from "../e2e/testing/chromium";
import { Phone } from "../e2e/testing/phone";
import { startSite } from "../e2e/testing/site";
import * as walk from "../e2e/testing/walk-steps";
import { sideBySide } from "./side-by-side";

const site = await startSite({ doors: 1_200 });
const browser = await launchChromium();
try {
  for (const starter of STARTER_TEMPLATES.slice(0, 2)) await site.manager.addTemplate(starter);
  const phone = await Phone.open(browser, site.url, { login: "manager" });
  const shoot = () => phone.page.screenshot({ animations: "disabled" });
  await phone.see(/1,200 doors/);

  await walk.startWalk(phone, "Morning lock check");
  await walk.showChecklist(phone);
  await walk.answer(phone, "Pass");
  await walk.answer(phone, "Fail");
  const checklist = await shoot();

  await walk.showDoors(phone);
  await walk.press(phone, "Not latched");
  await walk.checkDoors(phone, 11);
  await phone.tap(/sunlight/i);
  const door = await shoot();
  await phone.tap(/night/i);

  await phone.tap("Back");
  await phone.see(/^Resume/);
  const home = await shoot();
  await phone.tap("Units", "tab");
  await phone.see(/1,200 of 1,200/);
  await sideBySide([home, checklist, door, await shoot()], 4, "docs/images/screens.png");
} finally {
  await browser.close();
  await site.close();
}
