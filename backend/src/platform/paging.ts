// Cursors, which say where a page ended in a form that clients have no reason to read.
import type { Page } from "@walkthrough/core";
import { z } from "zod";

export const writeCursor = (place: unknown) =>
  Buffer.from(JSON.stringify(place)).toString("base64url");

/** The place that `cursor` names, or undefined if it is not one of ours. */
export function readCursor<Place>(schema: z.ZodType<Place>, cursor: string): Place | undefined {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    return undefined;
  }
}

export const limitField = (usual: number, most: number) =>
  z.coerce.number().int().min(1).max(most).default(usual);

/** The `cursor` and `limit` of a list's query string. */
export const pageFields = <Place>(place: z.ZodType<Place>) => ({
  limit: limitField(50, 500),
  cursor: z
    .string()
    .transform((cursor, context) => {
      const read = readCursor(place, cursor);
      if (read === undefined) context.addIssue("Cursor must be the nextCursor of an earlier page");
      return read;
    })
    .optional(),
});

/** `rows` were selected with a limit one higher, which shows whether there are more. */
export function pageOf<Row>(rows: Row[], limit: number, placeOf: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? writeCursor(placeOf(items.at(-1)!)) : null };
}
