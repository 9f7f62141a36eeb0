// The photos that a batch names, and all those of the walks that it finishes or settles.
import type { CommandOf } from "@walkthrough/core";
import { or, sql } from "drizzle-orm";
import { bulkInsert, isAnyOf } from "../platform/bulk";
import { lock } from "../platform/locks";
import { defineQuery } from "../platform/prepared";
import type { Batch, WorkingSet } from "../sync/batch";
import type { WalkRow } from "../walks/tables";
import { batchWalks } from "../walks/working-set";
import { finishedState, photoIdTaken, photoRowColumns } from "./rows";
import { photos, type PhotoRow } from "./tables";

interface Photos {
  byId: Map<string, PhotoRow>;
  changed: Map<string, PhotoRow>;
}

const photosNamed = defineQuery((db) =>
  db
    .select(photoRowColumns)
    .from(photos)
    .where(
      or(
        isAnyOf(photos.id, sql.placeholder("ids")),
        isAnyOf(photos.walkId, sql.placeholder("walkIds")),
      ),
    ),
);

export const batchPhotos: WorkingSet<Photos> = {
  async load(batch) {
    const commands = batch.ofType("walk.finish", "photo.remove", "photo.lose");
    const ids = commands.flatMap(({ data }) =>
      "photos" in data ? data.photos.map(({ id }) => id) : data.photoId,
    );
    // A walk that starts in this batch has no photos yet.
    const { byId: storedWalks } = batch.get(batchWalks);
    const walkIds = commands
      .map(({ data }) => data.walkId ?? "")
      .filter((id) => storedWalks.has(id));
    if (ids.length + walkIds.length === 0) return { byId: new Map(), changed: new Map() };

    await lock(batch.tx, { photo: ids });
    const rows = await photosNamed(batch.tx).execute({ ids, walkIds });
    return { byId: new Map(rows.map((row) => [row.id, row])), changed: new Map() };
  },
  writes: ({ changed }) => bulkInsert(photos, [...changed.values()], "id"),
};

export function putPhoto(batch: Batch, photo: PhotoRow) {
  const { byId, changed } = batch.get(batchPhotos);
  byId.set(photo.id, photo);
  changed.set(photo.id, photo);
}

const photosOf = (batch: Batch, walkId: string) =>
  [...batch.get(batchPhotos).byId.values()].filter((photo) => photo.walkId === walkId);

/** The state that its photos give a finished walk. */
export const stateByPhotos = (batch: Batch, walkId: string) =>
  finishedState(photosOf(batch, walkId).filter(({ state }) => state === "awaited").length);

/** Makes Finish's list the photos that the walk holds, and gives the walk's state. */
export function listPhotos(batch: Batch, walk: WalkRow, { at, data }: CommandOf<"walk.finish">) {
  const { byId } = batch.get(batchPhotos);
  const isElsewhere = (id: string) => byId.has(id) && byId.get(id)!.walkId !== walk.id;
  const taken = data.photos.findIndex(({ id }) => isElsewhere(id));
  if (taken >= 0) throw photoIdTaken(`photos.${taken}.id`);

  const listed = new Set(data.photos.map(({ id }) => id));
  for (const photo of photosOf(batch, walk.id)) {
    if (!listed.has(photo.id)) putPhoto(batch, { ...photo, held: false });
  }
  for (const { id, itemId, unitId } of data.photos) {
    const known = byId.get(id);
    putPhoto(batch, {
      id,
      facilityId: walk.facilityId,
      walkId: walk.id,
      noteId: null,
      state: "awaited",
      remoteKey: null,
      takenAt: at,
      takenBy: walk.walkerId,
      ...known,
      itemId: itemId ?? known?.itemId ?? null,
      unitId: unitId ?? known?.unitId ?? null,
      held: true,
    });
  }
  return stateByPhotos(batch, walk.id);
}
