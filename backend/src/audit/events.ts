// Writing to the audit trail what happens without a command.
import type { Actor, AuditFlag, DelinquencyAction, ServerAction, Task } from "@walkthrough/core";
import type { SQL } from "drizzle-orm";
import { v7 as timeOrderedId } from "uuid";
import { bulkInsert, writeTogether } from "../platform/bulk";
import type { Db } from "../platform/database";
import { auditEvents, type EntityType } from "./tables";

export const FMS_ACTOR: Actor = { id: "fms", displayName: "FMS" };
export const SERVER_ACTOR: Actor = { id: "server", displayName: "Server" };

/** What an event is about. `walkId` and `unitId` say in whose trails it shows. */
export interface Subject {
  facilityId: string;
  entityType: EntityType;
  entityId: string;
  walkId?: string | null;
  unitId?: string | null;
  detail?: Record<string, unknown>;
}

export interface ServerEvent extends Subject {
  action: ServerAction;
  actor: Actor;
  flags?: AuditFlag[];
}

export const aboutTask = ({ id, facilityId, walkId, unitId }: Task): Subject => ({
  facilityId,
  entityType: "task",
  entityId: id,
  walkId,
  unitId,
});

/** A contact is in no walk's trail, since people who may not see contacts read those. */
export function aboutAction({ id, facilityId, type, walkId, unitId }: DelinquencyAction): Subject {
  const about = { facilityId, entityId: id, unitId };
  return type === "contact"
    ? { ...about, entityType: "contact" }
    : { ...about, entityType: "overlock", walkId };
}

export const eventWrites = (now: Date, events: ServerEvent[]): SQL[] =>
  bulkInsert(
    auditEvents,
    events.map(({ actor, detail = {}, ...event }) => ({
      ...event,
      id: timeOrderedId(),
      actorId: actor.id,
      actorName: actor.displayName,
      at: now.toISOString(),
      receivedAt: now.toISOString(),
      detail,
    })),
  );

export const recordEvents = (tx: Db, now: Date, events: ServerEvent[]) =>
  writeTogether(tx, eventWrites(now, events));
