// Rebuilds a walk from its audit events, with the same fold that the phone uses.
import {
  applyToWalk,
  commandOf,
  isWalkCommand,
  startWalk,
  type AuditEvent,
  type Template,
  type Walk,
} from "@walkthrough/core";
import type { WalkRow } from "./tables";

/** Given only some units' events, the walk is right about those units, and has no doors. */
export function replayWalk(row: WalkRow, { items }: Template, events: AuditEvent[]): Walk {
  const { id, startedAt: at, walkerId, state } = row;
  const data = { ...row, ...events.find((event) => event.id === id)?.detail };
  const walk = startWalk({ id, type: "walk.start", at, data }, items, walkerId);
  for (const event of events) {
    const command = commandOf(event);
    if (command && isWalkCommand(command)) {
      applyToWalk(walk, command, { id: event.actorId, displayName: event.actorName });
    }
  }
  walk.state = state === "synced" ? "completed" : state;
  return walk;
}
