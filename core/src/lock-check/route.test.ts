import { describe, expect, it } from "vitest";
import { applyToWalk, startWalk, type Walk } from "../walks/walk";
import { doorsAhead, END_OF_ROUTE, FROM_THE_START, headingTo, lastCheck } from "./route";

const at = "2027-01-06T08:00:00.000Z";
let checks = 0;

function check(walk: Walk, ...unitIds: string[]): Walk {
  for (const unitId of unitIds) {
    const data = { walkId: walk.id, unitId };
    const command = { id: `check-${++checks}`, type: "walk.checkUnit", at, data } as const;
    applyToWalk(walk, command, { id: "walker", displayName: "Walker" });
  }
  return walk;
}

function fourDoors(): Walk {
  const template = { templateId: "locks", templateVersion: 1 };
  const data = { ...template, facilityId: "north", deviceTz: "UTC", unitIds: [..."abcd"] };
  return startWalk({ id: "walk", type: "walk.start", at, data }, [], "walker");
}

describe("the route", () => {
  it("moves on with each check, from either end", () => {
    expect(doorsAhead(check(fourDoors(), "a"), FROM_THE_START, 2)).toEqual(["b", "c"]);
    const backwards = { ...FROM_THE_START, reversed: true };
    expect(doorsAhead(check(fourDoors(), "d"), backwards, 9)).toEqual(["c", "b", "a"]);
  });

  it("stays at a checked door that was gone to, until it is checked again", () => {
    const walk = check(fourDoors(), "a", "b");
    const heading = headingTo(walk, "a", false);
    expect(doorsAhead(walk, heading, 2)).toEqual(["a", "c"]);
    expect(doorsAhead(check(walk, "a"), heading, 2)).toEqual(["c", "d"]);
  });

  it("ends, rather than wrapping round to a skipped door", () => {
    const walk = fourDoors();
    const heading = headingTo(walk, "d", false);
    expect(doorsAhead(check(walk, "d"), heading, 1)).toEqual([]);
    expect(doorsAhead(walk, headingTo(walk, END_OF_ROUTE, false), 1)).toEqual([]);
  });

  it("offers the latest check for Undo, whatever the clock said", () => {
    expect(lastCheck(check(fourDoors(), "a", "b", "a"))?.unitId).toBe("a");
  });
});
