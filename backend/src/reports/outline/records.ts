// The rest of a walk's record: its checklist, doors, follow-ups, remarks and corrections.
import {
  formatDay,
  inNaturalOrder,
  RESULT_NAMES,
  verdictOn,
  type FmsResult,
  type Result,
} from "@walkthrough/core";
import { dotted, groupBy, present } from "../lists";
import { topicOf, type Evidence } from "./evidence";
import { entry, type Source } from "./source";
import type { BuildingRow, ChecklistLine, Entry, Tag } from "./types";

export const RESULT_TAGS: Record<Result, Tag> = {
  pass: { label: RESULT_NAMES.pass, tone: "good" },
  fail: { label: RESULT_NAMES.fail, tone: "bad" },
  na: { label: RESULT_NAMES.na, tone: "quiet" },
};

/** The FMS's own reason stays out: it is free text that may name a tenant or a balance. */
const FMS_TAGS: Record<FmsResult, Tag> = {
  pending: { label: "Waiting for the FMS", tone: "warning" },
  accepted: { label: "Accepted by the FMS", tone: "good" },
  rejected: { label: "Refused by the FMS", tone: "bad" },
};

const plain = (label: string): Tag => ({ label, tone: "quiet" });

export function checklistLines({ walk, rows, when }: Source): ChecklistLine[] {
  const times = new Map(walk.answers.map(({ itemId, answeredAt }) => [itemId, when(answeredAt)]));
  return rows.map(({ id, section, text, followUpOf, result }, index) => ({
    position: index + 1,
    section,
    text,
    isFollowUp: followUpOf !== null,
    result: result ? RESULT_TAGS[result] : plain("None"),
    time: times.get(id) ?? "",
  }));
}

export function buildingRows({ walk }: Source): BuildingRow[] {
  const checks = new Map(walk.unitChecks.map((check) => [check.unitId, check]));
  const ownDoors = walk.doors.filter(({ inWalk }) => inWalk);
  const buildings = groupBy(ownDoors, ({ building }) => building || "No building");

  return inNaturalOrder(buildings.keys()).map((name) => {
    const row: BuildingRow = { name, doors: 0, clean: 0, findings: 0, unchecked: [] };
    for (const { id, number } of buildings.get(name) ?? []) {
      const check = checks.get(id);
      row.doors++;
      if (!check) row.unchecked.push(number);
      else if (check.seen === "could_not_check") row.unchecked.push(`${number} (tried)`);
      else if (verdictOn(check)) row.findings++;
      else row.clean++;
    }
    return { ...row, unchecked: inNaturalOrder(row.unchecked) };
  });
}

export function followUpEntries({ walk, doorNumber, when }: Source): Entry[] {
  const tasks = walk.tasks.map((task) =>
    entry(plain("Task"), task.title, {
      door: task.unitId ? doorNumber(task.unitId) : undefined,
      details: [
        dotted(
          task.createdByName,
          when(task.createdAt),
          `${task.priority} priority`,
          task.dueDate && `due ${formatDay(task.dueDate)}`,
        ),
      ],
      marks: [task.state === "completed" ? { label: "Completed", tone: "good" } : plain("Open")],
    }),
  );
  const locks = walk.actions
    .filter(({ type }) => type !== "contact")
    .map((action) =>
      entry(plain("Lock"), action.type === "overlock" ? "Overlocked" : "Overlock removed", {
        door: doorNumber(action.unitId),
        details: [dotted(action.createdByName, when(action.createdAt))],
        marks: [FMS_TAGS[action.fmsResult]],
      }),
    );
  return [...tasks, ...locks];
}

/** Whatever evidence the findings and failures have not taken. */
export function remarkEntries({ walk, rows }: Source, evidence: Evidence): Entry[] {
  const mentioned = new Set([...walk.notes, ...walk.photos].map(({ unitId }) => unitId));
  return [
    entry(plain("Walk"), "General", evidence.take(topicOf({}))),
    ...rows.map(({ id, text, result }) =>
      entry(RESULT_TAGS[result ?? "na"], text, evidence.take(topicOf({ itemId: id }))),
    ),
    ...walk.doors
      .filter(({ id }) => mentioned.has(id))
      .map(({ id, number }) =>
        entry(plain("Door"), number, evidence.take(topicOf({ unitId: id }))),
      ),
  ].filter(({ notes, figures }) => notes.length || figures.length);
}

export const correctionEntries = ({ walk }: Source, evidence: Evidence): Entry[] =>
  walk.notes
    .filter(({ correction }) => correction)
    .map((note, index) =>
      entry({ label: `No. ${index + 1}`, tone: "info" }, "Added after the walk was finished", {
        ...evidence.take(note.id),
        details: present([evidence.nameOf(note)]),
      }),
    );
