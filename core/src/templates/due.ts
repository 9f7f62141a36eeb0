// Whether a recurring walk still has to be done this day, week or month.
import { dayInZone, mondayOf, type Instant } from "../time";
import type { Tally } from "../walks/progress";
import type { Frequency } from "./template";

const PERIOD_OF: Record<Frequency, (day: string) => string> = {
  daily: (day) => day,
  weekly: mondayOf,
  monthly: (day) => day.slice(0, 7),
};

interface PastWalk {
  finishedAt: string | null;
  tally: Pick<Tally, "doors" | "doorsChecked"> | null;
}

/** A few doors can't be reached on most days, and that is no reason to walk again. */
const ENOUGH_OF_THE_DOORS = 0.95;

const shareOf = ({ tally }: PastWalk) => (tally?.doors ? tally.doorsChecked / tally.doors : 1);

/** `walks` are everyone's of this template. Two people may each have taken a part of the doors. */
export function dueState(
  frequency: Frequency | null,
  walks: readonly PastWalk[],
  now: Instant,
  timeZone: string,
): "due" | "partly_done" | null {
  if (!frequency) return null;
  const period = (at: Instant) => PERIOD_OF[frequency](dayInZone(at, timeZone));
  const current = period(now);
  const done = walks.filter(({ finishedAt }) => finishedAt && period(finishedAt) === current);
  if (done.length === 0) return "due";
  const share = done.reduce((sum, walk) => sum + shareOf(walk), 0);
  return share < ENOUGH_OF_THE_DOORS ? "partly_done" : null;
}
