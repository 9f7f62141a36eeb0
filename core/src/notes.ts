// Notes and photos, which belong to a walk, one of its items, a unit, or a mix of those.
import { z } from "zod";
import type { Command, CommandOf } from "./commands";
import type { Actor } from "./facilities";

export const NOTE_SOURCES = ["typed", "dictated"] as const;

const subject = {
  id: z.string(),
  facilityId: z.string(),
  walkId: z.string().nullable(),
  itemId: z.string().nullable(),
  unitId: z.string().nullable(),
};

export const noteSchema = z.object({
  ...subject,
  text: z.string(),
  source: z.enum(NOTE_SOURCES),
  /** Added after its walk was finished. */
  correction: z.boolean(),
  /** Taken back before Finish. Only the change feed gives these, so that phones drop their copy. */
  removed: z.boolean(),
  authorId: z.string(),
  authorName: z.string(),
  createdAt: z.string(),
});
export type Note = z.infer<typeof noteSchema>;

export const photoSchema = z.object({
  ...subject,
  noteId: z.string().nullable(),
  /** `awaited`: named by Finish, not yet uploaded. `lost`: its file was gone from the phone. */
  state: z.enum(["awaited", "stored", "lost", "removed"]),
  remoteKey: z.string().nullable(),
  takenAt: z.string(),
});
export type Photo = z.infer<typeof photoSchema>;

export function noteFrom(
  { id, at, data }: CommandOf<"note.add">,
  actor: Actor,
  correction = false,
): Note {
  return {
    id,
    facilityId: data.facilityId,
    walkId: data.walkId ?? null,
    itemId: data.itemId ?? null,
    unitId: data.unitId ?? null,
    text: data.text,
    source: data.source,
    correction,
    removed: false,
    authorId: actor.id,
    authorName: actor.displayName,
    createdAt: at,
  };
}

export type NoteChange = CommandOf<"note.edit" | "note.remove">;

export const isNoteChange = (command: Command): command is NoteChange =>
  command.type === "note.edit" || command.type === "note.remove";

export const changedNote = (note: Note, { type, data }: NoteChange): Note =>
  type === "note.edit"
    ? { ...note, text: data.text, source: data.source }
    : { ...note, removed: true };
