// This phone's walks as they happen, and any one walk in full.
import type { WalkDetail, WalkSummary } from "@walkthrough/core";
import { dequal } from "dequal";
import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { failedWith } from "@/api/api";
import { archiveWalk, downloadOf } from "@/sync/engine/online";
import { logFault } from "@/sync/outcome";
import { isUnsent } from "@/sync/store/queue";
import type { Store } from "@/sync/store/store";
import { knownOfWalk, walkDetailOf } from "@/sync/views/walk-detail";
import { liveWalk, openWalkIdsOf, openWalksOf } from "@/sync/views/walks";
import { useFacility } from "./account";
import { useEngine, useView } from "./session";
import { useIsCutOff } from "./use-pages";

/** The user's unfinished walks, newest first. */
export const useOpenWalks = () => useView(openWalksOf);

/** The same, for a screen that must not redraw on every tap. */
export const useOpenWalkIds = () => useView(openWalkIdsOf);

export const useWalk = (id: string | null | undefined) =>
  useView((store) => liveWalk(store, id ?? ""));

/** Changes when the server's account of the walk is likely to have. */
function versionOf(store: Store, facilityId: string, walkId: string) {
  const summary = store.site(facilityId)?.records.walk.byId.get(walkId);
  const entries = store.queue.withKey(walkId);
  return store.derive(`version ${walkId}`, [summary, entries], () => ({
    summary,
    sent: entries.filter((entry) => !isUnsent(entry)).length,
  }));
}

interface Fetched {
  id: string;
  detail?: WalkDetail;
  failure?: "offline" | "not_found";
}

function useFetchedWalk(id: string) {
  const { store, link } = useEngine();
  const { id: facilityId } = useFacility();
  const version = useView(() => versionOf(store, facilityId, id));
  const isCutOff = useIsCutOff();
  const [fetched, setFetched] = useState<Fetched>();
  const latest = useRef<object>(null);

  const reload = useCallback(async () => {
    const request = (latest.current = {});
    const update = (change: (before: Fetched) => Fetched) => {
      if (latest.current === request) setFetched((last) => change(last?.id === id ? last : { id }));
    };
    // Neither waits for the other: the disk may be busy, and the signal may be poor.
    const kept = store.site(facilityId)?.readArchived(id).catch(logFault);
    void kept?.then((detail) => detail && update((before) => ({ detail, ...before })));
    try {
      const detail = await link.call((api) => api.walk(id));
      update(() => ({ id, detail }));
      const isNews = !dequal(await kept, detail);
      if (isNews && latest.current === request) await archiveWalk(store, detail).catch(logFault);
    } catch (error) {
      const failure = failedWith(error, "refused") ? "not_found" : "offline";
      await kept;
      update((before) => ({ ...before, failure }));
    }
  }, [store, link, facilityId, id]);

  useEffect(() => void reload(), [reload, version, isCutOff]);
  return { ...(fetched?.id === id ? fetched : { id }), reload };
}

/** Shows what the phone has at once, then what the server says, and follows the report. */
export function useWalkDetail(id: string) {
  const { detail: fetched, failure, reload } = useFetchedWalk(id);
  const { store } = useEngine();
  const known = useView((_, facilityId) => knownOfWalk(store, facilityId, id));
  const view = useMemo(() => walkDetailOf(store, known, fetched), [store, known, fetched]);
  return useMemo(() => {
    const status = view.detail ? ("ready" as const) : (failure ?? ("loading" as const));
    return { ...view, status, reload };
  }, [view, failure, reload]);
}

/** Each resolves to what `downloadAndShare` takes. */
export function useDownloads() {
  const engine = useEngine();
  return useMemo(() => {
    const of = (kind: "pdf" | "csv") => async (walk: WalkSummary) => {
      await engine.sender.sendNow();
      const download = await downloadOf(engine.store, engine.link, walk, kind);
      void engine.poll();
      return download;
    };
    return { pdf: of("pdf"), csv: of("csv") };
  }, [engine]);
}
