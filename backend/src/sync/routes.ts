// POST /sync, and a route for each type of command, all made from the one table of handlers.
import {
  COMMAND_DATA,
  COMMAND_TYPES,
  commandResultSchema,
  envelopeSchema,
  syncReplySchema,
  syncRequestSchema,
  type Command,
  type CommandType,
} from "@walkthrough/core";
import type { z } from "zod";
import type { Platform } from "../platform/platform";
import type { Api } from "../platform/server";
import { handlerFor, type CommandTable } from "./handler";
import { runCommands, runOne } from "./run";

const tags = ["Commands"];

/** Text is cleaned of NUL, and an id that holds one is refused, by each command's own schema. */
const config = { acceptsNul: true };

function singleRoute(api: Api, platform: Platform, table: CommandTable, type: CommandType) {
  const handler = handlerFor(table, type);
  const { id, at } = envelopeSchema.shape;
  const body = (COMMAND_DATA[type] as z.ZodObject).safeExtend({ id, at });
  const response = { 200: commandResultSchema.pick({ id: true, status: true }).loose() };
  const description = `The \`${type}\` command, by itself.`;

  api.post(
    handler.path,
    { config, schema: { tags, summary: handler.summary, description, body, response } },
    async ({ user, body: { id, at, ...data } }) => {
      const command = { id, type, at, data } as Command;
      await runOne(platform, table, user, command);
      const receipt = await handler.receipt?.(platform.db, command);
      return { id: command.id, status: "applied" as const, ...receipt };
    },
  );
}

export function syncRoutes(api: Api, platform: Platform, table: CommandTable) {
  api.post(
    "/sync",
    {
      config,
      schema: {
        tags,
        summary: "Apply a phone's queued commands, in order",
        body: syncRequestSchema,
        response: { 200: syncReplySchema },
      },
    },
    async ({ user, body }) => ({ results: await runCommands(platform, table, user, body) }),
  );
  for (const type of COMMAND_TYPES) singleRoute(api, platform, table, type);
}
