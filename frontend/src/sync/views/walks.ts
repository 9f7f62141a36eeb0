// The walks made on this phone. Each is core's fold over its commands, one step further a tap.
import {
  applyToWalk,
  copyWalk,
  isUnfinished,
  isWalkCommand,
  startWalk,
  type Template,
  type Walk,
  type WalkSummary,
} from "@walkthrough/core";
import { isRejected, isUnsent, type Entry } from "../store/queue";
import type { Store } from "../store/store";
import { newestFirst } from "./overlay";
import { pendingUploadsOf, photosOfWalk, type PhotoView } from "./photos";

export interface LiveWalk {
  walk: Walk;
  /** The version that it began on. */
  template: Template;
  photos: PhotoView[];
  state: WalkSummary["state"];
  unsentRecords: number;
  pendingUploads: number;
  /** Why the server would not take Finish, and so reopened the walk. */
  finishRefusal: string | null;
}

interface Fold {
  walk: Walk;
  entries: readonly Entry[];
}

/** A rejected command counts for nothing here, just as on the server. */
const counted = (entry: Entry | undefined) => (entry && !isRejected(entry) ? entry.command : null);

export function foldedWalk(store: Store, walkId: string): Walk | undefined {
  const entries = store.queue.withKey(walkId);
  const template = store.walkTemplates.byId.get(walkId);
  const start = entries.find(({ command }) => command.id === walkId)?.command;
  if (!template || start?.type !== "walk.start") return undefined;

  return store.derive<Fold>(`fold ${walkId}`, [entries], (last) => {
    const stands = (entry: Entry, index: number) => counted(entry) === counted(entries[index]);
    const earlier = last?.entries.every(stands) ? last : null;
    if (earlier && earlier.entries.length >= entries.length) return earlier;

    const walk = earlier ? copyWalk(earlier.walk) : startWalk(start, template.items, store.user.id);
    for (const command of entries.slice(earlier?.entries.length).map(counted)) {
      if (!command || !isWalkCommand(command)) continue;
      // A retried answer can stand behind Finish, where the server will refuse it.
      if (isUnfinished(walk) || command.type === "note.add") applyToWalk(walk, command, store.user);
    }
    return { entries, walk };
  }).walk;
}

const isFinish = ({ command }: Entry) => command.type === "walk.finish";

/** Finish, and each report of a lost photo, has reached the server. */
const isConfirmed = (entries: readonly Entry[]) =>
  entries.some((entry) => isFinish(entry) && !isUnsent(entry)) &&
  !entries.some((entry) => entry.command.type === "photo.lose" && isUnsent(entry));

export function liveWalk(store: Store, walkId: string): LiveWalk | undefined {
  const walk = foldedWalk(store, walkId);
  const template = store.walkTemplates.byId.get(walkId);
  if (!walk || !template) return undefined;
  const entries = store.queue.withKey(walkId);
  const photos = photosOfWalk(store, walk.facilityId, walkId);

  return store.derive(`walk ${walkId}`, [entries, photos], () => {
    const unsent = entries.filter(isUnsent);
    const pendingUploads = pendingUploadsOf(store, walkId);
    const isSynced = walk.state === "completed" && pendingUploads === 0 && isConfirmed(entries);
    return {
      walk,
      template,
      photos,
      state: isSynced ? "synced" : walk.state,
      unsentRecords: unsent.length,
      pendingUploads,
      finishRefusal: unsent.find(isFinish)?.reason ?? null,
    };
  });
}

/** Newest first. */
export function liveWalksOf(store: Store, facilityId: string): LiveWalk[] {
  const ids = [...store.walkTemplates.byId].filter(([, { facilityId: at }]) => at === facilityId);
  const walks = ids.flatMap(([id]) => liveWalk(store, id) ?? []);
  return store.derive(`walks ${facilityId}`, walks, () =>
    newestFirst(walks, ({ walk }) => walk.startedAt),
  );
}

export function openWalksOf(store: Store, facilityId: string): LiveWalk[] {
  const walks = liveWalksOf(store, facilityId).filter(isUnfinished);
  return store.derive(`open walks ${facilityId}`, walks, () => walks);
}

export function openWalkIdsOf(store: Store, facilityId: string): string[] {
  const ids = openWalksOf(store, facilityId).map(({ walk }) => walk.id);
  return store.derive(`open walk ids ${facilityId}`, ids, () => ids);
}
