// Which commands wait for which, and what the server says of each.
import { z } from "zod";
import { instant } from "./fields";
import { formatCount } from "./format";
import { LIMITS } from "./limits";
import { fieldErrorSchema } from "./problems";

const OPENERS: unknown[] = ["walk.start", "task.create"];
const KEY_FIELDS = ["walkId", "taskId", "unitId", "facilityId"];

/** Loose on purpose: an invalid command still holds back the ones that depend on it. */
interface Orderable {
  id: string;
  type?: unknown;
  data?: unknown;
}

/** Commands with one key are applied in order: the walk, else the task, else the unit. */
export function orderingKey({ id, type, data }: Orderable): string {
  const fields = (OPENERS.includes(type) ? {} : Object(data)) as Record<string, unknown>;
  const key = KEY_FIELDS.map((name) => fields[name]).find((value) => typeof value === "string");
  return (key ?? id).toLowerCase();
}

export const commandResultSchema = z.object({
  id: z.string(),
  status: z.enum(["applied", "rejected", "retry"]),
  code: z.string().optional(),
  errors: z.array(fieldErrorSchema).optional(),
});
export type CommandResult = z.infer<typeof commandResultSchema>;

/** Whether later commands with the same key must wait. One refused answer holds up nothing. */
export const holdsBack = ({ type }: Orderable, status: CommandResult["status"]): boolean =>
  status === "retry" || (status === "rejected" && OPENERS.includes(type));

/** Only the ids are checked here, so that one bad command doesn't sink its batch. */
export const syncRequestSchema = z.object({
  commands: z
    .array(
      z.object({
        id: z.string().max(200),
        type: z.unknown().optional(),
        at: z.unknown().optional(),
        data: z.unknown().optional(),
      }),
    )
    .max(
      LIMITS.batchCommands,
      `Send at most ${formatCount(LIMITS.batchCommands)} commands at once`,
    ),
  sentAt: instant.nullish(),
});

export const syncReplySchema = z.object({ results: z.array(commandResultSchema) });
