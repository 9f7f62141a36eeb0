// Reads a checklist pasted from a word processor, a spreadsheet or an email. Whatever it does not
// take as an item or a heading comes back in `skipped`, so the preview can show it.
import Papa from "papaparse";
import { pastedLines, type PastedLine } from "./pasted-lines";

interface PastedItem {
  text: string;
  section: string | null;
  hint: string | null;
}

export interface PastedChecklist {
  title: string | null;
  items: PastedItem[];
  skipped: string[];
}

const COLUMN_NAMES = {
  section: /^(section|category|area|group|location)s?$/i,
  text: /^((checklist |inspection )?item|task|check|question|description)s?$/i,
  hint: /^(hint|note|detail|instruction|comment)s?$/i,
};
type Columns = Record<keyof typeof COLUMN_NAMES, number>;

const MAIL_FRAME =
  /^(?:(?:from|to|cc|sent|date|subject): |(?:hi|hello|dear)\b.*[,!]$|sent from my |on .* wrote:$)/i;
const LEAD_IN = /^(?:here['’]s|(?:here|below|attached) (?:is|are)) /i;
const PAPER_FRAME = /^(?:page \d+(?: of \d+)?$|(?:date|name|initials|signature):(?:$| _))/i;
const SIGN_OFF = /^(?:thanks|thank you|regards|best|cheers)(?: \w+)?[,.!]?$/i;

const textOf = (line: PastedLine) => line.words.join(" ");
const headingOf = (line: PastedLine) => textOf(line).replace(/^#+ |:$/g, "");
const isShouted = (text: string) => text === text.toUpperCase() && /\p{Lu}{3}/u.test(text);

function namedColumns({ cells }: PastedLine): Columns | null {
  const find = (name: RegExp) => cells.findIndex((cell) => name.test(cell));
  const { section, text, hint } = COLUMN_NAMES;
  return find(text) < 0 ? null : { section: find(section), text: find(text), hint: find(hint) };
}

/** With no header row, a first column that repeats or has gaps holds the sections. */
function guessedColumns(lines: PastedLine[]): Columns | null {
  const wide = lines.filter(({ words }) => words.length > 1);
  const [section = 0, text = 1] = wide[0]?.cells.flatMap((cell, at) => (cell ? [at] : [])) ?? [];
  const rows = lines.filter(({ cells }) => cells[text]);
  const repeats = new Set(wide.map(({ cells }) => cells[section])).size < wide.length;
  const hasGaps = wide.length > 0 && rows.some(({ cells, listed }) => !cells[section] && !listed);
  return repeats || hasGaps ? { section, text, hint: text + 1 } : null;
}

function readTable(above: PastedLine[], rows: PastedLine[], columns: Columns): PastedChecklist {
  const [title = null, ...skipped] = above.map(headingOf);
  const items: PastedItem[] = [];
  let section: string | null = null;
  for (const row of rows) {
    const text = row.cells[columns.text];
    section = row.cells[columns.section] || (text ? section : headingOf(row));
    if (text) items.push({ text, section, hint: row.cells[columns.hint] || null });
  }
  return { title, items, skipped };
}

type Role = "item" | "wrapped" | "heading" | "skipped";

function rolesOf(lines: PastedLine[]): Role[] {
  const isList = lines.filter(({ listed }) => listed).length * 4 > lines.length;
  const allShouted = lines.every((line) => isShouted(textOf(line)));
  const lastListed = lines.map(({ listed }) => listed).lastIndexOf(true);
  let signedOff = false;
  let previous: Role = "skipped";

  const roleOf = (line: PastedLine, index: number): Role => {
    const text = textOf(line);
    if (line.listed) return "item";
    signedOff ||= SIGN_OFF.test(text) && index > lastListed;
    if (signedOff || [MAIL_FRAME, LEAD_IN, PAPER_FRAME].some((frame) => frame.test(text))) {
      return "skipped";
    }
    if (/^#+ |:$/.test(text) || (isShouted(text) && !allShouted)) return "heading";
    if (!isList) return "item";
    const follows = !line.afterBlank && (previous === "item" || previous === "wrapped");
    if (follows && /^\p{Ll}/u.test(text)) return "wrapped";
    if (index < lastListed) return /[.!?]$/.test(text) && !follows ? "skipped" : "heading";
    return follows ? "item" : "skipped";
  };
  return lines.map((line, index) => (previous = roleOf(line, index)));
}

function readList(lines: PastedLine[]): PastedChecklist {
  const roles = rolesOf(lines);
  const checklist: PastedChecklist = { title: null, items: [], skipped: [] };
  const isOnlyHeading = roles.indexOf("heading") === roles.lastIndexOf("heading");
  let section: string | null = null;

  lines.forEach((line, index) => {
    const [text = "", ...hint] = line.words;
    const last = checklist.items.at(-1);
    const headsItems = roles[index + 1] === "item";
    const isFirst = !last && checklist.title === null;

    if (roles[index] === "item") {
      checklist.items.push({ text, section, hint: hint.join(" ") || null });
    } else if (roles[index] === "wrapped" && last) {
      last.text += ` ${textOf(line)}`;
    } else if (roles[index] === "heading" && isFirst && (isOnlyHeading || !headsItems)) {
      checklist.title = headingOf(line);
    } else if (roles[index] === "heading" && headsItems) {
      section = headingOf(line);
    } else {
      checklist.skipped.push(textOf(line));
    }
  });
  return checklist;
}

/** A saved sheet as a copied one. Commas part columns only under a header: items have them too. */
function withTabs(pasted: string): string {
  const isName = (cell: string) =>
    Object.values(COLUMN_NAMES).some((name) => name.test(cell.trim()));
  const sheet = ["\t", ";", ","]
    .map((delimiter) => Papa.parse<string[]>(pasted.replace(/\r\n?/g, "\n"), { delimiter }).data)
    .find((rows) => rows.some((cells) => cells.filter(isName).length > 1));
  const flat = (cell: string) => cell.replace(/\s+/g, " ");
  return sheet?.map((cells) => cells.map(flat).join("\t")).join("\n") ?? pasted;
}

export function parseChecklist(pasted: string): PastedChecklist {
  const lines = pastedLines(withTabs(pasted));
  const header = lines.findIndex(namedColumns);
  const named = lines[header] && namedColumns(lines[header]);
  if (named) return readTable(lines.slice(0, header), lines.slice(header + 1), named);

  const guessed = guessedColumns(lines);
  if (!guessed) return readList(lines);
  const first = lines.findIndex(({ words }) => words.length > 1);
  return readTable(lines.slice(0, first), lines.slice(first), guessed);
}
