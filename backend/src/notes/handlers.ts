// Notes on a walk, one of its items or a unit. One added to a finished walk is a correction.
import {
  changedNote,
  noteFrom,
  noteIn,
  type CommandOf,
  type Note,
  type NoteChange,
} from "@walkthrough/core";
import type { Subject } from "../audit/events";
import { bulkInsert } from "../platform/bulk";
import { invalid } from "../sync/access";
import type { Batch, WorkingSet } from "../sync/batch";
import type { Handlers } from "../sync/handler";
import { requireUnit } from "../units/homes";
import { milestone } from "../walks/milestones";
import { advance, batchWalks, walkToChange } from "../walks/working-set";
import { notes } from "./tables";

export const batchNotes: WorkingSet<Map<string, Note>> = {
  load: () => new Map(),
  writes: (changed) => bulkInsert(notes, [...changed.values()], "id"),
};

function put(batch: Batch, note: Note): Subject {
  const { id, facilityId, walkId, unitId } = note;
  batch.get(batchNotes).set(id, note);
  return { facilityId, entityType: "note", entityId: id, walkId, unitId };
}

/** A note and a photo alike are about a walk, a unit or both, and only a walk has items. */
export function requireSubject(about: Partial<Pick<Note, "walkId" | "itemId" | "unitId">>) {
  if (about.walkId) return;
  if (about.itemId) throw invalid("walkId", "Name the walk that this item is in");
  if (!about.unitId) throw invalid("walkId", "Name a walk or a unit");
}

function addToWalk(batch: Batch, command: CommandOf<"note.add">): Note {
  const found = walkToChange(batch, command);
  advance(batch, found, command);
  const note = found.walk.notes.at(-1)!;
  const { milestones } = batch.get(batchWalks);
  if (note.correction) milestones.push(milestone("corrected", found.row, found.site));
  return note;
}

function change(command: NoteChange, batch: Batch) {
  const found = walkToChange(batch, command);
  const before = noteIn(found.walk, command.data.noteId)!;
  advance(batch, found, command);
  return put(batch, changedNote(before, command));
}

export const noteHandlers: Handlers<"note.add" | NoteChange["type"]> = {
  "note.add": {
    path: "/notes",
    summary: "Add a note, or a correction to a finished walk",
    observation: true,
    apply(command, batch) {
      const { facilityId, walkId, unitId } = command.data;
      batch.authorize(command, facilityId);
      requireSubject(command.data);
      requireUnit(batch, facilityId, unitId);
      return put(batch, walkId ? addToWalk(batch, command) : noteFrom(command, batch.user));
    },
  },
  "note.edit": {
    path: "/note-edits",
    summary: "Reword a note in an unfinished walk",
    observation: true,
    apply: change,
  },
  "note.remove": {
    path: "/note-removals",
    summary: "Remove a note from an unfinished walk",
    observation: true,
    apply: change,
  },
};
