// Which door the walker is at. It follows from the checks, so a tap saves one record and the
// place can never disagree with it.
import type { UnitCheck } from "../walks/records";
import { standingCheck, type Walk } from "../walks/walk";

/** The door that the walker last went to on purpose, and the check that stood there then. */
export interface Heading {
  unitId: string | null;
  checkId: string | null;
  reversed: boolean;
}

export const FROM_THE_START: Heading = { unitId: null, checkId: null, reversed: false };

/** Where skipping the last door leads. It is no unit's id, so no door lies ahead of it. */
export const END_OF_ROUTE = "end";

export const headingTo = (walk: Walk, unitId: string, reversed: boolean): Heading => ({
  unitId,
  checkId: standingCheck(walk, unitId)?.id ?? null,
  reversed,
});

/**
 * The door at hand and those after it that have no check, `count` at most. It stops at the end
 * of the route: wrapping round would let a tap land on a door at the far side of the site.
 */
export function doorsAhead(walk: Walk, heading: Heading, count: number): string[] {
  const { unitIds } = walk;
  const step = heading.reversed ? -1 : 1;
  const first = heading.reversed ? unitIds.length - 1 : 0;
  const doors: string[] = [];
  let index = heading.unitId === null ? first : unitIds.indexOf(heading.unitId);
  for (let id = unitIds[index]; id && doors.length < count; id = unitIds[(index += step)]) {
    const check = standingCheck(walk, id);
    if (!check || check.id === heading.checkId) doors.push(id);
  }
  return doors;
}

/** The check that Undo takes back. */
export const lastCheck = (walk: Walk): UnitCheck | undefined =>
  [...walk.checks.values()].at(-1)?.at(-1);
