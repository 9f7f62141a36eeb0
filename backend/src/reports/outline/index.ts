// Decides what a walk's report says. It is given no tenant's name, phone number or balance.
import {
  elapsedSeconds,
  formatCount,
  formatDateTime,
  formatDuration,
  formatInZone,
  plural,
  RESULTS,
  SEVERITIES,
  type Tally,
} from "@walkthrough/core";
import { groupBy, present } from "../lists";
import { evidenceOf, type Evidence, type Pictures } from "./evidence";
import {
  changeSummary,
  failureEntries,
  findingEntries,
  NO_CAMERA,
  resolvedEntries,
  SEVERITY_TAGS,
} from "./faults";
import { findingHeadlines, headlineOf } from "./headlines";
import {
  buildingRows,
  checklistLines,
  correctionEntries,
  followUpEntries,
  remarkEntries,
  RESULT_TAGS,
} from "./records";
import { sourceOf, type FinishedWalk } from "./source";
import { trailOf } from "./trail";
import type { Outline, Tag } from "./types";

export interface ReportInput {
  facility: { name: string; timezone: string };
  walk: FinishedWalk;
  /** The facility's last walk of the same template before this one. */
  previous: FinishedWalk | null;
  revision: number;
  madeAt: Date;
}

/** As short as a subject line, and never "all clear" while a door went unchecked. */
function verdictOf({ findings, fail, doors, doorsChecked }: Tally): Tag {
  const lesser = findings.high + findings.normal;
  const parts = present([
    findings.urgent && `${formatCount(findings.urgent)} urgent`,
    fail && `${formatCount(fail)} failed`,
    lesser && plural(lesser, findings.urgent ? "other finding" : "finding"),
    doorsChecked < doors && `${plural(doors - doorsChecked, "door")} unchecked`,
  ]);
  if (!parts.length) return { label: "All clear", tone: "good" };
  return { label: parts.join(", "), tone: findings.urgent || fail ? "bad" : "warning" };
}

/** A few absent photos are named with their subjects, and many by their numbers. */
function absences({ absent }: Evidence): string[] {
  if (absent.length <= 3) {
    return absent.map(({ number, about, why }) => `Photo ${number} ${why} (${about}).`);
  }
  return [...groupBy(absent, ({ why }) => why)].map(([why, photos]) => {
    const numbers = photos.map(({ number }) => number).join(", ");
    return photos.length > 1
      ? `Each of ${plural(photos.length, "photo")} ${why}: ${numbers}.`
      : `Photo ${numbers} ${why}.`;
  });
}

export function outlineOf(
  { facility, walk, previous, revision, madeAt }: ReportInput,
  { pictures, reduction }: { pictures: Pictures; reduction: string | null },
): Outline {
  const zone = facility.timezone;
  const { tally, startedAt, finishedAt } = walk;
  const source = sourceOf(walk, zone);
  const earlier = previous && sourceOf(previous, zone);
  const evidence = evidenceOf(source, pictures);

  const findings = findingEntries(source, earlier, evidence);
  const failures = failureEntries(source, earlier, evidence);
  const resolved = earlier ? resolvedEntries(source, earlier) : [];
  const corrections = correctionEntries(source, evidence);
  const coverage = {
    checked: tally.doorsChecked,
    doors: tally.doors,
    label: `${formatCount(tally.doorsChecked)} of ${formatCount(tally.doors)}`,
    reason: tally.doorsChecked < tally.doors ? walk.uncheckedReason : null,
  };

  return {
    walkId: walk.id,
    facility: facility.name,
    template: walk.templateName,
    templateVersion: walk.templateVersion,
    revision,
    madeAt,
    dates: {
      long: formatInZone(finishedAt, zone, "dddd, MMMM D, YYYY"),
      short: formatInZone(finishedAt, zone, "MMM D"),
      made: formatDateTime(madeAt, zone),
    },
    zone,
    verdict: verdictOf(tally),
    facts: [
      { label: "Walked by", value: walk.walkerName },
      { label: "Started", value: formatDateTime(startedAt, zone) },
      { label: "Finished", value: formatDateTime(finishedAt, zone) },
      { label: "Duration", value: formatDuration(elapsedSeconds(startedAt, finishedAt)) },
    ],
    results: RESULTS.map((result) => ({ ...RESULT_TAGS[result], count: tally[result] })),
    severities: SEVERITIES.map((each) => ({ ...SEVERITY_TAGS[each], count: tally.findings[each] })),
    coverage,
    headlines: {
      findings: findingHeadlines(findings),
      failures: failures.map(headlineOf),
      resolved: resolved.map(headlineOf),
    },
    findings,
    failures,
    sinceLast: previous && {
      date: formatDateTime(previous.finishedAt, zone),
      summary: changeSummary([...findings, ...failures], resolved),
      resolved,
    },
    caveats: present([
      coverage.reason && `Only ${coverage.label} doors were checked. Reason: ${coverage.reason}`,
      walk.cameraDenied && NO_CAMERA,
      ...absences(evidence),
      reduction,
      corrections.length &&
        `Includes ${plural(corrections.length, "correction")} made after the walk.`,
    ]),
    followUps: followUpEntries(source),
    remarks: remarkEntries(source, evidence),
    checklist: checklistLines(source),
    buildings: buildingRows(source),
    corrections,
    trail: trailOf(source),
  };
}
