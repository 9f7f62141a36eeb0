// A walk is the sum of its commands. The phone and the server add them up with this same code,
// which is why they agree.
import type { Command, CommandData, CommandOf } from "../commands";
import type { Actor } from "../facilities";
import { changedNote, noteFrom, type Note } from "../notes";
import { allQuestions, type Question, type TemplateItem } from "../templates/template";
import type { ExtraDoor, UnitCheck, WalkAnswer } from "./records";

export interface Walk {
  id: string;
  facilityId: string;
  templateId: string;
  templateVersion: number;
  walkerId: string;
  deviceTz: string;
  startedAt: string;
  state: "draft" | "in_progress" | "completed" | "discarded";
  /** As worded in the version that the walk began on. */
  items: readonly TemplateItem[];
  questions: ReadonlyMap<string, Question>;
  unitIds: readonly string[];
  /** By item id. Includes answers to follow-ups that are now hidden: see `checklistOf`. */
  answers: Map<string, Omit<WalkAnswer, "noteId">>;
  /** By unit id, oldest first and never empty. The last one stands; undo uncovers the one before. */
  checks: Map<string, readonly UnitCheck[]>;
  extraDoors: readonly ExtraDoor[];
  notes: readonly Note[];
  finish: (CommandData<"walk.finish"> & { at: string }) | null;
}

export type WalkCommand = CommandOf<
  | "walk.answer"
  | "walk.checkUnit"
  | "walk.undoCheck"
  | "walk.addDoor"
  | "walk.finish"
  | "walk.discard"
  | "note.add"
  | "note.edit"
  | "note.remove"
>;

export const isWalkCommand = (command: Command): command is WalkCommand =>
  command.type === "note.add"
    ? Boolean(command.data.walkId)
    : /^(walk|note)\./.test(command.type) && command.type !== "walk.start";

export function startWalk(
  { id, at, data }: CommandOf<"walk.start">,
  items: readonly TemplateItem[],
  walkerId: string,
): Walk {
  return {
    id,
    facilityId: data.facilityId,
    templateId: data.templateId,
    templateVersion: data.templateVersion,
    walkerId,
    deviceTz: data.deviceTz,
    startedAt: at,
    state: "draft",
    items,
    questions: new Map(allQuestions(items).map((question) => [question.id, question])),
    unitIds: [...new Set(data.unitIds)],
    answers: new Map(),
    checks: new Map(),
    extraDoors: [],
    notes: [],
    finish: null,
  };
}

export const isUnfinished = ({ state }: { state: string }): boolean =>
  state === "draft" || state === "in_progress";

export const isFinished = ({ state }: { state: string }): boolean =>
  state === "completed" || state === "synced";

export const standingCheck = (walk: Walk, unitId: string): UnitCheck | undefined =>
  walk.checks.get(unitId)?.at(-1);

export const noteIn = (walk: Walk, noteId: string): Note | undefined =>
  walk.notes.find(({ id }) => id === noteId);

/** A copy that `applyToWalk` can change while the screen still shows the original. */
export const copyWalk = (walk: Walk): Walk => ({
  ...walk,
  answers: new Map(walk.answers),
  checks: new Map(walk.checks),
});

const checkFrom = ({ id, at, data }: CommandOf<"walk.checkUnit">): UnitCheck => ({
  id,
  walkId: data.walkId,
  unitId: data.unitId,
  expected: data.expected ?? null,
  seen: data.seen ?? null,
  standing: data.standing ?? null,
  rentalRef: data.rentalRef ?? null,
  closesFindingIds: data.closesFindingIds ?? [],
  checkedAt: at,
});

export const extraDoorFrom = ({ id, at, data }: CommandOf<"walk.addDoor">): ExtraDoor => ({
  id,
  walkId: data.walkId,
  number: data.number,
  seen: data.seen ?? null,
  note: data.note || null,
  checkedAt: at,
});

/**
 * Applies a command that `walkRefusal` has let through. It changes `walk` in place, so that
 * replaying 20,000 checks takes 20,000 steps and not their square.
 */
export function applyToWalk(walk: Walk, command: WalkCommand, actor: Actor): void {
  const { id, type, at, data } = command;
  switch (type) {
    case "walk.answer":
      walk.answers.set(data.itemId, { id, ...data, answeredAt: at });
      break;
    case "walk.checkUnit": {
      const earlier = walk.checks.get(data.unitId) ?? [];
      // Moves the door to the end, so that the map stays in the order of the latest checks.
      walk.checks.delete(data.unitId);
      walk.checks.set(data.unitId, [...earlier, checkFrom(command)]);
      break;
    }
    case "walk.undoCheck": {
      const rest = walk.checks.get(data.unitId)?.filter((check) => check.id !== data.checkId);
      if (rest?.length) walk.checks.set(data.unitId, rest);
      else walk.checks.delete(data.unitId);
      return;
    }
    case "walk.addDoor":
      walk.extraDoors = [...walk.extraDoors, extraDoorFrom(command)];
      break;
    case "note.add":
      walk.notes = [...walk.notes, noteFrom(command, actor, walk.state === "completed")];
      return;
    case "note.edit":
    case "note.remove":
      walk.notes = walk.notes
        .map((note) => (note.id === data.noteId ? changedNote(note, command) : note))
        .filter(({ removed }) => !removed);
      return;
    case "walk.finish":
      walk.finish = { ...data, at };
      walk.state = "completed";
      return;
    case "walk.discard":
      walk.state = "discarded";
      return;
  }
  if (walk.state === "draft") walk.state = "in_progress";
}
