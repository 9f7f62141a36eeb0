// Pasted text as lines of cells, with the bullets, numbers and tick boxes of paper taken off.

export interface PastedLine {
  /** By column. A cell that held only a marker or a blank to fill in is empty. */
  cells: string[];
  /** The cells that have words. */
  words: string[];
  /** It began with a bullet, a number or a tick box. */
  listed: boolean;
  afterBlank: boolean;
}

const BULLET = /[•◦▪▫■□●○‣⁃·§Ø➢➤→☐☑☒✓✔❑\uf020-\uf0ff]\ufe0f?|\[[ x]?\]|\( ?\)|_{2,}/;
const SPACED = /[-–—*+]|\(?(?:\d{1,4}(?:\.\d+)*|[a-z]|[ivx]{2,5})[.)]/;
/** `1.5 m of clearance` is not a number in a list, so these count only in a cell of their own. */
const ALONE = /^(?:\d{1,4}(?:\.\d+)*|o)$/;
const MARKER = new RegExp(`^(?:(?:${BULLET.source})\\s*|(?:${SPACED.source})(?:\\s+|$))+`, "i");
const TIGHT_NUMBER = /^\d{1,4}[.)](?=\p{L})/u;
const ANSWER_SPACE = /^(?:[\s_☐□/|.=*-]|pass|fail|n\/a|yes|no|true|false|\b[xyn]\b)*$/i;
/** What paper has after an item's words: a line to write on, or `Yes / No` to ring. */
const ANSWER_AFTER =
  / ?_{3,}$| \(?(?:[☐□] ?)?(?:pass|yes|y) ?[/☐□][ /☐□]{0,3}(?:fail|no|n)(?:[ /☐□]{1,5}n\/?a)?(?: ?[☐□])?\)?$/i;
/** Bold, as a chat or a Markdown file has it. */
const STARRED = /\*\*(\S(?:[^*\n]*\S)?)\*\*/g;
/** A spreadsheet quotes a cell that has a line break in it. */
const BROKEN_CELL = /(?<=^|\t)"((?:[^"\n]|"")*\n(?:[^"]|"")*)"(?=\t|$)/gm;

function readLine(line: string, afterBlank: boolean): PastedLine {
  const raw = line.split("\t").map((cell) => cell.replace(/\s+/g, " ").trim());
  const bare = raw.map((cell) => cell.replace(MARKER, "").replace(TIGHT_NUMBER, ""));
  const first = raw.findIndex(Boolean);
  const cells = bare.map((cell, column) =>
    (column === first && ALONE.test(cell)) || ANSWER_SPACE.test(cell)
      ? ""
      : cell.replace(ANSWER_AFTER, ""),
  );
  const listed = bare[first] !== raw[first] || ALONE.test(raw[first] ?? "");
  return { cells, words: cells.filter(Boolean), listed, afterBlank };
}

export function pastedLines(pasted: string): PastedLine[] {
  const lines = pasted
    .normalize("NFC")
    .replace(/[\u200b\u00ad\ufeff]/g, "")
    .replace(/\r\n?|[\v\f\u2028\u2029]/g, "\n")
    .replace(/^(?:> ?)+/gm, "")
    .replace(STARRED, "$1")
    .replace(BROKEN_CELL, (_, cell: string) => cell.replaceAll('""', '"').replaceAll("\n", " "))
    .split("\n");
  return lines
    .map((line, index) => readLine(line, !lines[index - 1]?.trim()))
    .filter(({ words }) => words.length > 0);
}
