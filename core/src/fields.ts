// The kinds of field that every schema is made of.
import { z } from "zod";
import { formatCount } from "./format";

/** Counts as a person would more nearly than `length` does: an emoji is one, not two. */
const characterCount = (text: string): number => [...text].length;

/** PostgreSQL can store neither NUL nor half an emoji, and a note is worth more than either. */
const storable = (text: string) => text.replaceAll("\0", "").replace(/[\ud800-\udfff]/gu, "\ufffd");

/** Text that a person wrote, which may be empty. */
export const freeText = (label: string, maxLength: number) =>
  z
    .string({ error: ({ input }) => `${label} ${input ? "must be text" : "is required"}` })
    .overwrite((text) => storable(text).trim())
    .refine(
      (text) => text.length <= maxLength || characterCount(text) <= maxLength,
      `${label} must be ${formatCount(maxLength)} characters or fewer`,
    )
    .meta({ maxLength });

export const requiredText = (label: string, maxLength: number) =>
  freeText(label, maxLength).min(1, `${label} is required`);

/** Lower-cased because the database answers in lower case, and ids are compared as text. */
export const uuid = z.guid().toLowerCase();

/** An id that a configuration file, a template or an FMS chose. */
export const reference = z
  .string()
  .min(1)
  .max(200)
  .refine((text) => storable(text) === text, "This id has characters that are not allowed");

/** A phone's times are in this form already, and converting one costs as much as checking it. */
const inUtc = (at: string) => (/\.\d{3}Z$/.test(at) ? at : new Date(at).toISOString());

/** Turned to UTC, because ISO 8601 allows offsets that PostgreSQL refuses. */
export const instant = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite(inUtc)
  .refine((text) => text >= "1000" && text < "9999", "The year must be from 1000 to 9998");

/** A calendar day, `YYYY-MM-DD`. It belongs to no time zone and is never shifted by one. */
export const day = z.iso
  .date()
  .refine((text) => text >= "1900" && text < "3000", "The year must be from 1900 to 2999");

export const page = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
