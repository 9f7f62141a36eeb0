// Findings as the server keeps them, across requests and across walks.
import { doorCheck, DEFAULT_FACILITY_SETTINGS, type Sight, type Unit } from "@walkthrough/core";
import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import { apply, beginWalk, command, outcome } from "../sync/testing/commands";
import { setUpWorld } from "../sync/testing/world";
import { findings } from "./tables";

const w = setUpWorld();

const begin = () => beginWalk(w.walker, w.template);
const see = (walkId: string, unit: Unit, seen: Sight, more = {}) =>
  command("walk.checkUnit", {
    ...doorCheck(walkId, unit, DEFAULT_FACILITY_SETTINGS, seen, []),
    ...more,
  });
const undo = ({ id, data }: ReturnType<typeof see>) =>
  command("walk.undoCheck", { walkId: data.walkId, unitId: data.unitId, checkId: id });
const at = (unit: Unit) =>
  w.t.platform.db.select().from(findings).where(eq(findings.unitId, unit.id));

test("a finding stays open once across walks, closes by a check that names it, and reopens on undo", async () => {
  const unit = w.nextUnit();
  const first = see(await begin(), unit, "no_lock");
  await apply(w.walker, [first]);
  await apply(w.walker, [
    see(await begin(), unit, "no_lock"),
    see(await begin(), unit, "tenant_lock"),
  ]);
  expect(await at(unit)).toMatchObject([{ id: first.id, kind: "rented_open", state: "open" }]);

  const closing = see(await begin(), unit, "tenant_lock", { closesFindingIds: [first.id] });
  await apply(w.walker, [closing]);
  expect((await w.detail(closing.data.walkId)).findings).toMatchObject([{ state: "resolved" }]);
  await apply(w.walker, [undo(closing)]);
  expect(await at(unit)).toMatchObject([{ state: "open" }]);
});

test("a slip corrected in a later request is withdrawn", async () => {
  const [unit, walkId] = [w.nextUnit(), await begin()];
  await apply(w.walker, [see(walkId, unit, "no_lock")]);
  await apply(w.walker, [see(walkId, unit, "tenant_lock")]);
  expect(await at(unit)).toMatchObject([{ state: "withdrawn" }]);
  expect((await w.detail(walkId)).findings).toEqual([]);
});

test("a check that says only what was seen is judged against our copy", async () => {
  const [unit, walkId] = [w.nextUnit(), await begin()];
  await apply(w.walker, [command("walk.checkUnit", { walkId, unitId: unit.id, seen: "overlock" })]);
  expect(await w.detail(walkId)).toMatchObject({
    unitChecks: [{ expected: "tenant_lock", standing: "paid_up", rentalRef: unit.rentalRef }],
    findings: [{ kind: "unknown_overlock", severity: "urgent", recheck: false }],
  });
});

test("a check that the server added to is still known when it is sent again", async () => {
  const [unit, walkId] = [w.nextUnit(), await begin()];
  const sent = command("walk.checkUnit", { walkId, unitId: unit.id, seen: "overlock" });
  await apply(w.walker, [sent]);
  await apply(w.walker, [sent]);
  const other = { ...sent, data: { ...sent.data, seen: "no_lock" } };
  expect(await outcome(w.walker, other)).toBe("id: This id has been used for something else");
  expect(await at(unit)).toMatchObject([{ checkIds: [sent.id] }]);
});

test("a finding about an earlier rental is kept for a recheck, even if its walk is discarded", async () => {
  const [unit, walkId] = [w.nextUnit(), await begin()];
  await apply(w.walker, [
    see(walkId, unit, "no_lock", { rentalRef: "gone/1" }),
    command("walk.discard", { walkId }),
  ]);
  expect(await at(unit)).toMatchObject([{ state: "open", recheck: true }]);
});

test("a door that is not on the list is one finding, which a note closes by any of its ids", async () => {
  const door = async () => command("walk.addDoor", { walkId: await begin(), number: "Z9" });
  const [first, second] = [await door(), await door()];
  await apply(w.walker, [first]);
  await apply(w.walker, [second]);
  await apply(w.manager, [
    command("finding.resolve", { facilityId: "north", findingId: second.id, note: "A closet" }),
  ]);
  expect((await w.detail(second.data.walkId)).findings).toMatchObject([
    { id: first.id, resolution: { note: "A closet" } },
  ]);
});
