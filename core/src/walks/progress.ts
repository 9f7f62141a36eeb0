// Where a walk stands: the items that count, the doors covered, and what was found.
import { z } from "zod";
import { verdictOnExtraDoor } from "../lock-check/findings";
import { verdictOn } from "../lock-check/locks";
import type { Question, TemplateItem } from "../templates/template";
import type { Result, UnitCheck, WalkAnswer } from "./records";
import { standingCheck, type Walk } from "./walk";

export interface ChecklistRow extends Question {
  section: string | null;
  /** The failed item that brought this one up. */
  followUpOf: string | null;
  result: Result | null;
}

/** The items that count, in order. A follow-up is there only while its item is a Fail. */
export function checklistOf(walk: {
  items: readonly TemplateItem[];
  answers: ReadonlyMap<string, { result: Result }>;
}): ChecklistRow[] {
  return walk.items.flatMap((item) => {
    const rowOf = ({ id, text, hint, requiresPhotoOnFail }: Question): ChecklistRow => ({
      id,
      text,
      hint,
      requiresPhotoOnFail,
      section: item.section || null,
      followUpOf: id === item.id ? null : item.id,
      result: walk.answers.get(id)?.result ?? null,
    });
    const row = rowOf(item);
    return row.result === "fail" ? [row, ...(item.followUps ?? []).map(rowOf)] : [row];
  });
}

export const standingAnswers = (walk: Walk): WalkAnswer[] =>
  checklistOf(walk).flatMap(({ id }) => {
    const answer = walk.answers.get(id);
    const noteId = walk.notes.find((note) => note.itemId === id)?.id ?? null;
    return answer ? [{ ...answer, noteId }] : [];
  });

export const standingChecks = (walk: Walk): UnitCheck[] =>
  [...walk.checks.values()].flatMap((checks) => checks.at(-1) ?? []);

/** A door that could not be checked has been visited, but counts as unchecked. */
export function isChecked(walk: Walk, unitId: string): boolean {
  const check = standingCheck(walk, unitId);
  return check !== undefined && check.seen !== "could_not_check";
}

export const tallySchema = z.object({
  items: z.int(),
  answered: z.int(),
  pass: z.int(),
  fail: z.int(),
  na: z.int(),
  /** The walk's own doors. A check of any other unit is kept, but is not coverage. */
  doors: z.int(),
  doorsChecked: z.int(),
  findings: z.object({ urgent: z.int(), high: z.int(), normal: z.int() }),
});
export type Tally = z.infer<typeof tallySchema>;

export function tallyOf(walk: Walk): Tally {
  const rows = checklistOf(walk);
  const results = { pass: 0, fail: 0, na: 0 };
  for (const { result } of rows) if (result) results[result]++;

  const findings = { urgent: 0, high: 0, normal: 0 };
  for (const checks of walk.checks.values()) {
    const standing = checks.at(-1);
    const verdict = standing && verdictOn(standing);
    if (verdict) findings[verdict.severity]++;
  }
  for (const door of walk.extraDoors) findings[verdictOnExtraDoor(door).severity]++;

  return {
    items: rows.length,
    answered: results.pass + results.fail + results.na,
    ...results,
    doors: walk.unitIds.length,
    doorsChecked: walk.unitIds.filter((unitId) => isChecked(walk, unitId)).length,
    findings,
  };
}

export const findingCount = ({ findings }: Tally): number =>
  findings.urgent + findings.high + findings.normal;
