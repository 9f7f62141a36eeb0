// Readers for the values that both systems send. What they let through fits our tables.
import Big from "big.js";
import { z } from "zod";

/** Cuts text to length, and drops what PostgreSQL cannot store: NUL and half a surrogate pair. */
export const textUpTo = (length: number) =>
  z.string().transform((value) =>
    value
      .slice(0, length)
      .replace(/[^\P{Cc}\n]|\p{Cs}/gu, "")
      .trim(),
  );

export const text = textUpTo(200);

export const unitNumber = textUpTo(64).refine((value) => value !== "");

/** A value that a row is still useful without. */
export const ifReadable = <T>(schema: z.ZodType<T>) => schema.nullable().catch(null);

/** An id, safe in a URL's path and in a rental's reference. */
export const ref = z.string().regex(/^[\w-]{1,64}$/);

const numeral = z.union([z.string(), z.number().transform(String)]);

export const integer = numeral.pipe(z.string().regex(/^-?\d{1,9}$/)).transform(Number);

/**
 * Rounds half away from zero, in decimal. A JSON number of up to 15 digits prints as the digits
 * that were sent, so no arithmetic is ever done on a float.
 */
export const cents = numeral
  .pipe(z.string().regex(/^-?\d{1,7}(\.\d{1,28})?(e-\d{1,2})?$/i))
  .transform((amount) => Number(Big(amount).times(100).toFixed(0, Big.roundHalfUp)) || 0);

/** A calendar day. Any time and offset are the vendor's, and year 1900 or earlier means unset. */
export const day = z
  .string()
  .nullish()
  .transform((value) => value?.slice(0, 10) || null)
  .pipe(z.iso.date().nullable())
  .transform((date) => (date && date >= "1901" ? date : null));

export const faultyFields = (error: z.ZodError) =>
  [...new Set(error.issues.map((issue) => issue.path.join(".") || "row"))].join(", ");

/** Keeps the rows that make sense, and only their declared fields. The rest go in `problems`. */
export function readRows<T>(
  table: string,
  rows: unknown[],
  schema: z.ZodType<T>,
  problems: string[],
): T[] {
  return rows.flatMap((row, index) => {
    const parsed = schema.safeParse(row);
    if (parsed.success) return [parsed.data];
    problems.push(`${table} row ${index + 1}: unreadable ${faultyFields(parsed.error)}`);
    return [];
  });
}

export const indexBy = <T>(rows: T[], keyOf: (row: T) => string) =>
  new Map(rows.map((row) => [keyOf(row), row]));
