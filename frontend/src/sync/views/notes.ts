// A facility's notes.
import {
  changedNote,
  isNoteChange,
  noteFrom,
  noteIn,
  type CommandOf,
  type Note,
} from "@walkthrough/core";
import { isOutstanding } from "../store/queue";
import type { Store } from "../store/store";
import { newestFirst, unsettledAt } from "./overlay";
import { foldedWalk } from "./walks";

function addedBy(store: Store, command: CommandOf<"note.add">): Note {
  const { walkId } = command.data;
  const walk = foldedWalk(store, walkId ?? "");
  // A note on a walk that is not on this phone can only be a correction.
  return (walk && noteIn(walk, command.id)) ?? noteFrom(command, store.user, Boolean(walkId));
}

/** Newest first. */
export function notesOf(store: Store, facilityId: string): Note[] {
  const downloaded = store.site(facilityId)?.records.note.byId;
  const entries = store.queue.about("note");
  return store.derive(`notes ${facilityId}`, [downloaded, entries], () => {
    const notes = new Map(downloaded);
    for (const { command } of unsettledAt(facilityId, entries.filter(isOutstanding))) {
      if (isNoteChange(command)) {
        const note = notes.get(command.data.noteId);
        if (note) notes.set(note.id, changedNote(note, command));
      } else if (command.type === "note.add" && !notes.has(command.id)) {
        notes.set(command.id, addedBy(store, command));
      }
    }
    const standing = [...notes.values()].filter(({ removed }) => !removed);
    return newestFirst(standing, ({ createdAt }) => createdAt);
  });
}
