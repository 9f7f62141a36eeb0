// How syncing is going, and what a person can do about it.
import { useCallback, useEffect, useEffectEvent, useMemo, useState } from "react";
import { discardRejected, retryRejected } from "@/sync/actions/attention";
import { retryPhotos } from "@/sync/actions/photos";
import type { SyncEvent } from "@/sync/engine/sender";
import { syncStatusOf } from "@/sync/engine/status";
import { failedPhotosOf } from "@/sync/views/photos";
import { attentionOf } from "@/sync/views/unsent";
import { useEngine, useView } from "./session";

export function useSyncStatus() {
  const engine = useEngine();
  return useView(() => syncStatusOf(engine));
}

export const useAttention = () => useView(attentionOf);

export const useFailedPhotos = () => useView(failedPhotosOf);

export function useSyncActions() {
  const engine = useEngine();
  return useMemo(
    () => ({
      syncNow: () => engine.syncNow(),
      retry: (id: string) => retryRejected(engine.store, id),
      discard: (id: string) => discardRejected(engine.store, id),
      retryPhotos: (id?: string) => retryPhotos(engine.store, id),
    }),
    [engine],
  );
}

export function useSyncEvents(listener: (event: SyncEvent) => void): void {
  const { sender } = useEngine();
  const onEvent = useEffectEvent(listener);
  useEffect(() => sender.events.subscribe((event) => onEvent(event)), [sender]);
}

/** For pull to refresh: sends what is waiting, has the FMS read again, and downloads the result. */
export function useRefresh() {
  const engine = useEngine();
  const [refreshing, setRefreshing] = useState(false);
  const refresh = useCallback(async () => {
    setRefreshing(true);
    await engine.refreshFromFms(engine.store.facilityId ?? "");
    setRefreshing(false);
  }, [engine]);
  return { refreshing, refresh };
}
