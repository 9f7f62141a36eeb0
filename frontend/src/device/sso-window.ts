// A phone can open its browser at any time, so it has no window to reserve.
export function reserveSsoWindow(): { name?: string; release: () => void } {
  return { release: () => {} };
}
