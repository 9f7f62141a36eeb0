// Where an upload belongs, if its sender may put it there.
import { allQuestions } from "@walkthrough/core";
import { eq } from "drizzle-orm";
import { requireSubject } from "../notes/handlers";
import { notes } from "../notes/tables";
import type { Platform } from "../platform/platform";
import type { SignedInUser } from "../platform/signed-in-user";
import { admit, asObserver, invalid, notFound } from "../sync/access";
import { cachedVersion } from "../templates/versions";
import { homesOf } from "../units/homes";
import type { WalkRow } from "../walks/tables";
import { requireWalker } from "../walks/working-set";
import type { PhotoForm } from "./form";

/** Nothing that this checks can change afterwards, so it needs no lock. */
export async function placeUpload(
  platform: Platform,
  user: SignedInUser,
  form: PhotoForm,
  walk: WalkRow | null,
) {
  const { db, facilities } = platform;
  const { walkId = null, unitId = null, itemId, noteId } = form;
  requireSubject(form);

  const home = unitId ? (await homesOf(platform, db, [unitId])).get(unitId) : undefined;
  const site = walkId
    ? admit(asObserver(user), facilities.get(walk?.facilityId ?? ""), "reviewWalks", "walkId")
    : admit(asObserver(user), facilities.get(home ?? ""), "view", "unitId");
  if (unitId && home !== site.id) throw notFound("unitId");

  const [note] = noteId ? await db.select().from(notes).where(eq(notes.id, noteId)) : [];
  if (noteId && (note?.facilityId !== site.id || note.walkId !== walkId)) throw notFound("noteId");
  const isCorrection = note?.correction ?? false;

  if (walk) requireWalker(user, walk, site, { correcting: isCorrection });
  if (walk && itemId) {
    const { items } = (await cachedVersion(platform, db, walk))!;
    if (!allQuestions(items).some(({ id }) => id === itemId)) {
      throw invalid("itemId", "This walk's checklist has no such item");
    }
  }
  return { site, walkId, unitId, isCorrection };
}

export type Place = Awaited<ReturnType<typeof placeUpload>>;
