// Where the walker is in a walk. It is kept on the device, so a walk resumes where it was left.
import { FROM_THE_START, type ChecklistRow, type Heading, type Walk } from "@walkthrough/core";
import { useDraft } from "@/data";

export interface Place {
  view: "checklist" | "doors";
  itemId: string | null;
  heading: Heading;
}

export function usePlace(walk: Walk) {
  const view = walk.items.length > 0 ? "checklist" : "doors";
  return useDraft<Place>(`${walk.id}:place`, { view, itemId: null, heading: FROM_THE_START });
}

/** A walk carried on from another phone has no place yet, and opens at what is unanswered. */
export const currentRow = (rows: readonly ChecklistRow[], { itemId }: Place) =>
  rows.find(({ id }) => id === itemId) ?? rows.find(({ result }) => !result) ?? rows[0];
