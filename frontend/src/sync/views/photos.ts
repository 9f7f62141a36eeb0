// A facility's photos: the server's, and those taken here, with how far each has got.
import type { Photo } from "@walkthrough/core";
import { isOutstanding } from "../store/queue";
import type { LocalPhoto, Store } from "../store/store";
import { merged, newestFirst } from "./overlay";

export interface PhotoView extends Photo {
  /** Its file on this phone, if it is here. */
  fileName: string | null;
  uploadState: "pending" | "uploading" | "done" | "failed";
  failure: string | null;
}

export const awaitsUpload = ({ state }: Photo): boolean => state === "awaited";

export const viewOfRemote = (photo: Photo): PhotoView => ({
  ...photo,
  fileName: null,
  uploadState: awaitsUpload(photo) ? "pending" : "done",
  failure: null,
});

export function viewOfLocal(store: Store, { attempts: _, ...photo }: LocalPhoto): PhotoView {
  const waiting = photo.id === store.uploadingId ? "uploading" : "pending";
  return {
    ...photo,
    fileName: photo.state === "lost" ? null : photo.fileName,
    uploadState: photo.failure ? "failed" : awaitsUpload(photo) ? waiting : "done",
  };
}

/** Newest first, without those that were removed. */
export function photosOf(store: Store, facilityId: string): PhotoView[] {
  const downloaded = store.site(facilityId)?.records.photo.byId;
  const entries = store.queue.about("photo");
  const inputs = [downloaded, entries, store.photos.byId, store.uploadingId];
  return store.derive(`photos ${facilityId}`, inputs, () => {
    const remote = [...(downloaded?.values() ?? [])];
    const removed = new Set(remote.filter(({ state }) => state === "removed").map(({ id }) => id));
    for (const { command } of entries.filter(isOutstanding)) {
      if (command.type === "photo.remove") removed.add(command.data.photoId);
    }
    // An upload can have got through before the file went missing.
    const isRecovered = ({ id, state }: Photo) =>
      state === "lost" && downloaded?.get(id)?.remoteKey;
    const local = store.photos
      .all()
      .filter((one) => one.facilityId === facilityId && !isRecovered(one));
    const photos = merged(
      remote.map(viewOfRemote),
      local.map((photo) => viewOfLocal(store, photo)),
    );
    return newestFirst(photos, ({ takenAt }) => takenAt).filter(({ id }) => !removed.has(id));
  });
}

/** In the order that they were taken. */
export function photosOfWalk(store: Store, facilityId: string, walkId: string): PhotoView[] {
  const photos = photosOf(store, facilityId);
  return store.derive(`photos of walk ${walkId}`, [photos], () =>
    photos.filter((photo) => photo.walkId === walkId).reverse(),
  );
}

export function failedPhotosOf(store: Store): PhotoView[] {
  return store.derive("failed photos", [store.photos.byId], () =>
    store.photos.all().flatMap((photo) => (photo.failure ? viewOfLocal(store, photo) : [])),
  );
}

export const pendingUploadsOf = (store: Store, walkId?: string): number =>
  store.photos.all().filter((photo) => awaitsUpload(photo) && (!walkId || photo.walkId === walkId))
    .length;
