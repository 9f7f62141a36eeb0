// Whether a recurring walk still has to be done this day, week or month.
import { dayInZone, mondayOf, type Instant } from "../time";
import type { Frequency } from "./template";

const PERIOD_OF: Record<Frequency, (day: string) => string> = {
  daily: (day) => day,
  weekly: mondayOf,
  monthly: (day) => day.slice(0, 7),
};

/** `finishes` are the times at which anyone finished a walk of this template. */
export function isDue(
  frequency: Frequency | null,
  finishes: readonly string[],
  now: Instant,
  timeZone: string,
): boolean {
  if (!frequency) return false;
  const period = (at: Instant) => PERIOD_OF[frequency](dayInZone(at, timeZone));
  const current = period(now);
  return !finishes.some((finishedAt) => period(finishedAt) === current);
}
