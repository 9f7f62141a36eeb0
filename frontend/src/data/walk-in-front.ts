// The system may end the app during any phone call, so the walk on screen is noted on disk.
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import type { Store } from "@/sync/store/store";
import { useEngine } from "./session";
import { useOpenWalkIds } from "./walks";

const KEY = "walk-in-front";
/** Should reopening a walk be what ends the app, the next start must not do it again. */
const PROVEN_MS = 2_000;

const started = new WeakSet<Store>();
const reopening = new WeakSet<Store>();

export function useKeptInFront(walkId: string): void {
  const { store } = useEngine();
  useEffect(() => {
    const keep = () => store.setDraft(KEY, walkId);
    const timer = reopening.delete(store) ? setTimeout(keep, PROVEN_MS) : void keep();
    return () => {
      clearTimeout(timer);
      // Android takes the screens down as it ends an app in the background.
      if (AppState.currentState !== "background") store.setDraft(KEY, undefined);
    };
  }, [store, walkId]);
}

/** The walk that the app was ended in. Only the first screen to ask is told, and only if `wanted`. */
export function useInterruptedWalkId(wanted: boolean): string | undefined {
  const { store } = useEngine();
  const openIds = useOpenWalkIds();
  const [walkId] = useState(() =>
    wanted && !started.has(store) ? openIds.find((id) => id === store.drafts.get(KEY)) : undefined,
  );
  useEffect(() => {
    started.add(store);
    if (!walkId) return;
    reopening.add(store);
    store.setDraft(KEY, undefined);
  }, [store, walkId]);
  return walkId;
}
