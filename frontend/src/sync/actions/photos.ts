// Taking a photo in, taking one out, and trying a failed one again.
import {
  formatCount,
  isUnfinished,
  LIMITS,
  WALK_IS_COMPLETED,
  type Checked,
  type Photo,
} from "@walkthrough/core";
import type { Write } from "../../db/database";
import { outcomeOf, refusal } from "../outcome";
import type { LocalPhoto, Store } from "../store/store";
import { photosOf, photosOfWalk, viewOfLocal, type PhotoView } from "../views/photos";
import { foldedWalk } from "../views/walks";
import { authorize } from "./local-rules";
import { newCommand } from "./submit";

export type PhotoSubject = Partial<Pick<Photo, "walkId" | "itemId" | "unitId" | "noteId">>;

/** For files that no row names any longer. One that stays behind wastes space, and no more. */
export async function deleteFiles(store: Store, photos: readonly { fileName: string }[]) {
  await Promise.allSettled(photos.map(({ fileName }) => store.device.files.remove(fileName)));
}

export function editPhoto(store: Store, id: string, changes: Partial<LocalPhoto>): Write {
  const photo = store.photos.byId.get(id);
  return store.photos.edit(photo ? [[id, { ...photo, ...changes }]] : []);
}

function report(store: Store, type: "photo.remove" | "photo.lose", photo: Photo): Write {
  const { id: photoId, facilityId, walkId, unitId } = photo;
  const command = newCommand(store, type, { facilityId, photoId, walkId, unitId });
  return store.queue.append(command, facilityId);
}

/** Tells the server not to wait for it. */
export const losePhoto = (store: Store, photo: Photo): Write[] => [
  report(store, "photo.lose", photo),
  editPhoto(store, photo.id, { state: "lost", failure: null }),
];

function vetPhoto(store: Store, { facilityId, walkId }: Photo): void {
  authorize(store, facilityId, walkId ? "reviewWalks" : "view");
  if (!walkId) return;
  if (foldedWalk(store, walkId)?.state === "discarded") {
    throw refusal("This walk was discarded", "walkId");
  }
  if (photosOfWalk(store, facilityId, walkId).length >= LIMITS.walkPhotos) {
    throw refusal(`A walk can have at most ${formatCount(LIMITS.walkPhotos)} photos`, "photos");
  }
}

/** The file is safe before its row is written, so a row never names a file that was not saved. */
export function addPhoto(
  store: Store,
  sourceUri: string,
  { walkId = null, itemId = null, unitId = null, noteId = null }: PhotoSubject,
): Promise<Checked<PhotoView>> {
  return outcomeOf(async () => {
    const { newId, clock, files } = store.device;
    const id = newId();
    const photo: LocalPhoto = {
      ...{ id, walkId, itemId, unitId, noteId },
      facilityId: foldedWalk(store, walkId ?? "")?.facilityId ?? store.facilityId ?? "",
      state: "awaited",
      remoteKey: null,
      takenAt: clock.now().toISOString(),
      attempts: 0,
      failure: null,
      fileName: await files.save(id, sourceUri),
    };
    try {
      await store.commit(() => {
        vetPhoto(store, photo);
        return [store.photos.edit([[id, photo]])];
      });
    } catch (error) {
      await deleteFiles(store, [photo]);
      throw error;
    }
    return viewOfLocal(store, photo);
  });
}

export function removePhoto(store: Store, id: string): Promise<Checked<null>> {
  return outcomeOf(async () => {
    const local = store.photos.byId.get(id);
    await store.commit(() => {
      const facilityId = local?.facilityId ?? store.facilityId ?? "";
      const photo = photosOf(store, facilityId).find((each) => each.id === id);
      if (!photo) return [];
      const walk = foldedWalk(store, photo.walkId ?? "");
      if (!photo.walkId || (walk && isUnfinished(walk))) {
        return [report(store, "photo.remove", photo), store.photos.remove([id])];
      }
      // The way out for a photo that the server will never take.
      if (photo.failure) return losePhoto(store, photo);
      throw refusal(WALK_IS_COMPLETED);
    });
    await deleteFiles(store, local ? [local] : []);
    return null;
  });
}

/** With no `id`, all that have failed. */
export function retryPhotos(store: Store, id?: string): Promise<Checked<null>> {
  return outcomeOf(async () => {
    await store.commit(() =>
      store.photos
        .all()
        .filter((photo) => photo.failure && photo.id === (id ?? photo.id))
        .map((photo) => editPhoto(store, photo.id, { attempts: 0, failure: null })),
    );
    return null;
  });
}
