// The morning that a site manager would sign off on: everything that can go wrong does.
import { readPdf } from "@walkthrough/backend/reports/testing/read-pdf";
import { FINDING_TITLES, type WalkDetail } from "@walkthrough/core";
import { expect } from "vitest";
import { eventually, type setUpJourneys } from "./journey";
import type { Phone } from "./phone";
import * as walk from "./walk-steps";

/** By what the door says to expect: the keys that between them make one of each finding. */
const faults = (): Record<string, string[]> => ({
  "Expect the tenant's lock": [
    "Tampered",
    "Overlock on",
    "No lock",
    "Our lock only",
    "Not latched",
  ],
  "Expect an overlock": ["Tenant's lock"],
  "Expect our lock": ["Tenant's lock", "No lock"],
});

async function doChecklist(phone: Phone, items: number, photos: number) {
  await walk.showChecklist(phone);
  await walk.answer(phone, "Fail");
  await walk.takePhotos(phone, photos);
  await walk.nextItem(phone);
  for (let done = 1; done < items; done++) await walk.answer(phone, "Pass");
}

async function reconnectBadly(phone: Phone) {
  const { context } = phone;
  let loginPages = 0;
  await context.route("**/api/**", (route) => {
    loginPages++;
    return route.fulfill({ contentType: "text/html", body: "<h1>Guest Wi-Fi</h1>" });
  });
  await phone.expireToken();
  await phone.goOnline();
  await eventually(() => loginPages).toBeGreaterThan(1);
  await phone.see(/pending uploads$/i);

  await context.unrouteAll();
  await eventually(() => phone.text("Your session has ended").count()).toBe(1);

  let dropped = false;
  await context.route("**/api/sync", async (route) => {
    if (dropped) return route.continue();
    dropped = true;
    await route.fetch();
    return route.abort("connectionreset");
  });
  await phone.signIn("manager");
  await eventually(() => dropped).toBe(true);
}

export async function longMorning(
  { site, openPhone }: ReturnType<typeof setUpJourneys>,
  { items, photos }: { items: number; photos: number },
) {
  const units = await site.manager.units();
  const late = units.find(({ status }) => status === "delinquent")!;
  const settings = { reportRecipients: ["district@example.com"], autoEmail: true };
  await site.manager.send("settings.reports", { facilityId: "north", scope: "facility", settings });
  await site.manager.addTemplate({
    name: "Long morning",
    items: Array.from({ length: items }, (_, index) => `Check number ${index + 1}`),
    unitScope: { kind: "all" },
  });

  const phone = await openPhone({ login: "manager", prepare: walk.withoutTapPause });
  await phone.see(/[\d,]+ doors/);
  await phone.goOffline();
  const walkId = await walk.startWalk(phone, "Long morning");
  await doChecklist(phone, items, photos);
  await walk.showDoors(phone);

  const unseen = faults();
  const choose = ({ instruction }: { instruction: string }) => unseen[instruction]?.shift();
  const half = Math.floor(units.length / 2);
  await walk.checkDoors(phone, half, choose);
  await phone.kill();
  await walk.checkDoors(phone, units.length - half, choose);
  await walk.addDoor(phone, "Z-99");

  await phone.kill(`/unit/${late.id}`);
  await phone.tap("Overlock");
  await phone.see(`Overlock ${late.number}?`);
  await phone.tap("Overlock");
  await phone.see(`${late.number} is overlocked`);
  site.fms.act("north", late.number, { type: "pay" });
  await phone.tap("Home", "tab");
  await walk.resumeWalk(phone);
  await walk.finishWalk(phone);

  await reconnectBadly(phone);
  const read = () => site.manager.get<WalkDetail>(`/walks/${walkId}`).catch(() => undefined);
  await eventually(async () => (await read())?.report?.emailState).toBe("sent");

  const arrived = (await read())!;
  const logged = (action: string) => arrived.audit.filter((event) => event.action === action);
  expect(arrived).toMatchObject({ state: "synced", walkerName: "Morgan Sample" });
  expect([arrived.unitChecks.length, logged("walk.checkUnit").length]).toEqual([
    units.length,
    units.length,
  ]);
  expect([arrived.answers.length, logged("walk.answer").length]).toEqual([items, items]);
  expect([arrived.photos.length, logged("photo.upload").length]).toEqual([photos, photos]);
  expect(new Set(arrived.findings.map(({ kind }) => kind))).toEqual(
    new Set(Object.keys(FINDING_TITLES)),
  );

  const tasks = async () => (await site.manager.get("/tasks?facilityId=north")).items;
  await eventually(tasks).toMatchObject([
    { unitId: late.id, priority: "high", title: expect.stringMatching(/overlock/i) },
  ]);

  expect(site.inbox.messages).toHaveLength(1);
  const pdf = await readPdf(site.inbox.messages[0].attachments[0].content);
  expect(pdf.pages[0]).toContain(FINDING_TITLES.break_in);
  expect(await pdf.images()).toHaveLength(photos);
}
