// Reads a JSON body, refusing what PostgreSQL could not store or a recursive reader not survive.
import { formatCount } from "@walkthrough/core";
import type { FastifyRequest } from "fastify";
import { refuse } from "./errors";

const DEEPEST = 32;
/** The millions of wrong entries that fit in a body would take ten seconds to judge. */
const MOST_ENTRIES = 250_000;

interface Reading {
  acceptsNul: boolean;
  listEntries: number;
}

export const nulRefusal = (field: string) =>
  refuse("malformed", { field, message: "Text can't contain a NUL character." });

/** Half of an emoji, as cutting text to a length can leave, is not valid in `jsonb`. */
const LONE_SURROGATE = /\p{Surrogate}/gu;

function inspect(parent: Record<string, unknown>, path: string[], reading: Reading) {
  if (path.length >= DEEPEST) {
    const message = `The body is nested more than ${DEEPEST} levels deep.`;
    throw refuse("malformed", { field: "body", message });
  }
  if (Array.isArray(parent) && (reading.listEntries += parent.length) > MOST_ENTRIES) {
    const message = `A body's lists can hold at most ${formatCount(MOST_ENTRIES)} entries in all.`;
    throw refuse("too_large", { field: "body", message });
  }
  for (const key in parent) {
    const value = parent[key];
    path.push(key);
    if (key === "__proto__") {
      throw refuse("malformed", { field: path.join("."), message: "That name is not allowed." });
    } else if (typeof value === "string") {
      if (!reading.acceptsNul && value.includes("\0")) throw nulRefusal(path.join("."));
      const mended = value.replace(LONE_SURROGATE, "\ufffd");
      if (mended !== value) parent[key] = mended;
    } else if (typeof value === "object" && value !== null) {
      inspect(value as Record<string, unknown>, path, reading);
    }
    path.pop();
  }
}

export async function readJson(request: FastifyRequest, bytes: Buffer): Promise<unknown> {
  if (bytes.length === 0) return undefined;
  let body: unknown;
  try {
    body = JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    throw refuse("malformed", { field: "body", message: "The body is not valid JSON." });
  }
  if (typeof body === "object" && body !== null) {
    const { acceptsNul = false } = request.routeOptions.config;
    inspect(body as Record<string, unknown>, [], { acceptsNul, listEntries: 0 });
  }
  return body;
}
