// Recognising a command that has been applied before, from the audit event that it left.
import { isDeepStrictEqual } from "node:util";
import type { Command } from "@walkthrough/core";
import { auditEvents, type NewEvent } from "../audit/tables";
import { isAnyOf } from "../platform/bulk";
import type { Db } from "../platform/database";

type Earlier = Pick<NewEvent, "actorId" | "action" | "at" | "detail" | "sentData">;

/** By id, the events that have taken any of these commands' ids. */
export async function earlierEvents(tx: Db, commands: Command[]): Promise<Map<string, Earlier>> {
  const { id, actorId, action, at, detail, sentData } = auditEvents;
  const ids = commands.map((command) => command.id);
  const rows = await tx
    .select({ id, actorId, action, at, detail, sentData })
    .from(auditEvents)
    .where(isAnyOf(id, ids));
  return new Map(rows.map((row) => [row.id, row]));
}

/** Storing can reorder keys, and turns -0 into 0. */
const asStored = (data: object): unknown => JSON.parse(JSON.stringify(data));

/** Whether one user has sent the same thing twice. */
export const isReplay = (earlier: Earlier, { type, at, data }: Command, userId: string) =>
  earlier.actorId === userId &&
  earlier.action === type &&
  earlier.at === at &&
  isDeepStrictEqual(asStored(earlier.sentData ?? earlier.detail), asStored(data));
