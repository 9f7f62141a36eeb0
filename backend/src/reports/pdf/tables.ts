// The report's tables: the checklist, the doors by building, and the audit trail.
import { formatCount } from "@walkthrough/core";
import { sumOf } from "../lists";
import type { BuildingRow, Outline } from "../outline/types";
import { TONES } from "../palette";
import { label, tagCell } from "./marks";
import { gap, hairline, together, type Cell, type Sheet } from "./sheet";
import { INDENT, TYPE, WIDTH } from "./styles";
import { paragraph, type Style } from "./type";

type Column = [title: string, width: number, align?: "right"];

const ASIDE: Style = { ...TYPE.small, leading: TYPE.body.leading };

/** Opens a table whose heads repeat on each page, and returns the way to set a row's cells. */
function table(sheet: Sheet, columns: Column[]) {
  const { doc } = sheet;
  const placed = columns.map(([title, width, align], index) => ({
    title,
    align,
    x: sumOf(columns.slice(0, index), ([, before]) => before),
    width: align ? width : width - 8,
  }));
  const heads = placed.map(({ title, x, width, align }) => ({
    x,
    blocks: label(doc, title, width, { align }),
  }));
  sheet.repeated = together([{ x: 0, blocks: [together(heads), gap(2), hairline(doc), gap(3)] }]);
  sheet.withNext(sheet.repeated);

  return (...values: [string, Style][]): Cell[] =>
    placed.map(({ x, width, align }, index) => {
      const [text, style] = values[index] ?? ["", TYPE.body];
      return { x, blocks: paragraph(doc, text, { ...style, align }, width) };
    });
}

function addRow(sheet: Sheet, cells: Cell[]) {
  sheet.row(cells);
  sheet.rule(2.25);
}

export function drawChecklist(sheet: Sheet, lines: Outline["checklist"]) {
  const resultWidth = INDENT - 10;
  const cellsOf = table(sheet, [
    ["No.", 28],
    ["Item", WIDTH - 136],
    ["Time", 54, "right"],
    ["", 10],
    ["Result", resultWidth],
  ]);
  lines.forEach(({ position, section, text, isFollowUp, result, time }, index) => {
    if (section !== (lines[index - 1]?.section ?? null)) {
      const style = { ...TYPE.strong, color: TONES.good.text };
      sheet.withNext(
        gap(5),
        ...paragraph(sheet.doc, section ?? "Other items", style, WIDTH),
        gap(3),
      );
    }
    const wording = isFollowUp ? `Follow-up: ${text}` : text;
    addRow(sheet, [
      ...cellsOf(
        [String(position), ASIDE],
        [wording, result.tone === "bad" ? TYPE.strong : TYPE.body],
        [time, ASIDE],
      ),
      tagCell(sheet.doc, result, WIDTH - resultWidth),
    ]);
  });
}

export function drawDoors(sheet: Sheet, { buildings, coverage }: Outline) {
  const { doc } = sheet;
  const titles = ["Doors", "No finding", "With a finding", "Unchecked"];
  const cellsOf = table(sheet, [
    ["Building", WIDTH - 4 * 84],
    ...titles.map((title): Column => [title, 84, "right"]),
  ]);
  const countsOf = (row: BuildingRow) => [row.doors, row.clean, row.findings, row.unchecked.length];
  const add = (name: string, counts: number[], style: Style) =>
    addRow(
      sheet,
      cellsOf(
        [name, style],
        ...counts.map((n): [string, Style] => [n ? formatCount(n) : "–", style]),
      ),
    );

  for (const row of buildings) add(row.name, countsOf(row), TYPE.body);
  const totals = titles.map((_, index) => sumOf(buildings, (row) => countsOf(row)[index] ?? 0));
  if (buildings.length > 1) add("All buildings", totals, TYPE.strong);

  sheet.repeated = null;
  const incomplete = buildings.filter(({ unchecked }) => unchecked.length);
  if (!incomplete.length) return;
  sheet.withNext(gap(12), ...paragraph(doc, "Unchecked doors", TYPE.strong, WIDTH));
  sheet.withNext(...paragraph(doc, `Reason: ${coverage.reason ?? "none given"}`, TYPE.body, WIDTH));
  for (const { name, doors, unchecked } of incomplete) {
    const which = doors > 1 && unchecked.length === doors ? "Every door" : unchecked.join(", ");
    sheet.row([
      {
        x: 0,
        blocks: [gap(4), ...paragraph(doc, name, { ...TYPE.small, bold: true }, INDENT + 10)],
      },
      {
        x: INDENT + 18,
        blocks: [gap(4), ...paragraph(doc, which, TYPE.small, WIDTH - INDENT - 18)],
      },
    ]);
  }
}

export function drawTrail(sheet: Sheet, trail: Outline["trail"]) {
  const cellsOf = table(sheet, [
    ["When", 108],
    ["Who", 116],
    ["What", WIDTH - 224],
  ]);
  for (const { when, who, what } of trail) {
    addRow(sheet, cellsOf([when, ASIDE], [who, TYPE.body], [what, TYPE.body]));
  }
}
