// Stores an uploaded photo: first its bytes, durably, and only then its row.
import { formatCount, LIMITS } from "@walkthrough/core";
import { eq, or } from "drizzle-orm";
import { eventWrites } from "../audit/events";
import { bulkInsert, writeTogether } from "../platform/bulk";
import type { Db } from "../platform/database";
import { lock } from "../platform/locks";
import type { Platform } from "../platform/platform";
import type { SignedInUser } from "../platform/signed-in-user";
import { invalid } from "../sync/access";
import { milestone, type WalkReports } from "../walks/milestones";
import { findWalk, isFinished } from "../walks/rows";
import { walks, type WalkRow } from "../walks/tables";
import type { PhotoForm } from "./form";
import { contentTypeOf, keyForImage } from "./image";
import { placeUpload, type Place } from "./place";
import { finishedState, isSamePlace, photoIdTaken, photoRowColumns } from "./rows";
import { photos, type PhotoRow } from "./tables";

/** What is known of this photo, and the rest of its walk's. */
async function neighbours(db: Db, id: string, { site, walkId, unitId }: Place, key: string) {
  const rows = await db
    .select(photoRowColumns)
    .from(photos)
    .where(or(eq(photos.id, id), walkId ? eq(photos.walkId, walkId) : undefined));
  const known = rows.find((row) => row.id === id);
  const others = rows.filter((row) => row !== known && row.state !== "removed");

  const fits = !known || isSamePlace(known, { facilityId: site.id, walkId, unitId });
  if (!fits || (known?.remoteKey ?? key) !== key) throw photoIdTaken("uuid");
  if (!known && others.length >= LIMITS.walkPhotos) {
    throw invalid("file", `A walk can have at most ${formatCount(LIMITS.walkPhotos)} photos`);
  }
  return { known, awaited: others.filter(({ state }) => state === "awaited").length };
}

const isHeld = (known: PhotoRow | undefined, walk: WalkRow | undefined, place: Place) =>
  place.isCorrection || (known?.held ?? (walk !== undefined && !isFinished(walk)));

export async function storePhoto(
  platform: Platform,
  reports: WalkReports,
  user: SignedInUser,
  form: PhotoForm,
): Promise<string> {
  const { db, files, clock } = platform;
  const place = await placeUpload(platform, user, form);
  const { site, walkId, unitId } = place;
  const id = form.uuid;
  const remoteKey = await keyForImage(id, form.file);
  // Asked before the lock too, so that an upload that is refused leaves no file behind.
  await neighbours(db, id, place, remoteKey);
  await files.put(remoteKey, form.file, contentTypeOf(remoteKey));

  await db.transaction(async (tx) => {
    await lock(tx, "record", [walkId ?? unitId ?? id]);
    await lock(tx, "photo", [id]);
    const { known, awaited } = await neighbours(tx, id, place, remoteKey);
    if (known?.remoteKey) return;

    const now = clock.now();
    const walk = walkId ? await findWalk(tx, walkId) : undefined;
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
      held: isHeld(known, walk, place),
    };
    const amends = walk && isFinished(walk) && photo.held && photo.state === "stored";
    const amended: WalkRow[] = amends ? [{ ...walk, state: finishedState(awaited) }] : [];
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
