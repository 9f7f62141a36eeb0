// Recognising a command that has been applied before, from the audit event that it left.
import { isDeepStrictEqual } from "node:util";
import type { Command } from "@walkthrough/core";
import { sql } from "drizzle-orm";
import { auditEvents, type NewEvent } from "../audit/tables";
import { isAnyOf } from "../platform/bulk";
import type { Db } from "../platform/database";
import { defineQuery } from "../platform/prepared";

type Earlier = Pick<NewEvent, "actorId" | "action" | "at" | "detail" | "sentData">;

const eventsById = defineQuery((db) => {
  const { id, actorId, action, at, detail, sentData } = auditEvents;
  return db
    .select({ id, actorId, action, at, detail, sentData })
    .from(auditEvents)
    .where(isAnyOf(id, sql.placeholder("ids")));
});

/** By id, the events that have taken any of these commands' ids. */
export async function earlierEvents(tx: Db, commands: Command[]): Promise<Map<string, Earlier>> {
  const rows = await eventsById(tx).execute({ ids: commands.map(({ id }) => id) });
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
