// Which item of a checklist the walker goes to next.
import type { ChecklistRow } from "./progress";
import type { ItemNeed } from "./rules";

/** The first unanswered item after `fromId`, going round to the top for any that were skipped. */
export function nextUnanswered(
  rows: readonly ChecklistRow[],
  fromId: string,
): ChecklistRow | undefined {
  const from = rows.findIndex(({ id }) => id === fromId);
  const open = (row: ChecklistRow) => row.result === null && row.id !== fromId;
  return rows.find((row, index) => index > from && open(row)) ?? rows.find(open);
}

/** Where a blocked Finish points. An unexplained Fail comes first: it looks done, and isn't. */
export function firstInNeed(needs: ReadonlyMap<string, ItemNeed>): string | undefined {
  const entries = [...needs];
  return (entries.find(([, need]) => need !== "answer") ?? entries[0])?.[0];
}
