// The route of a walk: the walk itself while it is open, and the way onward once it is not.
import { isUnfinished } from "@walkthrough/core";
import { Redirect, useIsFocused } from "expo-router";
import { useEffect } from "react";
import { useWalk } from "@/data";
import { openTab } from "@/navigation/open-tab";
import { WalkInProgress } from "./walk-in-progress";

export function WalkScreen({ id }: { id: string }) {
  const live = useWalk(id);
  const focused = useIsFocused();
  if (live && isUnfinished(live.walk)) return <WalkInProgress key={id} live={live} />;
  if (!focused) return null;
  if (live?.walk.state === "completed") return <Redirect href={`/completed/${id}`} />;
  return <BackToHome />;
}

/** A redirect would put a second Home on top of the one that the walk was opened from. */
function BackToHome() {
  useEffect(() => openTab("/"), []);
  return null;
}
