// Makes a double tap count once, for buttons that move on to the next thing when pressed.
import { useRef, useState } from "react";
import { useSteadyCallback } from "./use-steady-callback";

/** Longer than a thumb's bounce, and far shorter than a look at the next door. */
export const SETTLE_MS = 250;

/** `tap` runs `action`, then ignores taps until that has ended and a moment has passed. */
export function useSingleTap<Args extends unknown[]>(action: (...args: Args) => unknown) {
  const [settling, setSettling] = useState(false);
  const busy = useRef(false);

  const tap = useSteadyCallback(async (...args: Args) => {
    if (busy.current) return;
    busy.current = true;
    setSettling(true);
    const moment = new Promise((resolve) => setTimeout(resolve, SETTLE_MS));
    try {
      await Promise.all([action(...args), moment]);
    } finally {
      busy.current = false;
      setSettling(false);
    }
  });

  return { tap, settling };
}
