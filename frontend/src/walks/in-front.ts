// The system may end the app during any phone call. A walk that was on screen then opens again.
import { router, useFocusEffect, useIsFocused } from "expo-router";
import { useCallback, useEffect, useState } from "react";
import { useDrafts, useOpenWalkIds } from "@/data";

const KEY = "walk-in-front";

export function useKeptInFront(walkId: string): void {
  const drafts = useDrafts();
  useFocusEffect(
    useCallback(() => {
      drafts.write(KEY, walkId);
      return () => drafts.clear(KEY);
    }, [drafts, walkId]),
  );
}

/** For the screen that the app starts on. True until the reopened walk has covered it. */
export function useReopeningWalk(): boolean {
  const drafts = useDrafts();
  const focused = useIsFocused();
  const openIds = useOpenWalkIds();
  const [walkId, setWalkId] = useState(() => openIds.find((id) => id === drafts.read(KEY)));
  if (walkId && !focused) setWalkId(undefined);

  useEffect(() => {
    if (!walkId) return;
    // Should opening the walk be what ends the app, the next start stays here.
    drafts.clear(KEY);
    router.push(`/walk/${walkId}`);
  }, [drafts, walkId]);
  return walkId !== undefined;
}
