// Gives storage back. Nothing goes that the server has not confirmed.
import { can } from "@walkthrough/core";
import { forgetWalk } from "../actions/forget-walk";
import { deleteFiles } from "../actions/photos";
import { DAY_MS, isOlderThan } from "../device";
import type { LocalPhoto, Store } from "../store/store";
import { awaitsUpload, pendingUploadsOf } from "../views/photos";
import { foldedWalk } from "../views/walks";

const PHOTO_LIFE_MS = 7 * DAY_MS;

const isSettled = (store: Store, key: string) =>
  store.queue.withKey(key).every(({ status }) => status === "settled");

export const isConfirmed = (store: Store, walkId: string) =>
  isSettled(store, walkId) && pendingUploadsOf(store, walkId) === 0;

export const mayRead = (store: Store, facilityId: string, action: "view" | "reviewWalks") =>
  store.facilities.some((one) => one.id === facilityId && can(store.user, one, action));

const isDiscarded = (store: Store, walkId: string) =>
  foldedWalk(store, walkId)?.state === "discarded" && isSettled(store, walkId);

function isSpent(store: Store, photo: LocalPhoto, isShortOfSpace: boolean): boolean {
  if (isDiscarded(store, photo.walkId ?? "")) return true;
  if (awaitsUpload(photo)) return false;
  if (!mayRead(store, photo.facilityId, "view")) return true;
  // Until the feed has it, this row is all that tells Finish about the photo.
  const isListed = store.site(photo.facilityId)?.records.photo.byId.has(photo.id) ?? false;
  const isOld = isOlderThan(store.device.clock, photo.takenAt, PHOTO_LIFE_MS);
  if (foldedWalk(store, photo.walkId ?? "")) return isListed && (isOld || isShortOfSpace);
  return isOld || (isListed && isShortOfSpace);
}

export async function prune(store: Store, isShortOfSpace: boolean): Promise<void> {
  const { queue, walkTemplates, photos } = store;
  let spent: LocalPhoto[] = [];
  await store.commit(() => {
    spent = photos.all().filter((photo) => isSpent(store, photo, isShortOfSpace));
    const walks = [...walkTemplates.byId].filter(
      ([id, { facilityId }]) =>
        isDiscarded(store, id) ||
        (isConfirmed(store, id) && !mayRead(store, facilityId, "reviewWalks")),
    );
    // A key goes whole, so that a rejected command can always tell what has come after it.
    const keys = queue
      .keys()
      .filter((key) => !walkTemplates.byId.has(key) && isSettled(store, key));
    return [
      photos.remove(spent.map(({ id }) => id)),
      queue.remove(keys.flatMap((key) => queue.withKey(key))),
      ...walks.flatMap(([id]) => forgetWalk(store, id)),
    ];
  });
  await deleteFiles(store, spent);
}
