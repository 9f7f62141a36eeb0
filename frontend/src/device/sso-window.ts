// A phone can open its browser at any time, so it has no window to reserve.
export function reserveSsoWindow(): { name?: string; release: () => void } {
  return { release: () => {} };
}

/** Whether this copy of the app was loaded only to hand back the provider's answer. */
export const isSsoWindow = (): boolean => false;
