// Folds each run of doors as expected, or of items passed, into one line, so that a trail of 1,200
// checks still shows what happened.
import { verdictOn, type AuditEvent, type Observation } from "@walkthrough/core";

const SHORTEST_RUN = 4;

export type TrailLine =
  | { id: string; kind: "event"; event: AuditEvent }
  | { id: string; kind: "run"; first: AuditEvent; last: AuditEvent; count: number; open: boolean };

function isRoutine({ action, detail, flags }: AuditEvent): boolean {
  if (flags.length) return false;
  if (action === "walk.answer") return detail.result === "pass";
  if (action !== "walk.checkUnit") return false;
  const { expected = null, seen = null, standing = null } = detail as Partial<Observation>;
  return seen !== "could_not_check" && !verdictOn({ expected, seen, standing });
}

const continues = (run: AuditEvent, next: AuditEvent) =>
  run.action === next.action &&
  run.actorId === next.actorId &&
  run.detail.walkId === next.detail.walkId &&
  (run.receivedAt === null) === (next.receivedAt === null);

/** `opened` are the ids of the runs to list in full. */
export function foldTrail(events: readonly AuditEvent[], opened: readonly string[]): TrailLine[] {
  const runs: [AuditEvent, ...AuditEvent[]][] = [];
  const met = new Set<string>();
  let run: (typeof runs)[number] | undefined;
  for (const event of events) {
    // A second look at an item or a door is a change of mind, which a reviewer wants to see.
    const subject = `${event.action} ${event.detail.walkId} ${event.detail.itemId ?? event.detail.unitId}`;
    const routine = isRoutine(event) && !met.has(subject);
    met.add(subject);
    if (routine && run && continues(run[0], event)) run.push(event);
    else runs.push((run = [event]));
    if (!routine) run = undefined;
  }
  return runs.flatMap((run): TrailLine[] => {
    const lines = run.map((event): TrailLine => ({ id: event.id, kind: "event", event }));
    if (run.length < SHORTEST_RUN) return lines;
    const [first] = run;
    const id = `run:${first.id}`;
    const open = opened.includes(id);
    const last = run.at(-1) ?? first;
    return [{ id, kind: "run", first, last, count: run.length, open }, ...(open ? lines : [])];
  });
}
