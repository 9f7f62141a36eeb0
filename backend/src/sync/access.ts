// Who may write where, answered in terms of the field that named the place.
import { denial, type Action, type FieldError, type User } from "@walkthrough/core";
import { refuse } from "../platform/errors";
import type { Site } from "../platform/facilities";
import type { SignedInUser } from "../platform/signed-in-user";

const THINGS = {
  facilityId: "Facility",
  templateId: "Template",
  walkId: "Walk",
  fromWalkId: "Walk",
  unitId: "Unit",
  unitIds: "Unit",
  photos: "Unit",
  noteId: "Note",
  photoId: "Photo",
  taskId: "Task",
  findingId: "Finding",
  fromFindingId: "Finding",
};
export type IdField = keyof typeof THINGS;

/** The one answer for what doesn't exist and for what belongs to another facility. */
export const notFound = (field: IdField) =>
  refuse("not_found", { field, message: `${THINGS[field]} not found` });

export const invalid = (field: FieldError["field"], message: string) =>
  refuse("invalid", { field, message });

/** What someone saw at a facility is still wanted for a week after they leave it. */
export const asObserver = (user: SignedInUser): User => ({
  ...user,
  facilityIds: [...user.facilityIds, ...user.formerFacilityIds],
});

export function admit(user: User, site: Site | undefined, action: Action, field: IdField): Site {
  const denied = site && denial(user, site, action);
  if (!site || denied?.code === "not_found") throw notFound(field);
  if (denied) throw refuse(denied.code, { field, message: denied.reason });
  return site;
}
