// A walk's answers and door checks as a spreadsheet.
import {
  FINDING_TITLES,
  formatInZone,
  RESULT_NAMES,
  SIGHT_NAMES,
  verdictOn,
  verdictOnExtraDoor,
  type Sight,
  type UnitCheck,
  type Verdict,
} from "@walkthrough/core";
import { stringify } from "csv-stringify/sync";
import { groupBy } from "./lists";
import { topicOf } from "./outline/evidence";
import { sourceOf, type FinishedWalk } from "./outline/source";

const COLUMNS = {
  kind: "Kind",
  place: "Section or building",
  subject: "Subject",
  unit: "Unit",
  result: "Result",
  expected: "Expected",
  seen: "Seen",
  finding: "Finding",
  severity: "Severity",
  notes: "Notes",
  localTime: "Facility time",
  utcTime: "UTC time",
};
type Row = Partial<Record<keyof typeof COLUMNS, string | null>>;

const sight = (seen: Sight | null | undefined) => seen && SIGHT_NAMES[seen];

/** A spreadsheet reads `007` as 7 and `1E3` as 1000, even in quotes; it leaves "Door 007" alone. */
const aboutDoor = (number: string, verdict: Verdict | null | undefined): Row => ({
  kind: "Door",
  subject: `Door ${number}`,
  unit: number,
  finding: verdict && FINDING_TITLES[verdict.kind],
  severity: verdict?.severity,
});

function resultOf(check: UnitCheck | undefined): string {
  if (!check || check.seen === "could_not_check") return "Unchecked";
  return verdictOn(check) ? "Finding" : "Checked";
}

export function csvOf(walk: FinishedWalk, zone: string): string {
  const answers = new Map(walk.answers.map((answer) => [answer.itemId, answer]));
  const checks = new Map(walk.unitChecks.map((check) => [check.unitId, check]));
  const notes = groupBy(walk.notes, topicOf);
  const notesOn = (topic: string) =>
    notes
      .get(topic)
      ?.map(({ text, correction }) => (correction ? `Correction: ${text}` : text))
      .join("\n");
  const timed = (at?: string): Row =>
    at ? { localTime: formatInZone(at, zone, "YYYY-MM-DD HH:mm:ss"), utcTime: at } : {};

  const items = sourceOf(walk, zone).rows.map(({ id, section, text, result }): Row => ({
    kind: "Item",
    place: section,
    subject: text,
    result: result && RESULT_NAMES[result],
    notes: notesOn(topicOf({ itemId: id })),
    ...timed(answers.get(id)?.answeredAt),
  }));
  const doors = walk.doors
    .filter(({ id, inWalk }) => inWalk || checks.has(id))
    .map(({ id, number, building }): Row => {
      const check = checks.get(id);
      return {
        ...aboutDoor(number, check && verdictOn(check)),
        place: building,
        result: resultOf(check),
        expected: sight(check?.expected),
        seen: sight(check?.seen),
        notes: notesOn(topicOf({ unitId: id })),
        ...timed(check?.checkedAt),
      };
    });
  const unlisted = walk.extraDoors.map((door): Row => ({
    ...aboutDoor(door.number, verdictOnExtraDoor(door)),
    result: "Finding",
    seen: sight(door.seen),
    notes: door.note,
    ...timed(door.checkedAt),
  }));

  return stringify([...items, ...doors, ...unlisted], {
    header: true,
    columns: COLUMNS,
    // Without the mark, Excel reads the file in the system's code page.
    bom: true,
    quoted_string: true,
    escape_formulas: true,
    record_delimiter: "windows",
  });
}
