// What a walk found wrong, at the doors and on the checklist, and how that differs from last time.
import {
  bySeverity,
  FINDING_TITLES,
  formatCount,
  inNumberOrder,
  RECHECK_LABEL,
  SIGHT_NAMES,
  verdictOn,
  verdictOnExtraDoor,
  type Finding,
  type Severity,
  type Verdict,
} from "@walkthrough/core";
import { dotted, present } from "../lists";
import { topicOf, type Evidence } from "./evidence";
import { RESULT_TAGS } from "./records";
import { entry, type Source } from "./source";
import type { Entry, Tag } from "./types";

export const SEVERITY_TAGS: Record<Severity, Tag> = {
  urgent: { label: "Urgent", tone: "bad" },
  high: { label: "High", tone: "warning" },
  normal: { label: "Normal", tone: "info" },
};
export const NO_CAMERA = "The camera was not allowed, so no photo could be taken.";

const NEW: Tag = { label: "New", tone: "warning" };
const AGAIN: Tag = { label: "Seen last time", tone: "quiet" };
const HAS_TASK: Tag = { label: "Task made", tone: "info" };
export const RESOLVED: Tag = { label: "Resolved", tone: "good" };

interface Sighting extends Verdict {
  /** The same for the same fault on another day. */
  key: string;
  checkId: string;
  unitId: string | null;
  number: string;
  seen: string;
  note: string | null;
}

/** Read from the checks, as the tally is, since a later walk may change the finding's record. */
function sightingsOf({ walk, doorNumber, when }: Source): Sighting[] {
  const listed = walk.unitChecks.flatMap((check) => {
    const { id, unitId, expected, seen, checkedAt } = check;
    const verdict = verdictOn(check);
    if (!verdict || !seen) return [];
    const wanted = expected && expected !== seen && `Expected: ${SIGHT_NAMES[expected]}`;
    return {
      ...verdict,
      key: `${verdict.kind} ${unitId}`,
      checkId: id,
      unitId,
      number: doorNumber(unitId),
      seen: dotted(wanted, `Seen: ${SIGHT_NAMES[seen]}`, when(checkedAt)),
      note: null,
    };
  });
  const unlisted = walk.extraDoors.map((door) => ({
    ...verdictOnExtraDoor(door),
    key: `${verdictOnExtraDoor(door).kind} ${door.number}`,
    checkId: door.id,
    unitId: null,
    number: door.number,
    seen: dotted(door.seen && `Seen: ${SIGHT_NAMES[door.seen]}`, when(door.checkedAt)),
    note: door.note,
  }));
  return inNumberOrder<Sighting>([...listed, ...unlisted]).sort(bySeverity);
}

const recordsByCheck = ({ walk }: Source) =>
  new Map(walk.findings.flatMap((record) => record.checkIds.map((id) => [id, record] as const)));

const failedRows = ({ rows }: Source) => rows.filter(({ result }) => result === "fail");

function resolutionOf({ resolution }: Finding, { when }: Source): string[] {
  if (!resolution) return [];
  const how = resolution.note ?? "the door was as expected";
  return [`Resolved by ${resolution.byName}, ${when(resolution.at)}: ${how}`];
}

/** Marks a fault as new or not. There is no mark when there is no earlier walk to compare with. */
function novelty(earlierKeys: string[] | undefined) {
  const known = new Set(earlierKeys);
  return (key: string) => earlierKeys && (known.has(key) ? AGAIN : NEW);
}

export function findingEntries(source: Source, previous: Source | null, evidence: Evidence) {
  const records = recordsByCheck(source);
  const markOf = novelty(previous ? sightingsOf(previous).map(({ key }) => key) : undefined);

  return sightingsOf(source).map(({ key, checkId, unitId, number, seen, note, kind, severity }) => {
    const record = records.get(checkId);
    return entry(SEVERITY_TAGS[severity], FINDING_TITLES[kind], {
      door: number,
      kind,
      details: [seen, ...(record ? resolutionOf(record, source) : [])],
      marks: present<Tag>([
        record?.recheck && { label: RECHECK_LABEL, tone: "info" },
        record?.resolution && RESOLVED,
        markOf(key),
      ]),
      ...(note && { notes: [{ text: note, byline: source.walk.walkerName }] }),
      ...(unitId && evidence.take(topicOf({ unitId }))),
    });
  });
}

export function failureEntries(source: Source, previous: Source | null, evidence: Evidence) {
  const { walk, rows, when } = source;
  const markOf = novelty(previous ? failedRows(previous).map(({ id }) => id) : undefined);
  const times = new Map(walk.answers.map(({ itemId, answeredAt }) => [itemId, answeredAt]));

  return failedRows(source).map((row) => {
    const found = evidence.take(topicOf({ itemId: row.id }));
    const time = times.get(row.id);
    const unpictured = walk.cameraDenied && !found.figures.length;
    return entry(RESULT_TAGS.fail, row.text, {
      ...found,
      details: present([
        dotted(`Item ${rows.indexOf(row) + 1}`, row.section, time && when(time)),
        unpictured && NO_CAMERA,
      ]),
      marks: present([
        walk.tasks.some(({ itemId }) => itemId === row.id) && HAS_TASK,
        markOf(row.id),
      ]),
    });
  });
}

/** A fault is resolved only on evidence: a door that nobody looked at today proves nothing. */
export function resolvedEntries(source: Source, previous: Source): Entry[] {
  const stillThere = new Set(sightingsOf(source).map(({ key }) => key));
  const records = recordsByCheck(previous);
  const doors = sightingsOf(previous).flatMap(({ key, checkId, kind, number }) => {
    const record = records.get(checkId);
    if (stillThere.has(key) || !record?.resolution) return [];
    return entry(RESOLVED, FINDING_TITLES[kind], {
      door: number,
      details: resolutionOf(record, source),
    });
  });

  const failedBefore = new Set(failedRows(previous).map(({ id }) => id));
  const items = source.rows
    .filter(({ id, result }) => result === "pass" && failedBefore.has(id))
    .map(({ text }) => entry(RESOLVED, text, { details: ["Failed last time, and passes now"] }));
  return [...doors, ...items];
}

export function changeSummary(faults: Entry[], resolved: Entry[]): string {
  const marked = (mark: Tag) =>
    formatCount(faults.filter(({ marks }) => marks.includes(mark)).length);
  return `${marked(NEW)} new, ${marked(AGAIN)} seen again, ${formatCount(resolved.length)} resolved`;
}
