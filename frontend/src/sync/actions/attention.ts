// Retry and Discard, for what the server has refused.
import { holdsBack, type Checked, type Command } from "@walkthrough/core";
import type { Write } from "../../db/database";
import { outcomeOf, refusal } from "../outcome";
import { isRejected, type Entry } from "../store/queue";
import type { LocalPhoto, Store } from "../store/store";
import { groupOf } from "../views/unsent";
import { forgetWalk } from "./forget-walk";
import { deleteFiles, editPhoto } from "./photos";
import { withPhotos } from "./submit";

const REPLACED = "Something newer has replaced this, so it can't be sent again. Discard it.";

/** Of two commands with one key and one subject, the one that is applied last stands. */
function subjectOf({ id, type, data }: Command): string {
  switch (type) {
    case "walk.answer":
      return `item ${data.itemId}`;
    case "walk.checkUnit":
    case "walk.undoCheck":
      return `door ${data.unitId}`;
    case "note.edit":
    case "note.remove":
      return `note ${data.noteId}`;
    case "delinquency.act":
      return data.type === "contact" ? id : "overlock";
    case "hold.set":
    case "hold.clear":
      return "hold";
    case "settings.reports":
      return data.scope;
    case "settings.facility":
    case "task.edit":
      return type;
    default:
      return id;
  }
}

function requeue(store: Store, first: Entry): Entry[] {
  const group = new Set(groupOf(store, first));
  // What waits behind an opener has not been sent, so all of it keeps its place.
  if (holdsBack(first.command, "rejected")) {
    return [...group].map((entry) => ({ ...entry, status: "queued", reason: null }));
  }
  const others = store.queue.withKey(first.key).filter((entry) => !group.has(entry));
  const latest = new Map(others.map(({ command, seq }) => [subjectOf(command), seq]));
  return [...group].map((entry) => {
    const { command, facilityId, seq } = entry;
    if ((latest.get(subjectOf(command)) ?? 0) > seq) return { ...entry, reason: REPLACED };
    // To the back, which is where the server will apply it.
    return store.queue.entryFor(withPhotos(store, facilityId, command), facilityId);
  });
}

const rejectedEntry = (store: Store, id: string) =>
  store.queue.all.find((entry) => entry.command.id === id && isRejected(entry));

export function retryRejected(store: Store, id: string): Promise<Checked<null>> {
  return outcomeOf(async () => {
    let entries: Entry[] = [];
    await store.commit(() => {
      const first = rejectedEntry(store, id);
      entries = first ? requeue(store, first) : [];
      return [store.queue.put(entries)];
    });
    if (entries.length > 0 && entries.every(isRejected)) throw refusal(REPLACED);
    return null;
  });
}

export function discardRejected(store: Store, id: string): Promise<Checked<null>> {
  return outcomeOf(async () => {
    let orphans: LocalPhoto[] = [];
    await store.commit((): Write[] => {
      const first = rejectedEntry(store, id);
      if (!first) return [];
      if (first.command.type === "walk.start") {
        orphans = store.photos.all().filter(({ walkId }) => walkId === id);
        return [...forgetWalk(store, id), store.photos.remove(orphans.map((photo) => photo.id))];
      }
      const illustrations = store.photos.all().filter(({ noteId }) => noteId === id);
      return [
        store.queue.remove(groupOf(store, first)),
        ...illustrations.map((photo) => editPhoto(store, photo.id, { noteId: null })),
      ];
    });
    await deleteFiles(store, orphans);
    return null;
  });
}
