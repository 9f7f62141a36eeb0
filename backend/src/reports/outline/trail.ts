// The audit trail in brief: turning points one by one, and routine taps as counts.
import {
  AUDIT_FLAGS,
  describeEvent,
  plural,
  type AuditEvent,
  type AuditNames,
} from "@walkthrough/core";
import { groupBy } from "../lists";
import type { Source } from "./source";
import type { Outline } from "./types";

/** Actions that are on neither list stay out, since their text may concern a tenant. */
const LISTED = new Set(["walk.start", "walk.finish", "walk.addDoor", "photo.lose", "report.sent"]);
const COUNTED: Record<string, (count: number) => string> = {
  "walk.answer": (count) => `Answered ${plural(count, "item")}`,
  "walk.checkUnit": (count) => `Made ${plural(count, "door check")}`,
  "walk.undoCheck": (count) => `Undid ${plural(count, "door check")}`,
  "note.add": (count) => `Added ${plural(count, "note")}`,
  "note.edit": (count) => `Made ${plural(count, "edit")} to notes`,
  "note.remove": (count) => `Removed ${plural(count, "note")}`,
  "photo.upload": (count) => `Uploaded ${plural(count, "photo")}`,
  "photo.remove": (count) => `Removed ${plural(count, "photo")}`,
  "finding.resolve": (count) => `Resolved ${plural(count, "finding")}`,
  "task.create": (count) => `Created ${plural(count, "task")}`,
};

export function trailOf({ walk, rows, doorNumber, when }: Source): Outline["trail"] {
  const itemTexts = new Map(rows.map(({ id, text }) => [id, text]));
  const names: AuditNames = { item: (id) => itemTexts.get(id), unit: doorNumber };
  const corrections = new Set(walk.notes.filter((note) => note.correction).map(({ id }) => id));
  const answered = new Set<unknown>();

  const ownLine = (event: AuditEvent): string | null => {
    const { id, action, detail } = event;
    if (corrections.has(id)) return "Added a correction";
    if (action === "walk.answer" && answered.has(detail.itemId)) {
      return `Changed an answer. ${describeEvent(event, names)}`;
    }
    if (action === "walk.answer") answered.add(detail.itemId);
    return LISTED.has(action) ? describeEvent(event, names) : null;
  };

  const events = walk.audit
    .map((event) => ({ ...event, line: ownLine(event) }))
    .filter(({ line, action }) => line || COUNTED[action]);
  const groups = groupBy(events, ({ id, line, action, actorId }) => (line ? id : action + actorId));

  return [...groups.values()].flatMap((group) => {
    const [first] = group;
    if (!first) return [];
    const span = new Set([when(first.at), when((group.at(-1) ?? first).at)]);
    const doubts = new Set(group.flatMap(({ flags }) => flags.map((flag) => AUDIT_FLAGS[flag])));
    const what = first.line ?? COUNTED[first.action]?.(group.length);
    return {
      when: [...span].join(" to "),
      who: first.actorName,
      what: [what, ...doubts].join(". "),
    };
  });
}
