// A walk as the outline's parts look things up in it, and the pieces that they all build with.
import {
  checklistOf,
  dayInZone,
  formatDateTime,
  formatTime,
  type ChecklistRow,
  type Tally,
  type WalkDetail,
} from "@walkthrough/core";
import type { Entry, Tag } from "./types";

type StoredWalk = Omit<WalkDetail, "report">;
export type FinishedWalk = StoredWalk & { finishedAt: string; tally: Tally };

export const isFinished = (walk: StoredWalk | null): walk is FinishedWalk =>
  Boolean(walk?.finishedAt && walk.tally);

export interface Source {
  walk: FinishedWalk;
  rows: ChecklistRow[];
  doorNumber: (unitId: string) => string;
  /** The time alone on the day that the walk began, and with its date on any other. */
  when: (at: string) => string;
}

export function sourceOf(walk: FinishedWalk, zone: string): Source {
  const answers = new Map(walk.answers.map((answer) => [answer.itemId, answer]));
  const numbers = new Map(walk.doors.map(({ id, number }) => [id, number]));
  const day = dayInZone(walk.startedAt, zone);
  return {
    walk,
    rows: checklistOf({ items: walk.items, answers }),
    doorNumber: (unitId) => numbers.get(unitId) ?? "Unknown",
    when: (at) => (dayInZone(at, zone) === day ? formatTime : formatDateTime)(at, zone),
  };
}

export const entry = (tag: Tag, title: string, rest: Partial<Entry> = {}): Entry => ({
  tag,
  title,
  details: [],
  marks: [],
  notes: [],
  figures: [],
  ...rest,
});
