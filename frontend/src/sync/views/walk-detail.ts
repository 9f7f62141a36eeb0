// One walk in full: the server's account of it where that is whole, and otherwise the phone's.
import { isUnfinished, standingAnswers, standingChecks, type WalkDetail } from "@walkthrough/core";
import { isOutstanding, isRejected, isUnsent } from "../store/queue";
import type { Store } from "../store/store";
import { findingsOf } from "./findings";
import { summaryOf } from "./finished-walks";
import { notesOf } from "./notes";
import { merged } from "./overlay";
import { pendingUploadsOf, photosOfWalk, viewOfRemote, type PhotoView } from "./photos";
import { tasksOf } from "./tasks";
import { eventOf } from "./trail";
import { actionsOf, unitsById } from "./units";
import { liveWalk, type LiveWalk } from "./walks";

export interface WalkDetailView {
  detail: WalkDetail | null;
  photos: PhotoView[];
  unsentRecords: number;
  pendingUploads: number;
  /** Someone has asked to email the report, and the server has yet to say so. */
  emailWaiting: boolean;
}

function fromCommands(store: Store, live: LiveWalk, { findings, report }: Known): WalkDetail {
  const { walk } = live;
  const { id, facilityId } = walk;
  const units = unitsById(store, facilityId);
  const unitChecks = standingChecks(walk);
  const own = new Set(walk.unitIds);
  const mentioned = [...unitChecks, ...walk.notes, ...live.photos].flatMap(
    (one) => one.unitId ?? [],
  );
  const sightings = new Set([...unitChecks, ...walk.extraDoors].map((one) => one.id));
  const entries = store.queue.withKey(id).filter((entry) => !isRejected(entry));
  return {
    ...summaryOf(live, store.user),
    report,
    items: [...walk.items],
    answers: standingAnswers(walk),
    doors: [...new Set([...own, ...mentioned])].map((unitId) => {
      const { number = "?", building = null } = units.get(unitId) ?? {};
      return { id: unitId, number, building, inWalk: own.has(unitId) };
    }),
    unitChecks,
    extraDoors: [...walk.extraDoors],
    findings: findings.filter(({ checkIds, resolution }) =>
      [...checkIds, resolution?.checkId ?? ""].some((checkId) => sightings.has(checkId)),
    ),
    uncheckedReason: walk.finish?.uncheckedReason || null,
    cameraDenied: walk.finish?.cameraDenied ?? false,
    notes: [...walk.notes],
    photos: [],
    tasks: [],
    actions: [],
    audit: entries.map((entry) => eventOf(entry, "walk", store.user)),
  };
}

/** All that the phone knows of a walk without asking. */
export function knownOfWalk(store: Store, facilityId: string, walkId: string) {
  const known = {
    walkId,
    live: liveWalk(store, walkId),
    entries: store.queue.withKey(walkId),
    taken: photosOfWalk(store, facilityId, walkId),
    notes: notesOf(store, facilityId),
    tasks: tasksOf(store, facilityId),
    actions: actionsOf(store, facilityId),
    findings: findingsOf(store, facilityId),
    report: store.site(facilityId)?.records.walk.byId.get(walkId)?.report ?? null,
  };
  return store.derive(`known ${walkId}`, Object.values(known), () => known);
}

type Known = ReturnType<typeof knownOfWalk>;

export function walkDetailOf(store: Store, known: Known, fetched?: WalkDetail): WalkDetailView {
  const { walkId, live, entries, taken, notes, tasks, actions } = known;
  const base =
    live && (!fetched || isUnfinished(fetched)) ? fromCommands(store, live, known) : fetched;
  const remote = base?.photos.filter(({ state }) => state !== "removed") ?? [];
  const photos = merged(remote.map(viewOfRemote), taken);
  const outstanding = entries.filter(isOutstanding);
  const logged = new Set(base?.audit.map(({ id }) => id));
  const unlogged = outstanding.filter(({ command }) => !logged.has(command.id));
  const ofWalk = <Item extends { walkId: string | null }>(items: Item[]) =>
    items.filter((item) => item.walkId === walkId);
  // The feed's copy of a note that the trail knows of may be from before an edit.
  const newNotes = ofWalk(notes).filter(({ id }) => !logged.has(id));

  const detail = base && {
    ...base,
    state: live?.state ?? base.state,
    photos,
    notes: merged(base.notes, newNotes.reverse()),
    tasks: merged(base.tasks, ofWalk(tasks)),
    actions: merged(base.actions, ofWalk(actions).reverse()).filter((a) => a.type !== "contact"),
    audit: [...base.audit, ...unlogged.map((entry) => eventOf(entry, "walk", store.user))],
  };
  return {
    detail: detail ?? null,
    photos,
    unsentRecords: entries.filter(isUnsent).length,
    pendingUploads: pendingUploadsOf(store, walkId),
    emailWaiting: outstanding.some(({ command }) => command.type === "report.email"),
  };
}
