// Files each note and photo under the one item, door or correction that it belongs to.
import type { Note, Photo } from "@walkthrough/core";
import { dotted, groupBy } from "../lists";
import type { Source } from "./source";
import type { Entry, Figure, Picture } from "./types";

/** By photo id: the picture, or why a stored photo could not be used. */
export type Pictures = ReadonlyMap<string, Picture | string>;

const ABSENCES: Partial<Record<Photo["state"], string>> = {
  awaited: "had not arrived from the phone",
  lost: "was lost on the phone",
};

type Subject = Pick<Note, "itemId" | "unitId">;

/** One key for everything about the same thing. An item outranks the door that it names. */
export const topicOf = ({ itemId, unitId }: Partial<Subject>) =>
  itemId ? `item:${itemId}` : unitId ? `door:${unitId}` : "walk";

export interface Evidence {
  /** A topic's notes and photos. Each topic is handed out once, so nothing is printed twice. */
  take(topic: string): Pick<Entry, "notes" | "figures">;
  /** What a note or photo is about, in words. */
  nameOf(subject: Subject): string | undefined;
  /** One phrase for each photo that the report lacks. */
  absent: { number: number; about: string; why: string }[];
}

export function evidenceOf({ walk, rows, doorNumber, when }: Source, pictures: Pictures): Evidence {
  const itemTexts = new Map(rows.map(({ id, text }) => [id, text]));
  const notesById = new Map(walk.notes.map((note) => [note.id, note]));
  const nameOf = ({ itemId, unitId }: Subject) =>
    itemId ? itemTexts.get(itemId) : unitId ? `Door ${doorNumber(unitId)}` : undefined;
  const noteTopic = (note: Note) => (note.correction ? note.id : topicOf(note));

  const photos = walk.photos
    .filter(({ state, itemId }) => state !== "removed" && (!itemId || itemTexts.has(itemId)))
    .sort((a, b) => a.takenAt.localeCompare(b.takenAt))
    .map((photo, index) => {
      const note = notesById.get(photo.noteId ?? "");
      const followsNote = note && (note.correction || topicOf(photo) === "walk");
      return {
        number: index + 1,
        topic: followsNote ? noteTopic(note) : topicOf(photo),
        about: nameOf(followsNote ? note : photo) ?? "General",
        time: photo.state === "stored" && when(photo.takenAt),
        content: pictures.get(photo.id) ?? ABSENCES[photo.state] ?? "is missing",
      };
    });

  const notesByTopic = groupBy(walk.notes, noteTopic);
  const photosByTopic = groupBy(photos, ({ topic }) => topic);

  return {
    nameOf,
    absent: photos.flatMap(({ number, about, content }) =>
      typeof content === "string" ? [{ number, about, why: content }] : [],
    ),
    take(topic) {
      const notes = (notesByTopic.get(topic) ?? []).map((note) => ({
        text: note.text,
        byline: dotted(
          note.authorName,
          when(note.createdAt),
          note.source === "dictated" && "dictated",
        ),
      }));
      const figures = (photosByTopic.get(topic) ?? []).map(
        ({ number, about, time, content }): Figure => ({
          caption: dotted(`Photo ${number}`, time, about),
          content: typeof content === "string" ? `This photo ${content}` : content,
        }),
      );
      notesByTopic.delete(topic);
      photosByTopic.delete(topic);
      return { notes, figures };
    },
  };
}
