import { readFile } from "node:fs/promises";
import { readPdf } from "@walkthrough/backend/reports/testing/read-pdf";
import { SERVICE_UNAVAILABLE, type WalkDetail } from "@walkthrough/core";
import { beforeAll, expect, it } from "vitest";
import { corruptPasses } from "../testing/corrupt";
import { eventually, setUpJourneys } from "../testing/journey";
import {
  answer,
  finishWalk,
  nextItem,
  startWalk,
  takePhotos,
  typeNote,
} from "../testing/walk-steps";

const { site, openPhone } = setUpJourneys();
const RECIPIENT = "district@example.com";
const mailAbout = (name: string) => site.inbox.messages.filter(({ text }) => text.includes(name));

beforeAll(() =>
  site.manager.send("settings.reports", {
    facilityId: "north",
    scope: "facility",
    settings: { reportRecipients: [RECIPIENT], autoEmail: true },
  }),
);

async function walking(name: string, items: string[]) {
  await site.manager.addTemplate({ name, items });
  const phone = await openPhone({ login: "walker" });
  await phone.see(name);
  return phone;
}

it("acceptance 5: a walk with 2 photos done in airplane mode syncs, and is emailed once", async () => {
  const phone = await walking("Airplane walk", ["Gate opens", "Fence is whole", "Pool is clean"]);
  await phone.goOffline();
  await startWalk(phone, "Airplane walk");
  await answer(phone, "Pass");
  await answer(phone, "Fail");
  await typeNote(phone, "Cut behind building D");
  await takePhotos(phone, 2);
  await nextItem(phone);
  await answer(phone, "N/A");
  await finishWalk(phone);

  await phone.page.reload();
  await phone.tap("Continue");
  const state = () => phone.page.getByTestId("completed-state").innerText();
  await eventually(state).toMatch(/completed[^]*2 pending uploads/i);
  expect(mailAbout("Airplane walk")).toEqual([]);

  await phone.goOnline();
  await eventually(state).toMatch(/synced[^]*2 uploads done/i);
  await phone.see(/^Email sent$/i);

  const [mail, ...more] = mailAbout("Airplane walk");
  expect(more).toEqual([]);
  const pdf = await readPdf(mail.attachments[0].content);
  for (const words of ["Gate opens", "Fence is whole", "Pool is clean", "Cut behind building D"]) {
    expect(pdf.text).toContain(words);
  }
  expect(await pdf.images()).toHaveLength(2);
});

it("acceptance 11: with auto-email on, a finished walk is sent, and Download gives its PDF", async () => {
  const phone = await walking("Emailed walk", ["Lights work"]);
  const walkId = await startWalk(phone, "Emailed walk");
  await answer(phone, "Pass");
  await finishWalk(phone);

  await phone.see(/^Email sent$/i);
  const { report } = await site.manager.get<WalkDetail>(`/walks/${walkId}`);
  expect(report).toMatchObject({ emailState: "sent", emailedTo: [RECIPIENT] });
  expect(mailAbout("Emailed walk").map(({ to }) => to)).toEqual([[RECIPIENT]]);

  // A browser's share sheet is its downloads.
  const downloading = phone.page.waitForEvent("download");
  await phone.tap("Download PDF");
  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(/North.*\d{4}-\d\d-\d\d.*\.pdf$/i);
  expect((await readPdf(await readFile(await download.path()))).text).toContain("Lights work");
});

it("acceptance 12: a request corrupted on its way shows the field's message, and Retry sends it", async () => {
  const phone = await walking("Corrupted walk", ["Gate opens", "Lights work"]);
  await corruptPasses(phone);
  const walkId = await startWalk(phone, "Corrupted walk");
  await answer(phone, "Pass");
  await phone.see("Result must be one of: pass, fail, na");

  await phone.context.unrouteAll();
  await phone.kill("/sync");
  await phone.see(/^Needs attention$/i);
  await phone.see("Result must be one of: pass, fail, na");
  await phone.tap(/^Retry: Answered Pass/);
  await eventually(async () => (await site.manager.get(`/walks/${walkId}`)).answers).toMatchObject([
    { result: "pass" },
  ]);
});

it("says that work is saved on the device while the server fails, and sends it afterwards", async () => {
  const phone = await walking("Outage walk", ["Gate opens"]);
  await phone.context.route("**/api/sync", (route) => route.fulfill({ status: 503 }));
  await startWalk(phone, "Outage walk");
  await phone.see(SERVICE_UNAVAILABLE);
  await answer(phone, "Pass");
  await finishWalk(phone);
  await phone.see(/^3 records to send$/i);

  await phone.context.unrouteAll();
  await eventually(() => phone.page.getByTestId("completed-state").innerText()).toMatch(/synced/i);
});
