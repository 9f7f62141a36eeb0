// Finished walks as rows of a list: everyone's that the phone has heard of, and its own unsent ones.
import { dayInZone, isFinished, tallyOf, type Actor, type WalkSummary } from "@walkthrough/core";
import type { WalkFilter } from "../../api/api";
import { isUnsent } from "../store/queue";
import type { Store } from "../store/store";
import { merged, newestFirst } from "./overlay";
import { pendingUploadsOf } from "./photos";
import { liveWalksOf, type LiveWalk } from "./walks";

export interface WalkRow extends WalkSummary {
  unsentRecords: number;
  pendingUploads: number;
}

export function summaryOf({ walk, template, state }: LiveWalk, walker: Actor): WalkSummary {
  const { id, facilityId, templateId, templateVersion, startedAt, deviceTz, finish } = walk;
  return {
    ...{ id, facilityId, templateId, templateVersion, startedAt, deviceTz, state },
    templateName: template.name,
    walkerId: walker.id,
    walkerName: walker.displayName,
    finishedAt: finish?.at ?? null,
    tally: finish && tallyOf(walk),
    report: null,
  };
}

export const rowOf = (store: Store, summary: WalkSummary): WalkRow => ({
  ...summary,
  unsentRecords: store.queue.withKey(summary.id).filter(isUnsent).length,
  pendingUploads: pendingUploadsOf(store, summary.id),
});

export const finishTimeOf = (walk: WalkSummary): string => walk.finishedAt ?? walk.startedAt;

/** Newest first. */
export function finishedWalksOf(store: Store, facilityId: string): WalkRow[] {
  const site = store.site(facilityId);
  const downloaded = site?.records.walk.byId;
  const own = liveWalksOf(store, facilityId).filter(isFinished);
  const corrections = [store.queue.about("note"), store.queue.about("report"), store.photos.byId];
  const inputs = [downloaded, site?.archived.byId, ...corrections, ...own];

  return store.derive(`finished walks ${facilityId}`, inputs, () => {
    const known = merged(site?.archived.all() ?? [], site?.records.walk.all() ?? []);
    const local = own.map((live) => ({
      ...summaryOf(live, store.user),
      report: downloaded?.get(live.walk.id)?.report ?? null,
    }));
    const walks = merged(known.filter(isFinished), local);
    return newestFirst(walks, finishTimeOf).map((walk) => rowOf(store, walk));
  });
}

export function matches(walk: WalkSummary, filter: WalkFilter, timeZone: string): boolean {
  const { from, to, walkerId } = filter;
  if (walkerId && walk.walkerId !== walkerId) return false;
  if (!from && !to) return true;
  const day = dayInZone(finishTimeOf(walk), timeZone);
  return day >= (from ?? day) && day <= (to ?? day);
}
