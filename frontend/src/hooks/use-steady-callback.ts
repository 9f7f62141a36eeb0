// A handler that never changes identity, so that memoised rows and buttons needn't redraw for it.
import { useCallback, useLayoutEffect, useRef } from "react";

export function useSteadyCallback<Args extends unknown[], Result>(
  handler: (...args: Args) => Result,
): (...args: Args) => Result {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args) => latest.current(...args), []);
}
