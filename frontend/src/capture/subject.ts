// What a note or a photo is about: a walk, one of its items, a unit, or a mix of those.

export interface Subject {
  walkId?: string | null;
  itemId?: string | null;
  unitId?: string | null;
}

export const subjectKey = ({ walkId, itemId, unitId }: Subject): string =>
  [walkId, itemId, unitId].join("/");
