// Who gets a report, and how addresses pasted from a mail client or spreadsheet are read.
import { z } from "zod";
import { LIMITS } from "./limits";
import { check, type Checked } from "./problems";

const ADDRESS = /^[\w%+'=&#-]+(\.[\w%+'=&#-]+)*@([a-z\d-]+\.)+[a-z][a-z\d-]+$/;

const address = z
  .string()
  .trim()
  .toLowerCase()
  .refine((text) => text.length <= 254 && ADDRESS.test(text), {
    error: ({ input }) => `"${String(input).slice(0, 60)}" is not an email address`,
  });

export const recipientsSchema = z
  .array(address)
  .overwrite((addresses) => [...new Set(addresses)])
  .max(LIMITS.recipients, `A report can have at most ${LIMITS.recipients} recipients`);

export const reportSettingsSchema = z.object({
  reportRecipients: recipientsSchema,
  autoEmail: z.boolean(),
});
export type ReportSettings = z.infer<typeof reportSettingsSchema>;

export const NO_REPORT_SETTINGS: ReportSettings = { reportRecipients: [], autoEmail: false };

export const NO_RECIPIENTS = "No report recipients are set. A manager can add them in Settings.";

/** Beside a stray word an address may be cut short, as in `jo smith@example.com`, so it is not taken. */
function addressesInCell(cell: string): string[] {
  const bare = cell
    .replace(/ \([^()@]*\)$/, "")
    .replace(/^[^@(]*\(([^()]*)\)$/, "$1")
    .replace(/\b(?:mailto|to|b?cc):/gi, "");
  const words = bare.split(/[\s<>()[\]"]+/).filter((word) => word && word !== "and");
  if (!words.every((word) => word.includes("@"))) return [cell];
  return words.map((word) => word.replace(/^'|['.]+$/g, ""));
}

/** The addresses in a spreadsheet's row or a list's entry. What is unclear comes back whole, to be refused by name. */
function addressesIn(entry: string): string[] {
  const cells = entry.split("\t").filter((cell) => cell.includes("@"));
  return cells.length ? cells.flatMap((cell) => addressesInCell(cell.trim())) : [entry];
}

/** `Doe, Jo <jo@example.com>` is one person, though a comma otherwise parts two. */
const withoutDisplayNames = (text: string) =>
  text.replace(/(^|[,;\n\t])(?:\s*"[^"\n]*"\s*|[^@<;\n\t]*)<([^<>\n]*)>/g, "$1$2");

export function parseRecipients(text: string): Checked<string[]> {
  const entries = withoutDisplayNames(text.replace(/[\u200b-\u200f\u202a-\u202e\ufeff]/g, ""))
    .split(/[,;\r\n]/)
    .map((entry) => entry.trim())
    .filter(Boolean);
  return check(recipientsSchema, entries.flatMap(addressesIn));
}
