import type { WalkDetail } from "@walkthrough/core";
import { expect, it } from "vitest";
import { eventually, setUpJourneys } from "../testing/journey";
import { walkEveryDoor } from "../testing/lock-check-journey";
import { failToHear, say, withMicrophone } from "../testing/microphone";
import type { PhoneOptions } from "../testing/phone";
import {
  answer,
  doorNumber,
  finishWalk,
  nextItem,
  press,
  saveNote,
  startWalk,
  takePhotos,
  typeNote,
} from "../testing/walk-steps";

const journeys = setUpJourneys({ doors: 60 });
const { site, openPhone } = journeys;

const onServer = (walkId: string) =>
  site.manager.get<WalkDetail>(`/walks/${walkId}`).catch(() => undefined);

async function walking(template: { name: string; [field: string]: any }, options?: PhoneOptions) {
  await site.manager.addTemplate(template);
  const phone = await openPhone({ login: "manager", ...options });
  if (template.unitScope) await phone.see(/^60 doors/);
  return { phone, walkId: await startWalk(phone, template.name) };
}

it("walks 60 doors offline with one tap each, and resumes after a kill with the half note", () =>
  walkEveryDoor(journeys));

it("acceptance 4: a Fail with no note blocks Finish, and its item is highlighted", async () => {
  const items = ["Gate opens", "Fence is intact", "Lights work"];
  const { phone, walkId } = await walking({ name: "Three things", items });
  await answer(phone, "Pass");
  await answer(phone, "Fail");
  await nextItem(phone);
  await answer(phone, "Pass");
  await phone.tap("Finish");

  await phone.see("Can't finish yet: 1 item to go");
  expect(await phone.page.getByTestId("checklist-highlighted").innerText()).toMatch(
    /Fence is intact[^]*Add a note or photo/,
  );
  expect(await phone.control("Finish walk").count()).toBe(0);

  await typeNote(phone, "Cut behind building D");
  await finishWalk(phone);
  await eventually(async () => (await onServer(walkId))?.tally).toMatchObject({ pass: 2, fail: 1 });
});

it("acceptance 10: a dictated note is saved as dictated, whole through a pause and an error", async () => {
  const template = { name: "Spoken", items: ["Roof is sound"] };
  const { phone, walkId } = await walking(template, { prepare: withMicrophone });
  const note = phone.control("Note", "textbox");
  await phone.tap("Type");
  await note.fill("North side:");

  await phone.tap("Dictate");
  await say(phone, "gutter is", false);
  await eventually(() => note.inputValue()).toBe("North side: gutter is");
  await say(phone, "gutter is loose.");
  await phone.tap("Stop");
  await phone.tap("Dictate");
  await say(phone, "Water on the drive", false);
  await failToHear(phone, "network");
  await phone.see("Dictation stopped");
  await saveNote(phone);

  await eventually(async () => (await onServer(walkId))?.notes).toMatchObject([
    { text: "North side: gutter is loose. Water on the drive", source: "dictated" },
  ]);
});

it("scrolls a blocked Finish to its item in a list of 1,000", async () => {
  const items = Array.from({ length: 1000 }, (_, index) => `Check number ${index + 1}.`);
  const { phone } = await walking({ name: "Very long", items });
  await answer(phone, "Fail");
  await phone.text("Check number 2.").hover();
  await phone.page.mouse.wheel(0, 30_000);
  await phone.text("Check number 1.").waitFor({ state: "hidden" });
  await phone.tap(/^Check number \d{3}\./);
  await answer(phone, "Pass");

  await phone.tap("Finish");
  const top = async () => (await phone.text("Check number 1.").boundingBox())?.y ?? -1;
  await eventually(top).toSatisfy((y: number) => y > 100 && y < 500);
});

it("sends the photos that were kept, and not one that was retaken or removed", async () => {
  const { phone, walkId } = await walking({ name: "Pictured", items: ["Doors are clean"] });
  await answer(phone, "Fail");
  await phone.tap("Photo");
  await phone.tap("Take photo");
  await phone.tap("Retake");
  await phone.tap("Take photo");
  await phone.see("1 photo saved on device");
  await phone.tap("Done");
  await takePhotos(phone, 2);
  await phone.tap(/^Photo 3, /);
  await phone.tap("Remove photo");
  await phone.control("Remove").hover();
  // The photo's own screen stays in sight under the question.
  await phone.see(/^Remove photo$/);
  await phone.tap("Remove");
  await finishWalk(phone);

  await eventually(async () => (await onServer(walkId))?.state).toBe("synced");
  const { photos } = (await onServer(walkId))!;
  expect(photos.filter(({ state }) => state === "stored")).toHaveLength(2);
});

it("counts a double tap once, undoes it in one, and never moves the keys", async () => {
  const { phone } = await walking({ name: "Twice", unitScope: { kind: "all" } });
  const keys = () =>
    Promise.all(["No lock", "Can't check"].map((name) => phone.control(name).boundingBox()));
  const [first, placed] = [await doorNumber(phone), await keys()];

  await phone.control("Tampered").dblclick();
  await phone.see(`${first} · Possible break-in`);
  expect(await keys()).toEqual(placed);
  await press(phone, "Undo");
  await phone.control("Doors 0/60", "tab").waitFor();
  expect(await doorNumber(phone)).toBe(first);
});
