// The shapes in which the server answers reads.
import { z } from "zod";
import { auditEventSchema } from "./audit";
import type { Command } from "./commands";
import { delinquencyActionSchema } from "./delinquency";
import { findingSchema } from "./lock-check/findings";
import { noteSchema, photoSchema } from "./notes";
import { reportSchema } from "./reports";
import { taskSchema } from "./tasks";
import { templateItemSchema, type Template } from "./templates/template";
import { tallySchema } from "./walks/progress";
import { extraDoorSchema, unitCheckSchema, walkAnswerSchema } from "./walks/records";

export const walkSummarySchema = z.object({
  id: z.string(),
  facilityId: z.string(),
  templateId: z.string(),
  templateVersion: z.int(),
  templateName: z.string(),
  walkerId: z.string(),
  walkerName: z.string(),
  /** `synced`: the server has the finish, and every photo is stored or reported lost. */
  state: z.enum(["draft", "in_progress", "completed", "synced", "discarded"]),
  startedAt: z.string(),
  finishedAt: z.string().nullable(),
  deviceTz: z.string(),
  /** Null until the walk is finished. */
  tally: tallySchema.nullable(),
  /** The latest revision. */
  report: reportSchema.nullable(),
});
export type WalkSummary = z.infer<typeof walkSummarySchema>;

export const walkDetailSchema = walkSummarySchema.extend({
  items: z.array(templateItemSchema),
  answers: z.array(walkAnswerSchema),
  /** The walk's own doors, then any other unit that it mentions, as named when it is read. */
  doors: z.array(
    z.object({
      id: z.string(),
      number: z.string(),
      building: z.string().nullable(),
      inWalk: z.boolean(),
    }),
  ),
  unitChecks: z.array(unitCheckSchema),
  extraDoors: z.array(extraDoorSchema),
  /** Those that this walk saw or closed. */
  findings: z.array(findingSchema),
  uncheckedReason: z.string().nullable(),
  cameraDenied: z.boolean(),
  notes: z.array(noteSchema),
  photos: z.array(photoSchema),
  tasks: z.array(taskSchema),
  /** Overlocks and removals. Contacts stay with the users who may see them. */
  actions: z.array(delinquencyActionSchema),
  audit: z.array(auditEventSchema),
});
export type WalkDetail = z.infer<typeof walkDetailSchema>;

/** One of the caller's unfinished walks, whole, for another phone to carry on. */
export interface OpenWalk {
  template: Template;
  /** `walk.start` first. */
  commands: Command[];
}

const change = <Kind extends string, Schema extends z.ZodType>(kind: Kind, record: Schema) =>
  z.object({ kind: z.literal(kind), record });

export const changesSchema = z.object({
  /** Each record whole, as it is now. One may come twice. */
  items: z.array(
    z.discriminatedUnion("kind", [
      change("task", taskSchema),
      change("action", delinquencyActionSchema),
      change("finding", findingSchema),
      change("note", noteSchema),
      change("photo", photoSchema),
      change("walk", walkSummarySchema),
    ]),
  ),
  /** The next call's `since`. */
  nextCursor: z.string(),
  hasMore: z.boolean(),
  /** These items begin a fresh copy: the cursor was absent, or no longer holds. */
  reset: z.boolean(),
});
export type Changes = z.infer<typeof changesSchema>;
export type Change = Changes["items"][number];
