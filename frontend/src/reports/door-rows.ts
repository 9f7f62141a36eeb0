// Every door of a finished walk, with what was seen there.
import {
  FINDING_TITLES,
  SIGHT_NAMES,
  verdictOn,
  verdictOnExtraDoor,
  type UnitCheck,
  type WalkDetail,
} from "@walkthrough/core";

export interface DoorRow {
  id: string;
  number: string;
  outcome: "clean" | "finding" | "unchecked";
  /** The finding's title, or what else came of the visit. */
  summary: string;
  checkedAt: string | null;
}

function outcomeOf(check: UnitCheck | undefined): Pick<DoorRow, "outcome" | "summary"> {
  if (!check) return { outcome: "unchecked", summary: "Not checked" };
  const verdict = verdictOn(check);
  if (verdict) return { outcome: "finding", summary: FINDING_TITLES[verdict.kind] };
  const summary = check.seen ? SIGHT_NAMES[check.seen] : "Marked checked";
  return { outcome: check.seen === "could_not_check" ? "unchecked" : "clean", summary };
}

export function doorRows({ doors, unitChecks, extraDoors }: WalkDetail): DoorRow[] {
  const checks = new Map(unitChecks.map((check) => [check.unitId, check]));
  const listed = doors.map(({ id, number }): DoorRow => {
    const check = checks.get(id);
    return { id, number, checkedAt: check?.checkedAt ?? null, ...outcomeOf(check) };
  });
  const extra = extraDoors.map((door): DoorRow => ({
    id: door.id,
    number: door.number,
    outcome: "finding",
    summary: [FINDING_TITLES[verdictOnExtraDoor(door).kind], door.note].filter(Boolean).join(": "),
    checkedAt: door.checkedAt,
  }));
  return [...extra, ...listed];
}
