// The steps of a walk, as a person takes them.
import { formatCount } from "@walkthrough/core";
import type { BrowserContext, Page } from "playwright-core";
import { tapOn, type Phone } from "./phone";

const SETTLING = '[role="group"][aria-disabled="true"]';

export async function startWalk(phone: Phone, templateName: string): Promise<string> {
  await tapOn(phone.page.getByRole("button", { name: templateName }));
  await phone.page.waitForURL(/\/walk\//);
  return new URL(phone.page.url()).pathname.split("/")[2]!;
}

export const resumeWalk = (phone: Phone) => phone.tap(/^Resume/);

export const showDoors = (phone: Phone) => phone.tap(/^Doors /, "tab");

export const showChecklist = (phone: Phone) => phone.tap(/^Checklist /, "tab");

/** Taps one of the keys that ignore a double tap, and waits until it is saved and they are live. */
export async function press(phone: Phone, name: string) {
  await phone.tap(name);
  await keysLive(phone);
}

/** Playwright's `waitForFunction` needs `eval`, which the app's content security policy forbids. */
export const until = (phone: Phone, condition: string) =>
  phone.page.evaluate(`new Promise(function look(done) {
    if (${condition}) done();
    else setTimeout(look, 5, done);
  })`);

export const keysLive = (phone: Phone) => until(phone, `!document.querySelector('${SETTLING}')`);

/** A Pass or N/A moves on by itself. A Fail stays for its note or photo, until `nextItem`. */
export const answer = (phone: Phone, result: "Pass" | "Fail" | "N/A") => press(phone, result);

export const nextItem = (phone: Phone) => phone.tap("Next unanswered");

/** On the current item, or on the finding just made. */
export async function typeNote(phone: Phone, text: string) {
  await phone.tap("Type");
  await phone.type("Note", text);
  await saveNote(phone);
}

export async function saveNote(phone: Phone) {
  await phone.tap("Save note");
  await phone.control("Save note").waitFor({ state: "detached" });
}

/** On the current item, or on the finding just made. */
export async function takePhotos(phone: Phone, count = 1) {
  await phone.tap("Photo");
  for (let taken = 0; taken < count; taken++) {
    if (taken > 0) await phone.tap("Another");
    await phone.tap("Take photo");
  }
  await phone.tap("Done");
}

export const doorNumber = (phone: Phone) => phone.page.getByTestId("door-number").innerText();

const instructionOn = (phone: Phone) => phone.page.getByTestId("door-instruction").innerText();

const usualKeyFor = (instruction: string) =>
  instruction === "Remove the overlock" ? "Overlock on" : "As expected";

export const usualKey = async (phone: Phone) =>
  phone.control(usualKeyFor(await instructionOn(phone)));

/**
 * Walks `count` doors with one tap each, and gives the key pressed at each door number. `choose`
 * may name another key. A door whose overlock must come off is otherwise seen with "Overlock on".
 */
export async function checkDoors(
  phone: Phone,
  count: number,
  choose: (door: { number: string; instruction: string }) => string | undefined = () => undefined,
): Promise<Map<string, string>> {
  const pressed = new Map<string, string>();
  for (let walked = 0; walked < count; walked++) {
    const number = await doorNumber(phone);
    const instruction = await instructionOn(phone);
    const key = choose({ number, instruction }) ?? usualKeyFor(instruction);
    await press(phone, key);
    pressed.set(number, key);
  }
  return pressed;
}

export const seeDoorsChecked = (phone: Phone, done: number, total: number) =>
  phone.control(`Doors ${formatCount(done)}/${formatCount(total)}`, "tab").waitFor();

export async function finishWalk(phone: Phone, uncheckedReason?: string) {
  await phone.tap("Finish");
  if (uncheckedReason) await phone.type("Reason for unchecked doors", uncheckedReason);
  await phone.tap("Finish walk");
  await phone.page.waitForURL(/\/completed\//);
}

/**
 * For `prepare`, on long walks. Runs the quarter second in which a double tap is ignored at once.
 * Moving the whole clock on by that much at every door would also make it minutes wrong.
 */
export const withoutTapPause = (target: BrowserContext | Page) =>
  target.addInitScript(`{
    const wait = setTimeout;
    globalThis.setTimeout = (run, ms, ...rest) => wait(run, ms === 250 ? 0 : ms, ...rest);
  }`);

export async function addDoor(phone: Phone, number: string) {
  await phone.tap("Jump to…");
  await phone.tap("Door not on the list");
  await phone.type("Door number", number);
  await phone.tap("Record door");
  await phone.control("Record door").waitFor({ state: "detached" });
}
