// Stores an uploaded photo: first its bytes, durably, and only then its row.
import { formatCount, isFinished, LIMITS } from "@walkthrough/core";
import { eventWrites } from "../audit/events";
import { bulkInsert, writeTogether } from "../platform/bulk";
import { lock } from "../platform/locks";
import type { Platform } from "../platform/platform";
import type { SignedInUser } from "../platform/signed-in-user";
import { invalid } from "../sync/access";
import { milestone, type WalkReports } from "../walks/milestones";
import { walks, type WalkRow } from "../walks/tables";
import type { PhotoForm } from "./form";
import { contentTypeOf, keyForImage } from "./image";
import { placeUpload, type Place } from "./place";
import { finishedState, isSamePlace, photoIdTaken } from "./rows";
import { surroundingsOf, type Surroundings } from "./surroundings";
import { photos, type PhotoRow } from "./tables";

function requireRoom(
  { known, others }: Surroundings,
  { site, walkId, unitId }: Place,
  key: string,
) {
  const fits = !known || isSamePlace(known, { facilityId: site.id, walkId, unitId });
  if (!fits || (known?.remoteKey ?? key) !== key) throw photoIdTaken("uuid");
  if (!known && others >= LIMITS.walkPhotos) {
    throw invalid("file", `A walk can have at most ${formatCount(LIMITS.walkPhotos)} photos`);
  }
}

const isHeld = ({ known, walk }: Surroundings, place: Place) =>
  place.isCorrection || (known?.held ?? (walk !== null && !isFinished(walk)));

export async function storePhoto(
  platform: Platform,
  reports: WalkReports,
  user: SignedInUser,
  form: PhotoForm,
): Promise<string> {
  const { db, files, clock } = platform;
  const id = form.uuid;
  const before = await surroundingsOf(db, id, form.walkId ?? null);
  const place = await placeUpload(platform, user, form, before.walk);
  const { site, walkId, unitId } = place;
  const remoteKey = await keyForImage(id, form.file);
  // Asked before the lock too, so that an upload that is refused leaves no file behind.
  requireRoom(before, place, remoteKey);
  await files.put(remoteKey, form.file, contentTypeOf(remoteKey));

  await db.transaction(async (tx) => {
    await lock(tx, { record: [walkId ?? unitId ?? id], photo: [id] });
    const found = await surroundingsOf(tx, id, walkId);
    requireRoom(found, place, remoteKey);
    const { walk, known, othersAwaited } = found;
    if (known?.remoteKey) return;

    const now = clock.now();
    const photo: PhotoRow = {
      id,
      facilityId: site.id,
      walkId,
      unitId: known?.unitId ?? unitId,
      itemId: known?.itemId ?? form.itemId ?? null,
      noteId: form.noteId ?? null,
      state: known?.state === "removed" ? "removed" : "stored",
      remoteKey,
      takenAt: form.takenAt ?? known?.takenAt ?? now.toISOString(),
      takenBy: user.id,
      held: isHeld(found, place),
    };
    const amends = walk && isFinished(walk) && photo.held && photo.state === "stored";
    const amended: WalkRow[] = amends ? [{ ...walk, state: finishedState(othersAwaited) }] : [];
    const subject = { facilityId: site.id, entityId: id, walkId, unitId: photo.unitId };
    const flags = user.facilityIds.includes(site.id) ? undefined : ["access_ended" as const];

    await writeTogether(tx, [
      ...bulkInsert(photos, [photo], "id"),
      ...bulkInsert(walks, amended, "id"),
      ...eventWrites(now, [
        { ...subject, entityType: "photo", action: "photo.upload", actor: user, flags },
      ]),
    ]);
    const kind = known?.state === "awaited" ? "photo_settled" : "corrected";
    if (amended[0]) await reports.onMilestones(tx, [milestone(kind, amended[0], site)]);
  });
  return remoteKey;
}
