// A finished, fictional walk of any size, added up from commands by the rules that the server uses.
import {
  applyToWalk,
  createTask,
  delinquencyActionFrom,
  findingsAfterCheck,
  standingAnswers,
  standingChecks,
  STARTER_TEMPLATES,
  startWalk,
  tallyOf,
  type Command,
  type CommandData,
  type CommandOf,
  type CommandType,
  type Photo,
  type WalkCommand,
} from "@walkthrough/core";
import type { ReportInput } from "../outline";
import type { FinishedWalk } from "../outline/source";

export interface Shape {
  doors?: number;
  items?: number;
  photos?: number;
  /** How many doors at the end of the route go unchecked. */
  unchecked?: number;
  /** By position in the checklist, with each one's note. */
  fails?: Record<number, string>;
  /** By position on the route. */
  faults?: Record<number, Pick<CommandData<"walk.checkUnit">, "expected" | "seen" | "standing">>;
  day?: string;
}

const WALKER = { id: "walker", displayName: "Sam Sample" };
const STARTER_ITEMS = STARTER_TEMPLATES[0]?.items ?? [];

const FAILS: Shape["fails"] = {
  1: "Two panels are bent outward behind Building C, wide enough to climb through. Closed the gap with chain for today.",
  13: "Found at the north end of Building B. Same spot as last week.",
  26: "Reported to the office. A contractor is due on Friday.",
};
const FAULTS: Shape["faults"] = {
  4: { expected: "tenant_lock", seen: "tampered", standing: "paid_up" },
  17: { expected: "overlock", seen: "overlock", standing: "paid_up" },
  31: { expected: "overlock", seen: "tenant_lock", standing: "past_due" },
  48: { expected: "company_lock", seen: "no_lock" },
};

export function sampleWalk(shape: Shape = {}): FinishedWalk {
  const { doors = 60, items = 40, photos = 0, unchecked = 0, day = "2027-01-06" } = shape;
  const { fails = FAILS, faults = FAULTS } = shape;
  const [facilityId, walkId] = ["north", `5a3b1c00-0000-4000-8000-0000${day.replaceAll("-", "")}`];

  const log: Command[] = [];
  const next = <Type extends CommandType>(type: Type, data: CommandData<Type>) => {
    const at = new Date(Date.parse(`${day}T14:02:00Z`) + log.length * 4000).toISOString();
    const command = { id: log.length ? `${day}-${log.length}` : walkId, type, at, data };
    log.push(command as Command);
    return command as CommandOf<Type>;
  };

  const units = Array.from({ length: doors }, (_, index) => {
    const building = String.fromCharCode(65 + Math.floor((index * 6) / doors));
    return { id: `unit-${index}`, number: `${building}${101 + index}`, building, inWalk: true };
  });
  const questions = Array.from({ length: items }, (_, index) => ({
    ...STARTER_ITEMS[index % STARTER_ITEMS.length]!,
    id: `item-${index}`,
    followUps: [],
  }));
  const start = {
    facilityId,
    templateId: "lock-check",
    templateVersion: 3,
    deviceTz: "America/Chicago",
  };
  const walk = startWalk(
    next("walk.start", { ...start, unitIds: units.map(({ id }) => id) }),
    questions,
    WALKER.id,
  );
  const run = (command: WalkCommand) => applyToWalk(walk, command, WALKER);

  const subjects: Partial<Photo>[] = [];
  const findings = units.slice(0, doors - unchecked).flatMap((unit, index) => {
    const fault = faults?.[index];
    run(
      next("walk.checkUnit", {
        walkId,
        unitId: unit.id,
        expected: "tenant_lock",
        seen: "tenant_lock",
        ...fault,
      }),
    );
    if (!fault) return [];
    subjects.push({ unitId: unit.id, takenAt: log.at(-1)?.at });
    const change = { before: undefined, after: walk.checks.get(unit.id)?.at(-1) };
    if (fault.seen === "tampered") {
      const text =
        "The hasp is bent and there are fresh pry marks on the track. Did not touch the door.";
      run(next("note.add", { facilityId, walkId, unitId: unit.id, text, source: "dictated" }));
    }
    return findingsAfterCheck([], change, { ...unit, facilityId, rentalRef: null }, WALKER);
  });
  questions.forEach(({ id: itemId }, index) => {
    const text = fails?.[index];
    run(
      next("walk.answer", {
        walkId,
        itemId,
        result: text ? "fail" : index % 19 === 18 ? "na" : "pass",
      }),
    );
    if (!text) return;
    subjects.push({ itemId, takenAt: log.at(-1)?.at });
    run(next("note.add", { facilityId, walkId, itemId, text, source: "typed" }));
  });

  const late = findings.find(({ kind }) => kind === "overlock_missing")?.unitId;
  const lock =
    late && next("delinquency.act", { unitId: late, rentalRef: "1/1", type: "overlock" });
  const task =
    Object.keys(fails ?? {}).length > 0 &&
    next("task.create", {
      facilityId,
      title: "Repair the fence behind Building C",
      priority: "high",
      dueDate: "2027-01-08",
    });
  const uncheckedReason = unchecked ? "The last buildings were closed off for roof work" : null;
  const finish = next("walk.finish", { walkId, photos: [], uncheckedReason });
  run(finish);

  const actor = { actorId: WALKER.id, actorName: WALKER.displayName };
  return {
    ...start,
    id: walkId,
    templateName: "Morning lock check",
    walkerId: WALKER.id,
    walkerName: WALKER.displayName,
    state: "synced",
    startedAt: walk.startedAt,
    finishedAt: finish.at,
    tally: tallyOf(walk),
    items: questions,
    answers: standingAnswers(walk),
    doors: units,
    unitChecks: standingChecks(walk),
    extraDoors: [],
    findings,
    uncheckedReason,
    cameraDenied: false,
    notes: [...walk.notes],
    photos: Array.from({ length: photos }, (_, index) => ({
      id: `photo-${index}`,
      facilityId,
      walkId,
      itemId: null,
      unitId: null,
      noteId: null,
      state: "stored",
      remoteKey: String(index),
      takenAt: finish.at,
      ...subjects[index % subjects.length],
    })),
    tasks: task ? [createTask(task, WALKER)] : [],
    actions: lock
      ? [{ ...delinquencyActionFrom(lock, facilityId, WALKER), fmsResult: "accepted" }]
      : [],
    audit: log.map(({ id, type, at, data }) => ({
      ...actor,
      id,
      at,
      action: type,
      entityType: "walk",
      entityId: walkId,
      receivedAt: at,
      flags: [],
      detail: data,
    })),
  };
}

export const sampleInput = (
  walk: FinishedWalk,
  previous: FinishedWalk | null = null,
): ReportInput => ({
  facility: { name: "Sample Storage North", timezone: "America/Chicago" },
  walk,
  previous,
  revision: 1,
  madeAt: new Date(Date.parse(walk.finishedAt) + 60_000),
});

/** The walk of the day before: two faults that are still there, and two that are not. */
export function sampleWalkBefore(doors: number): FinishedWalk {
  const notLatched = { expected: "tenant_lock", seen: "not_latched" } as const;
  const faults = { 9: notLatched, 48: { expected: "company_lock", seen: "no_lock" } } as const;
  const walk = sampleWalk({ doors, day: "2027-01-05", fails: { 3: "Dark", 13: "Again" }, faults });
  const resolution = {
    at: "2027-01-06T14:03:00Z",
    byName: WALKER.displayName,
    note: null,
    checkId: null,
  };
  const findings = walk.findings.map((finding) =>
    finding.kind === "not_latched"
      ? { ...finding, state: "resolved" as const, resolution }
      : finding,
  );
  return { ...walk, findings };
}
