// What a walk refuses. The phone asks before it saves a tap, and the server asks again.
import type { CommandData } from "../commands";
import { plural } from "../format";
import type { FieldError } from "../problems";
import { checklistOf, isChecked, type ChecklistRow } from "./progress";
import { noteIn, type Walk, type WalkCommand } from "./walk";

export const WALK_IS_COMPLETED =
  "This walk is completed and can't be changed. Add a correction instead";

type Evidence = Pick<CommandData<"walk.finish">, "photos" | "cameraDenied">;

export const ITEM_NEEDS = {
  answer: "Answer this item",
  note_or_photo: "Add a note or photo",
  photo: "Add a photo",
  note: "Add a note, since the camera is off",
} as const;
export type ItemNeed = keyof typeof ITEM_NEEDS;

/** What each item still lacks before the walk can finish, in checklist order. */
export function itemNeeds(walk: Walk, { photos, cameraDenied }: Evidence): Map<string, ItemNeed> {
  const noted = new Set(walk.notes.map((note) => note.itemId));
  const pictured = new Set(photos.map((photo) => photo.itemId));

  const needOf = ({ id, result, requiresPhotoOnFail }: ChecklistRow): ItemNeed | null => {
    if (!result) return "answer";
    if (result !== "fail" || pictured.has(id)) return null;
    if (requiresPhotoOnFail && !cameraDenied) return "photo";
    if (noted.has(id)) return null;
    return cameraDenied ? "note" : "note_or_photo";
  };

  const needs = new Map<string, ItemNeed>();
  for (const row of checklistOf(walk)) {
    const need = needOf(row);
    if (need) needs.set(row.id, need);
  }
  return needs;
}

const refuse = (field: string, message: string): FieldError[] => [{ field, message }];

const unknownItem = (walk: Walk, itemId: string | null | undefined, field = "itemId") =>
  itemId && !walk.questions.has(itemId)
    ? refuse(field, "This walk's checklist has no such item")
    : [];

function finishRefusal(walk: Walk, finish: CommandData<"walk.finish">): FieldError[] {
  const errors = [...itemNeeds(walk, finish)].map(([id, need]) => ({
    field: `items.${id}`,
    message: `${ITEM_NEEDS[need]}: ${walk.questions.get(id)?.text}`,
  }));
  finish.photos.forEach(({ itemId }, index) =>
    errors.push(...unknownItem(walk, itemId, `photos.${index}.itemId`)),
  );
  if (new Set(finish.photos.map(({ id }) => id)).size < finish.photos.length) {
    errors.push(...refuse("photos", "A photo is listed twice"));
  }
  const unchecked = walk.unitIds.filter((unitId) => !isChecked(walk, unitId)).length;
  if (unchecked && !finish.uncheckedReason) {
    errors.push(
      ...refuse("uncheckedReason", `Say why ${plural(unchecked, "door")} went unchecked`),
    );
  }
  if (!errors.length && walk.state === "draft") {
    return refuse("walkId", "Nothing has been checked yet. Check something, or discard the walk");
  }
  return errors;
}

/** Why `walk` can't take this command. Empty if it can. */
export function walkRefusal(walk: Walk, { type, data }: WalkCommand): FieldError[] {
  if (walk.state === "discarded") return refuse("walkId", "This walk was discarded");
  if (type === "note.add") return unknownItem(walk, data.itemId);
  if (walk.state === "completed") return refuse("walkId", WALK_IS_COMPLETED);
  switch (type) {
    case "walk.answer":
      return unknownItem(walk, data.itemId);
    case "walk.undoCheck":
      return walk.checks.get(data.unitId)?.some(({ id }) => id === data.checkId)
        ? []
        : refuse("checkId", "This walk has no such check to undo");
    case "note.edit":
    case "note.remove":
      return noteIn(walk, data.noteId) ? [] : refuse("noteId", "This walk has no such note");
    case "walk.finish":
      return finishRefusal(walk, data);
    default:
      return [];
  }
}
