// Removing a photo, and reporting one lost. Either can come before the upload, or in place of it.
import { can, isFinished, isUnfinished, type CommandOf } from "@walkthrough/core";
import type { Subject } from "../audit/events";
import { requireSubject } from "../notes/handlers";
import { refuse } from "../platform/errors";
import { invalid, notFound } from "../sync/access";
import type { Batch } from "../sync/batch";
import type { Handlers } from "../sync/handler";
import { requireUnit } from "../units/homes";
import { milestone } from "../walks/milestones";
import { batchWalks, changeRow, requireWalker, walkFor } from "../walks/working-set";
import { isSamePlace } from "./rows";
import type { PhotoRow } from "./tables";
import { batchPhotos, putPhoto, stateByPhotos } from "./working-set";

type Types = "photo.remove" | "photo.lose";

function photoFor(batch: Batch, command: CommandOf<Types>) {
  const { user } = batch;
  const { facilityId, photoId: id, walkId = null, unitId = null } = command.data;
  const site = batch.authorize(command, facilityId);
  requireSubject(command.data);
  requireUnit(batch, facilityId, unitId);
  const walk = walkId ? walkFor(batch, command).row : undefined;
  if (walk) requireWalker(user, walk, site, { correcting: true });

  const place = { facilityId, walkId, unitId };
  const photo: PhotoRow = batch.get(batchPhotos).byId.get(id) ?? {
    ...place,
    id,
    itemId: null,
    noteId: null,
    state: "awaited",
    remoteKey: null,
    takenAt: command.at,
    takenBy: user.id,
    held: walk !== undefined && isUnfinished(walk),
  };
  if (!isSamePlace(photo, place)) throw notFound("photoId");
  if (photo.takenBy !== user.id && !can(user, site, "manageFacility")) {
    const message = "Only whoever took a photo, or a manager, can remove it";
    throw refuse("forbidden", { field: "photoId", message });
  }
  return { photo, walk, site };
}

function settle(command: CommandOf<Types>, batch: Batch): Subject {
  const { photo, walk, site } = photoFor(batch, command);
  const removing = command.type === "photo.remove";
  const isOnRecord = walk !== undefined && isFinished(walk) && photo.held;
  if (removing && isOnRecord && photo.state === "stored") {
    throw invalid(
      "photoId",
      "This walk is completed, so its photos stay. Add a correction instead",
    );
  }

  // A photo whose upload got through is not lost, whatever became of the phone's copy.
  const isAwaited = photo.state === "awaited";
  if (removing || isAwaited) putPhoto(batch, { ...photo, state: removing ? "removed" : "lost" });
  if (isOnRecord && isAwaited) {
    changeRow(batch, walk, { state: stateByPhotos(batch, walk.id) });
    batch.get(batchWalks).milestones.push(milestone("photo_settled", walk, site));
  }
  const { id, facilityId, walkId, unitId } = photo;
  return { facilityId, entityType: "photo", entityId: id, walkId, unitId };
}

export const photoHandlers: Handlers<Types> = {
  "photo.remove": {
    path: "/photo-removals",
    summary: "Remove a photo",
    observation: true,
    apply: settle,
  },
  "photo.lose": {
    path: "/photo-losses",
    summary: "Report that a photo's file is gone from the phone",
    observation: true,
    apply: settle,
  },
};
