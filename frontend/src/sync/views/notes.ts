// A facility's notes.
import { noteFrom, type Note } from "@walkthrough/core";
import { isOutstanding } from "../store/queue";
import type { Store } from "../store/store";
import { merged, newestFirst, unsettledAt } from "./overlay";
import { foldedWalk } from "./walks";

/** Newest first. */
export function notesOf(store: Store, facilityId: string): Note[] {
  const downloaded = store.site(facilityId)?.records.note.byId;
  const entries = store.queue.about("note");
  return store.derive(`notes ${facilityId}`, [downloaded, entries], () => {
    const local = unsettledAt(facilityId, entries.filter(isOutstanding)).flatMap(({ command }) => {
      if (command.type !== "note.add") return [];
      const { walkId } = command.data;
      const inWalk = walkId && foldedWalk(store, walkId)?.notes.find(({ id }) => id === command.id);
      // A note on a walk that is not on this phone can only be a correction.
      return inWalk || noteFrom(command, store.user, Boolean(walkId));
    });
    const notes = merged(local, [...(downloaded?.values() ?? [])]);
    return newestFirst(notes, ({ createdAt }) => createdAt);
  });
}
