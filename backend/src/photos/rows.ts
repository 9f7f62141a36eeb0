// Reading photos' rows, and what they mean for their walk.
import { photoSchema } from "@walkthrough/core";
import { columnsFor } from "../platform/columns";
import { refuse } from "../platform/errors";
import { photos, type PhotoRow } from "./tables";

/** What a client sees of a photo. */
export const photoColumns = columnsFor(photos, photoSchema);

export const photoRowColumns = { ...photoColumns, takenBy: photos.takenBy, held: photos.held };

export const photoIdTaken = (field: string) =>
  refuse("conflict", { field, message: "This id has been used for another photo" });

/** Whether two mentions of one id can be the same photo. */
export const isSamePlace = (
  a: Pick<PhotoRow, "facilityId" | "walkId" | "unitId">,
  b: Pick<PhotoRow, "facilityId" | "walkId" | "unitId">,
) =>
  a.facilityId === b.facilityId &&
  a.walkId === b.walkId &&
  (a.walkId !== null || a.unitId === b.unitId);

export const finishedState = (awaited: number) => (awaited > 0 ? "completed" : "synced");
