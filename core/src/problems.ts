// How a refusal looks, and how a schema's complaints become sentences that name their field.
import { z } from "zod";
import { formatCount } from "./format";

export const fieldErrorSchema = z.object({ field: z.string(), message: z.string() });
export type FieldError = z.infer<typeof fieldErrorSchema>;

export const problemSchema = z.object({ code: z.string(), errors: z.array(fieldErrorSchema) });
export type Problem = z.infer<typeof problemSchema>;

export type Checked<Value> = { ok: true; value: Value } | { ok: false; errors: FieldError[] };

export const SERVICE_UNAVAILABLE = "Service unavailable, saved on device.";

/** Enough to fix a form, while a list of 20,000 bad ids still gets a short answer. */
const MOST_ERRORS = 20;

const TYPE_NAMES: Record<string, string> = {
  string: "text",
  number: "a number",
  int: "a whole number",
  boolean: "true or false",
  array: "a list",
  object: "an object",
};

const FORMAT_NAMES: Record<string, string> = {
  guid: "a UUID",
  date: "a real date, such as 2027-01-31",
  datetime: "a date and time, such as 2027-01-31T08:00:00Z",
};

function labelOf(path: PropertyKey[] = []): string {
  const key = path.filter((part) => typeof part === "string").pop() ?? "request";
  const words = key.replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function bound(size: number | bigint, origin: string): string {
  const unit = { string: " characters", array: " entries" }[origin] ?? "";
  return formatCount(Number(size)) + unit;
}

function complaint(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null || issue.input === "") return "is required";
  switch (issue.code) {
    case "invalid_type":
      return `must be ${TYPE_NAMES[issue.expected] ?? issue.expected}`;
    case "invalid_format":
      return `must be ${FORMAT_NAMES[issue.format] ?? `a valid ${issue.format}`}`;
    case "invalid_value":
      return `must be one of: ${issue.values.join(", ")}`;
    case "too_big":
      return `can be at most ${bound(issue.maximum, issue.origin)}`;
    case "too_small":
      return `must be at least ${bound(issue.minimum, issue.origin)}`;
    default:
      return "is not valid";
  }
}

const explain = (issue: z.core.$ZodRawIssue) => `${labelOf(issue.path)} ${complaint(issue)}`;

/** Validates `input`, giving the first complaint about each field. */
export function check<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): Checked<z.output<Schema>> {
  const result = schema.safeParse(input, { error: explain });
  if (result.success) return { ok: true, value: result.data };

  const errors = new Map<string, FieldError>();
  for (const { path, message } of result.error.issues) {
    const field = path.join(".") || "body";
    if (!errors.has(field)) errors.set(field, { field, message });
    if (errors.size === MOST_ERRORS) break;
  }
  return { ok: false, errors: [...errors.values()] };
}
