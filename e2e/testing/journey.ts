// Gives a file of journeys its own product and browser, and each test its own phones.
import type { Browser } from "playwright-core";
import { afterAll, beforeAll, expect, onTestFinished } from "vitest";
import { launchChromium } from "./chromium";
import { Phone, type PhoneOptions } from "./phone";
import { startSite, type Site, type SiteOptions } from "./site";

export function setUpJourneys(options?: SiteOptions) {
  let browser: Browser;
  const site = {} as Site;

  beforeAll(async () => {
    browser = await launchChromium();
    Object.assign(site, await startSite(options));
  });
  afterAll(async () => {
    await browser?.close();
    await site.close?.();
  });

  async function openPhone({ prepare, ...phoneOptions }: PhoneOptions = {}): Promise<Phone> {
    const phone = await Phone.open(browser, site.url, {
      ...phoneOptions,
      async prepare(context) {
        onTestFinished(async ({ task }) => {
          if (task.result?.state === "fail") {
            const path = `.cache/failures/${task.name.replace(/\W+/g, "-")}.png`;
            await context.pages()[0]?.screenshot({ path });
          }
          await context.close();
        });
        await prepare?.(context);
      },
    });
    onTestFinished(() => expect(phone.errors).toEqual([]));
    return phone;
  }

  return { site, openPhone };
}

/** `expect.poll`, with time for the server's jobs on a busy machine. */
export const eventually = <Value>(read: () => Value | Promise<Value>) =>
  expect.poll(read, { timeout: 60_000, interval: 100 });
