// The past, which is mostly on the server: completed walks, who walked them, and a unit's trail.
import type { Actor, AuditEvent } from "@walkthrough/core";
import { useCallback, useEffect, useMemo } from "react";
import type { Api, WalkFilter } from "@/api/api";
import {
  finishedWalksOf,
  finishTimeOf,
  matches,
  rowOf,
  type WalkRow,
} from "@/sync/views/finished-walks";
import { merged, newestFirst } from "@/sync/views/overlay";
import { localTrailOf } from "@/sync/views/trail";
import { useFacility } from "./account";
import { useEngine, useView } from "./session";
import { usePages, type Paged } from "./use-pages";

/** Everyone's finished walks that the phone knows of, newest first. It asks the server nothing. */
export const useRecentWalks = () => useView(finishedWalksOf);

export function useCompletedWalks({ from, to, walkerId }: WalkFilter): Paged<WalkRow> {
  const engine = useEngine();
  const { id, timezone } = useFacility();
  const filter = useMemo(() => ({ from, to, walkerId }), [from, to, walkerId]);
  const recent = useRecentWalks();
  const pages = usePages(
    useCallback((api: Api, cursor: string | null) => api.walks(id, filter, cursor), [id, filter]),
  );
  const { items: fetched, hasMore } = pages;

  // The phone's rows stand in for the pages' own, so they must be as fresh.
  useEffect(() => {
    if (fetched.length > 0) void engine.poll();
  }, [engine, fetched]);

  const items = useMemo(() => {
    const last = hasMore ? fetched.at(-1) : undefined;
    const earliest = last ? finishTimeOf(last) : "";
    const isInView = (walk: WalkRow) => finishTimeOf(walk) >= earliest || walk.unsentRecords > 0;
    const known = recent.filter((walk) => matches(walk, filter, timezone) && isInView(walk));
    const rows = fetched.map((walk) => rowOf(engine.store, walk));
    return newestFirst(merged(rows, known), finishTimeOf);
  }, [engine, fetched, hasMore, recent, filter, timezone]);

  return { ...pages, items };
}

/** By name. */
export function useWalkers(): Actor[] {
  const { id } = useFacility();
  const recent = useRecentWalks();
  const { items } = usePages(
    useCallback(async (api: Api) => ({ items: await api.walkers(id), nextCursor: null }), [id]),
  );
  return useMemo(() => {
    const known = recent.map((walk) => ({ id: walk.walkerId, displayName: walk.walkerName }));
    return merged(known, items).sort((a, b) => a.displayName.localeCompare(b.displayName));
  }, [items, recent]);
}

/** Newest first. An event with no `receivedAt` is still on the phone. */
export function useUnitTrail(unitId: string): Paged<AuditEvent> {
  const local = useView((store) => localTrailOf(store, unitId));
  const verdicts = useView((store, facilityId) => store.site(facilityId)?.records.action.byId);
  const pages = usePages(
    useCallback((api: Api, cursor: string | null) => api.unitTrail(unitId, cursor), [unitId]),
    useMemo(() => ({ local, verdicts }), [local, verdicts]),
  );
  const items = useMemo(() => {
    const logged = new Set(pages.items.map(({ id }) => id));
    // A line that has left the queue stays on screen until the page that holds it has come.
    const own = merged(local, pages.loadedFor?.local ?? [], local);
    return [...own.filter(({ id }) => !logged.has(id)), ...pages.items];
  }, [local, pages.items, pages.loadedFor]);
  return { ...pages, items };
}
