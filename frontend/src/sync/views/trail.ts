// The phone's own commands as lines of an audit trail, until the server's lines take their place.
import { isNoteChange, type Actor, type AuditEvent } from "@walkthrough/core";
import { isOutstanding, isUnsent, type Entry } from "../store/queue";
import type { Store } from "../store/store";

export function eventOf(entry: Entry, entityType: string, actor: Actor): AuditEvent {
  const { id, type, at, data } = entry.command;
  return {
    id,
    entityType,
    entityId: entry.key,
    action: type,
    actorId: actor.id,
    actorName: actor.displayName,
    at,
    // The phone is not told the server's time, so its own stands in until the trail is fetched.
    receivedAt: isUnsent(entry) ? null : at,
    flags: [],
    detail: data,
  };
}

/** Newest first. */
export function localTrailOf(store: Store, unitId: string): AuditEvent[] {
  function isAboutUnit({ command }: Entry): boolean {
    if (!isNoteChange(command)) return "unitId" in command.data && command.data.unitId === unitId;
    const added = store.queue.about("note").find((one) => one.command.id === command.data.noteId);
    return added !== undefined && isAboutUnit(added);
  }
  return store.derive(`trail ${unitId}`, [store.queue.all], () =>
    store.queue.all
      .filter((entry) => isOutstanding(entry) && isAboutUnit(entry))
      .map((entry) => eventOf(entry, "unit", store.user))
      .reverse(),
  );
}
