// A whole lock check with no signal and a kill midway, and what the server must then hold.
import type { WalkDetail } from "@walkthrough/core";
import type { BrowserContext } from "playwright-core";
import { expect } from "vitest";
import { eventually, type setUpJourneys } from "./journey";
import {
  checkDoors,
  doorNumber,
  finishWalk,
  saveNote,
  seeDoorsChecked,
  startWalk,
  until,
  withoutTapPause,
} from "./walk-steps";

const FINDING_OF: Record<string, string> = {
  "No lock": "rented_open",
  Tampered: "break_in",
  "Not latched": "not_latched",
  "Overlock on": "shut_out",
};

/** A keystroke is written just after it shows, so the kill waits for the database's worker. */
async function prepare(context: BrowserContext) {
  await withoutTapPause(context);
  await context.addInitScript(`
    globalThis.databaseCalls = 0;
    globalThis.Worker = class extends Worker {
      constructor(...options) {
        super(...options);
        this.addEventListener("message", () => databaseCalls--);
      }
      postMessage(...message) {
        databaseCalls++;
        super.postMessage(...message);
      }
    };
  `);
}

export async function walkEveryDoor({ site, openPhone }: ReturnType<typeof setUpJourneys>) {
  const doors = (await site.manager.units()).length;
  const beforeKill = Math.floor(doors / 3);
  await site.manager.addTemplate({ name: "Every door", unitScope: { kind: "all" } });
  const phone = await openPhone({ login: "walker", prepare });
  await phone.see(/^[\d,]+ doors/);
  await phone.goOffline();
  const walkId = await startWalk(phone, "Every door");

  let rented = 0;
  const choose = ({ instruction }: { instruction: string }) => {
    const faulty = instruction === "Expect the tenant's lock" && ++rented % 10 === 0;
    return faulty ? ["No lock", "Tampered", "Not latched"][rented % 3] : undefined;
  };
  const early = await checkDoors(phone, beforeKill, choose);
  const nextDoor = await doorNumber(phone);
  await phone.tap("Photo or note at this door");
  await phone.tap("Type");
  await phone.type("Note", "Hasp is be");
  await until(phone, "databaseCalls === 0");

  await phone.kill();
  expect(await doorNumber(phone)).toBe(nextDoor);
  expect(await phone.control("Note", "textbox").inputValue()).toBe("Hasp is be");
  await phone.type("Note", "Hasp is bent");
  await saveNote(phone);
  expect(await doorNumber(phone)).toBe(nextDoor);

  const pressed = [...early, ...(await checkDoors(phone, doors - beforeKill, choose))];
  await seeDoorsChecked(phone, doors, doors);
  await phone.see("Every door is checked");
  await finishWalk(phone);
  await phone.goOnline();

  const read = () => site.manager.get<WalkDetail>(`/walks/${walkId}`).catch(() => undefined);
  await eventually(async () => (await read())?.state).toBe("synced");
  const walk = (await read())!;
  const numberOf = new Map(walk.doors.map(({ id, number }) => [id, number]));
  const sorted = (pairs: unknown[][]) => pairs.map(String).sort();

  expect(walk.unitChecks.map(({ unitId }) => numberOf.get(unitId)).sort()).toEqual(
    pressed.map(([number]) => number).sort(),
  );
  expect(walk.unitChecks).toHaveLength(doors);
  expect(walk.findings.length).toBeGreaterThan(2);
  expect(sorted(walk.findings.map(({ unitNumber, kind }) => [unitNumber, kind]))).toEqual(
    sorted(
      pressed.flatMap(([number, key]) => (FINDING_OF[key] ? [[number, FINDING_OF[key]]] : [])),
    ),
  );
  expect(walk.notes.map(({ unitId, text }) => [numberOf.get(unitId!), text])).toEqual([
    [nextDoor, "Hasp is bent"],
  ]);
}
