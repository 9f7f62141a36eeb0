// Runs a button's work, and ignores the second half of a double tap.
import { useRef, useState } from "react";

export function useOneAtATime() {
  // Two taps can land before a render, so the state alone would let both through.
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function run<Result>(work: () => Promise<Result>): Promise<Result | null> {
    if (running.current) return null;
    running.current = true;
    setBusy(true);
    try {
      return await work();
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { busy, run };
}
