// The walk on screen. A tap redraws the parts that read it here, and not the frame around them.
import type { Tally, Walk } from "@walkthrough/core";
import { createContext, use } from "react";
import type { Place } from "./place";
import type { Save } from "./use-tap-saver";

interface OpenWalk {
  walk: Walk;
  tally: Tally;
  place: Place;
  /** The door at hand, and the next few. */
  doorIds: string[];
  moveTo: (change: Partial<Place>) => void;
  save: Save;
}

export const OpenWalkContext = createContext<OpenWalk | null>(null);

export function useOpenWalk(): OpenWalk {
  const open = use(OpenWalkContext);
  if (!open) throw new Error("useOpenWalk needs a walk in progress above it.");
  return open;
}
