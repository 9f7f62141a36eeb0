import { describe, expect, it } from "vitest";
import { DEFAULT_FACILITY_SETTINGS } from "../facilities";
import { aCommand, act, aUnit, aUser, aWalk } from "../testing/fixtures";
import { standingCheck, type Walk } from "../walks/walk";
import { doorCheck } from "./door";
import { findingsAfterCheck, resolveFinding, type Finding } from "./findings";
import type { Sight } from "./locks";

function aDoor() {
  const shownUnit = aUnit();
  const door = {
    unit: shownUnit,
    findings: [] as Finding[],
    states: () => door.findings.map(({ kind, state }) => `${kind} ${state}`),
    see: (walk: Walk, seen: Sight, shown = door.findings) =>
      apply(
        walk,
        "walk.checkUnit",
        doorCheck(walk.id, shownUnit, DEFAULT_FACILITY_SETTINGS, seen, shown),
      ),
    undo: (walk: Walk) =>
      apply(walk, "walk.undoCheck", {
        unitId: shownUnit.id,
        checkId: standingCheck(walk, shownUnit.id)?.id,
      }),
  };
  function apply(walk: Walk, type: "walk.checkUnit" | "walk.undoCheck", data: object) {
    const before = standingCheck(walk, shownUnit.id);
    expect(act(walk, type, data)).toEqual([]);
    const after = standingCheck(walk, shownUnit.id);
    door.findings = findingsAfterCheck(door.findings, { before, after }, door.unit, aUser());
  }
  return door;
}

describe("a finding", () => {
  it("stays open across walks, once, though one of them undoes its check", () => {
    const [door, tuesday] = [aDoor(), aWalk()];
    door.see(aWalk(), "no_lock");
    door.see(tuesday, "no_lock");
    expect(door.states()).toEqual(["rented_open open"]);
    door.undo(tuesday);
    expect(door.states()).toEqual(["rented_open open"]);
  });

  it("goes when a mistaken tap is changed, and returns when the change is undone", () => {
    const [door, walk] = [aDoor(), aWalk()];
    door.see(walk, "no_lock");
    door.see(walk, "not_latched");
    expect(door.states()).toEqual(["rented_open withdrawn", "not_latched open"]);
    door.undo(walk);
    expect(door.states()).toEqual(["rented_open open", "not_latched withdrawn"]);
  });

  it("closes by a good check that showed it, and reopens on undo", () => {
    const [door, walk] = [aDoor(), aWalk()];
    door.see(aWalk(), "no_lock");
    door.see(aWalk(), "tenant_lock", []);
    expect(door.states()).toEqual(["rented_open open"]);
    door.see(walk, "tenant_lock");
    expect(door.states()).toEqual(["rented_open resolved"]);
    door.undo(walk);
    expect(door.states()).toEqual(["rented_open open"]);
  });

  it("of a break-in closes only by a note, even if a check names it", () => {
    const door = aDoor();
    door.see(aWalk(), "tampered");
    door.see(aWalk(), "tenant_lock", [{ ...door.findings[0], kind: "not_latched" }]);
    expect(door.states()).toEqual(["break_in open"]);
    const data = { facilityId: "north", findingId: door.findings[0].id, note: "Police called" };
    expect(
      resolveFinding(door.findings[0], aCommand("finding.resolve", data), aUser()),
    ).toMatchObject({
      state: "resolved",
      resolution: { note: "Police called" },
    });
  });

  it("is kept and marked for a recheck when the rental changed after the download", () => {
    const door = aDoor();
    door.see(aWalk(), "not_latched");
    door.unit = { ...door.unit, rentalRef: null };
    door.see(aWalk(), "no_lock");
    expect(door.findings.map(({ recheck }) => recheck)).toEqual([false, true]);
  });
});
