// The walk that "Mark checked" and "not yet checked in this walk" refer to.
import type { Walk } from "@walkthrough/core";
import { useOpenWalks } from "@/data";

/** The named walk while it is unfinished, or with no name, the newest unfinished one. */
export function useActiveWalk(walkId?: string): Walk | null {
  return useOpenWalks().find(({ walk }) => !walkId || walk.id === walkId)?.walk ?? null;
}
