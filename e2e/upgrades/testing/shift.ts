// What the manager does on the phone to fill a fixture. A new type of command needs a line here.
import { doorCheck, type Sight, type Unit } from "@walkthrough/core";
import { addPhoto, losePhoto, removePhoto } from "../../../frontend/src/sync/actions/photos";
import { valid } from "../../../frontend/src/sync/outcome";
import type { TestPhone } from "../../../frontend/src/sync/testing/test-phone";
import { facilityOf } from "../../../frontend/src/sync/views/facilities";
import { unitsOf } from "../../../frontend/src/sync/views/units";
import { FACILITY as facilityId } from "./rig";

export const TEMPLATE = {
  id: "rounds",
  facilityId,
  name: "Rounds",
  unitScope: { kind: "all" },
  frequency: "daily",
  items: [
    { id: "gate", text: "Gate opens", followUps: [{ id: "secured", text: "Site is secured" }] },
    { id: "fence", text: "Fence is whole", section: "Outside", hint: "Walk its length" },
  ],
};

function startWalk(phone: TestPhone) {
  const unitIds = unitsOf(phone.store, facilityId).map(({ id }) => id);
  const template = { templateId: TEMPLATE.id, templateVersion: 1 };
  return phone.save("walk.start", { facilityId, ...template, deviceTz: "UTC", unitIds });
}

/** Leaves an answer, a note, a photo and a door's finding, in a walk that is not finished. */
export async function beginWalk(phone: TestPhone, door: Unit) {
  const walkId = await startWalk(phone);
  const about = { walkId, itemId: "gate" };
  await phone.save("walk.answer", { ...about, result: "fail" });
  const text = `It's "stuck", Größe\n🔒`;
  await phone.save("note.add", { ...about, facilityId, text, source: "typed" });
  const photograph = async () => valid(await addPhoto(phone.store, "camera", about));
  const check = ({ id }: Unit, seen: Sight) => {
    const unit = unitsOf(phone.store, facilityId).find((each) => each.id === id)!;
    const facility = facilityOf(phone.store, facilityId)!;
    return phone.save("walk.checkUnit", doorCheck(walkId, unit, facility, seen, []));
  };
  await photograph();
  await check(door, "tampered");
  return { walkId, photograph, check };
}

async function wholeWalk(phone: TestPhone, [door, next]: [Unit, Unit]) {
  const { store } = phone;
  const { walkId, photograph, check } = await beginWalk(phone, door);
  await phone.save("walk.answer", { walkId, itemId: "secured", result: "pass" });
  await phone.save("walk.answer", { walkId, itemId: "fence", result: "na" });
  const checkId = await check(next, "no_lock");
  await phone.save("walk.undoCheck", { walkId, unitId: next.id, checkId });
  const findingId = await phone.save("walk.addDoor", { walkId, number: `X${door.number}` });
  const words = { text: "Rust", source: "typed" } as const;
  const noteId = await phone.save("note.add", { facilityId, walkId, ...words });
  await phone.save("note.edit", { walkId, noteId, ...words, text: "Dust" });
  await phone.save("note.remove", { walkId, noteId });
  valid(await removePhoto(store, (await photograph()).id));
  const lost = await photograph();
  await phone.save("walk.finish", { walkId, uncheckedReason: "Called away" });
  await store.commit(() => losePhoto(store, lost));
  return { walkId, findingId };
}

/** Uses every type of command. It takes two late units that no earlier shift has dealt with. */
export async function workShift(phone: TestPhone) {
  const [late, held] = unitsOf(phone.store, facilityId).filter(
    ({ status, hold }) => status === "delinquent" && !hold,
  ) as [Unit, Unit];
  const settings = { autoEmail: true, reportRecipients: ["district@sample-storage.example"] };
  await phone.save("settings.reports", { facilityId, scope: "facility", settings });
  await phone.save("settings.facility", {
    facilityId,
    vacantLock: "no_lock",
    overlockAfterDays: 1,
  });

  await phone.save("walk.discard", { walkId: await startWalk(phone) });
  const { walkId, findingId } = await wholeWalk(phone, [late, held]);
  await phone.save("report.email", { walkId, to: ["owner@sample-storage.example"] });
  await phone.save("finding.resolve", { facilityId, findingId, note: "A cupboard" });

  const task = { title: `Mend ${late.number}`, unitId: late.id };
  const taskId = await phone.save("task.create", { ...task, facilityId, fromWalkId: walkId });
  await phone.save("task.edit", { ...task, taskId, priority: "high" });
  await phone.save("task.complete", { taskId, note: "Done" });

  const rental = ({ id, rentalRef }: Unit) => ({ unitId: id, rentalRef: rentalRef! });
  await phone.save("delinquency.act", { ...rental(late), type: "contact", method: "call" });
  await phone.save("delinquency.act", { ...rental(late), type: "overlock" });
  await phone.save("hold.set", { ...rental(held), reason: "Dispute" });
  await phone.save("hold.clear", rental(held));
  await phone.save("hold.set", { ...rental(held), reason: "Bankruptcy" });
  valid(await addPhoto(phone.store, "camera", { unitId: held.id }));
  return { walkId, door: held };
}
