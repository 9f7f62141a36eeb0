// Tasks that no person made: those brought from the FMS, and those that its refusals call for.
import { randomUUID } from "node:crypto";
import type { Actor, ServerAction, Task } from "@walkthrough/core";
import { aboutTask, recordEvents } from "../audit/events";
import type { Db } from "../platform/database";
import { tasks } from "./tables";

type Fields = Pick<Task, "facilityId" | "title"> & Partial<Omit<Task, "id">>;

interface Origin {
  action: ServerAction;
  actor: Actor;
  now: Date;
}

export async function openTask(tx: Db, fields: Fields, { action, actor, now }: Origin) {
  const id = randomUUID();
  const opened = await tx
    .insert(tasks)
    .values({
      id,
      priority: "normal",
      state: "open",
      createdBy: actor.id,
      createdByName: actor.displayName,
      createdAt: now.toISOString(),
      ...fields,
    })
    .returning();
  const detail = { summary: fields.title };
  await recordEvents(
    tx,
    now,
    opened.map((task) => ({ action, actor, ...aboutTask(task), detail })),
  );
  return id;
}
