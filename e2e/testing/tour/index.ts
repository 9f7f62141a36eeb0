// One tour of every screen and sheet, in their full, empty, loading, offline and failed states.
// The accessibility journey audits each stop, and scripts/contact-sheets.ts pictures it.
import { seedDemo } from "@walkthrough/cli/demo/seed";
import type { BrowserContext } from "playwright-core";
import { withMicrophone } from "../microphone";
import type { Phone, PhoneOptions } from "../phone";
import type { Site } from "../site";
import { withoutTapPause } from "../walk-steps";
import { entranceLeg, exitLeg } from "./entrance";
import { morningLeg } from "./morning";
import { recordsLeg, setUpLeg } from "./office";
import type { Stop } from "./stop";
import { tabletLeg } from "./tablet";
import { troubleLeg } from "./trouble";

export interface Tour {
  /** A new one, which the tour fills. */
  site: Site;
  openPhone: (options: PhoneOptions) => Promise<Phone>;
  palette: "night" | "sunlight";
  visit: (phone: Phone, name: string) => Promise<unknown>;
}

export async function takeTour({ site, openPhone, palette, visit }: Tour): Promise<void> {
  async function prepare(context: BrowserContext) {
    await withMicrophone(context);
    await withoutTapPause(context);
    await context.addInitScript(`if (location.host) localStorage.palette = "${palette}"`);
  }
  const phone = await openPhone({ prepare });
  const stop: Stop = async (name, shows) => {
    await phone.see(shows);
    await visit(phone, name);
  };

  await entranceLeg(phone, stop);
  await seedDemo(site);
  await phone.kill();
  await stop("Welcome back", /^Signed in as/);
  await phone.tap(/^Continue/);
  await morningLeg(phone, stop, site);
  for (const leg of [recordsLeg, setUpLeg, tabletLeg, troubleLeg, exitLeg]) await leg(phone, stop);
}
