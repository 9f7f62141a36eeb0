// Half-written notes, kept on the device at every keystroke. A walk's are kept together, so that
// it can reopen one after a kill and never finishes over one.
import { useDraft, useDrafts } from "@/data";
import { subjectKey, type Subject } from "./subject";

export interface NoteDraft {
  subject: Subject;
  /** The saved note that this rewords. */
  noteId?: string;
  title: string;
  text: string;
  dictated: boolean;
  /** Its composer was on screen and has not been closed. */
  open: boolean;
}

type Shelf = Record<string, NoteDraft>;

const EMPTY: Shelf = {};

const shelfKey = (walkId: Subject["walkId"]) => `${walkId ?? "units"}:notes`;

export function useNoteDraft(subject: Subject, noteId?: string) {
  const drafts = useDrafts();
  const key = shelfKey(subject.walkId);
  const name = noteId ?? subjectKey(subject);
  const [shelf] = useDraft(key, EMPTY);

  /** Dictation can hand over two phrases between renders, so edits start from what is stored. */
  const latest = (): NoteDraft | undefined => drafts.read<Shelf>(key)?.[name];

  function shelfWith(draft: NoteDraft | null): Shelf {
    const next = { ...drafts.read<Shelf>(key) };
    // Without its draft, an edit that was emptied would fill with the saved text again.
    if (draft?.text || draft?.noteId) next[name] = draft;
    else delete next[name];
    return next;
  }

  return {
    draft: shelf[name] as NoteDraft | undefined,
    latest,
    keep: (draft: NoteDraft | null) => drafts.write(key, shelfWith(draft)),
    /** Drops the draft in the note's own transaction, so that a kill can't leave both. */
    dropOnSave: () => ({ drafts: { [key]: shelfWith(null) } }),
  };
}

/** Reads on demand, so that typing doesn't redraw the walk. */
export function useUnsavedNotes(walkId: string): () => NoteDraft[] {
  const drafts = useDrafts();
  return () =>
    Object.values(drafts.read<Shelf>(shelfKey(walkId)) ?? EMPTY).filter(({ text }) => text.trim());
}
