// The tour's walk: a checklist and a lock check with no signal, then the finished walk.
import { shutOutReason } from "@walkthrough/core";
import { say } from "../microphone";
import { tapOn, type Phone } from "../phone";
import type { Site } from "../site";
import * as walk from "../walk-steps";
import { peeker, type Stop } from "./stop";

export async function morningLeg(phone: Phone, stop: Stop, site: Site) {
  const shutOut = (await site.manager.units()).find(shutOutReason)!;
  await phone.see(/^Last finished/);
  await stop("Home", "Morning lock check");
  await phone.goOffline();
  await walk.startWalk(phone, "Morning lock check");
  await checklist(phone, stop);
  await walk.showDoors(phone);
  await doors(phone, stop, shutOut.number);
  await wayOut(phone, stop);
}

async function checklist(phone: Phone, stop: Stop) {
  const peek = peeker(phone, stop);
  await stop("Checklist", "Next unanswered");
  await walk.answer(phone, "Fail");
  await stop("Checklist, a follow-up", "Site is secured another way");
  await walk.answer(phone, "Pass");
  await walk.answer(phone, "Fail");
  await stop("Checklist, a Fail", /^Add a /);
  await phone.tap("Finish");
  await stop("Checklist, Finish blocked", "Can't finish yet");

  await phone.tap("Photo");
  await stop("Camera", "Take photo");
  await phone.tap("Take photo");
  await stop("Camera, preview", "Retake");
  await phone.tap("Done");
  await peek(/^Photo 1, /, "Remove photo");

  await phone.tap("Dictate");
  await say(phone, "Leaves over the grate, and water is pooling.");
  await stop("Note, dictating", "Listening…");
  await phone.tap("Close");
  await stop("Checklist, note unsaved", /Note not saved yet/i);
  await phone.tap("Type");
  await peek("Discard note", "Discard your changes?");
  await stop("Note", "Save note");
  await walk.saveNote(phone);
  await phone.tap("Make task");
  await stop("Checklist, with evidence", "Open task");

  await walk.nextItem(phone);
  while (!(await phone.control("Go on to the doors").count())) await walk.answer(phone, "Pass");
  await walk.answer(phone, "Pass");
}

async function doors(phone: Phone, stop: Stop, shutOut: string) {
  const peek = peeker(phone, stop);
  await stop("First door", "As expected");
  await walk.checkDoors(phone, 2);
  await stop("Door", "Undo");
  await walk.press(phone, "Undo");
  await walk.press(phone, "Tampered");
  await stop("Door, after a finding", "Possible break-in");
  await peek("Photo or note at this door", "Dictate");
  await phone.tap("Jump to…");
  await phone.control("Search doors", "searchbox").fill(shutOut);
  await phone.control("Reverse order", "checkbox").waitFor({ state: "detached" });
  await phone.tap(new RegExp(`${shutOut}\\b`));
  await stop("Door, with an overlock to remove", "Remove the overlock");
  await phone.tap("Jump to…");
  await stop("Jump to a door", "Reverse order");
  await phone.tap("Door not on the list");
  await phone.tap("Record door");
  await stop("Door not on the list", /is required/);
  await phone.type("Door number", "Z-9");
  await phone.tap("Record door");
  await phone.control("Record door").waitFor({ state: "detached" });
  await phone.tap("Jump to…");
  await phone.tap("Building A");
  await phone.tap("Jump to…");
  await phone.tap("Reverse order", "checkbox");
  await phone.tap("Close");
  while (await phone.control("Skip").isEnabled()) await walk.press(phone, "Skip");
  await stop("End of the route", "End of the route");
}

async function wayOut(phone: Phone, stop: Stop) {
  await phone.tap("Walk options");
  await stop("Walk options", "Discard walk");
  await peeker(phone, stop)("Discard walk", "Keep walking");
  await phone.tap(/Not yet checked/);
  await stop("Units in a walk", /^\d+ of \d+/);
  await tapOn(phone.page.getByTestId("units-row").filter({ visible: true }).first());
  await stop("Unit in a walk", "Mark checked");
  for (let screen = 0; screen < 3; screen++) await phone.tap("Back");
  await stop("Home, offline in a walk", /^Resume/);

  await walk.resumeWalk(phone);
  await phone.tap("Finish");
  await phone.tap("Called away");
  await stop("Finish", "Finish this walk?");
  await phone.tap("Finish walk");
  await stop("Completed walk, offline", /pending upload/i);
  await phone.goOnline();
  await stop("Completed walk", /^Email sent$/i);
  for (const [part, shows] of [
    ["Answers", /^Fail$/i],
    ["Doors", "Z-9"],
    ["Audit trail", /Started|Finished/],
  ] as const) {
    await phone.tap(part, "tab");
    await stop(`Completed walk, ${part}`, shows);
  }
  await peeker(phone, stop)("Email report", /^Send$/);
}
