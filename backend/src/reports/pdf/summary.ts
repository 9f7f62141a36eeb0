// Page one: who, where and when, then what is wrong. It never runs over: a list that is too long
// says how many more there are, and the following pages have every entry in full.
import { formatCount } from "@walkthrough/core";
import type { Entry, Outline } from "../outline/types";
import { INK, TONES } from "../palette";
import { charts } from "./charts";
import { label, markCells, panel, tagCell } from "./marks";
import { gap, hairline, heightOf, together, type Sheet } from "./sheet";
import { INDENT, TYPE, WIDTH } from "./styles";
import { excerpt, paragraph, type Block, type Doc } from "./type";

const FACT_COLUMNS = [0, 172, 312, 452, WIDTH + 10];
const DOOR_COLUMN = 58;
const LINE_HEIGHT = 18.5;

function masthead(doc: Doc, outline: Outline): Block[] {
  const { facility, template, dates, revision, facts, verdict } = outline;
  const { text, tint } = TONES[verdict.tone];
  const title = facility.length > 36 ? TYPE.figure : TYPE.title;
  return [
    together([
      { x: 0, blocks: label(doc, "Walkthrough report", WIDTH, { color: TONES.good.text }) },
      { x: 0, blocks: label(doc, `Revision ${revision}`, WIDTH, { align: "right" }) },
    ]),
    gap(2),
    ...excerpt(doc, facility, title, WIDTH, 3),
    ...excerpt(doc, `${template} · ${dates.long}`, TYPE.lead, WIDTH, 3),
    gap(9),
    hairline(doc, TONES.good.solid, 2),
    gap(8),
    together(
      facts.map((fact, index) => {
        const [x = 0, end = WIDTH] = FACT_COLUMNS.slice(index);
        const width = end - x - 10;
        return {
          x,
          blocks: [
            ...label(doc, fact.label, width),
            ...excerpt(doc, fact.value, TYPE.strong, width, 3),
          ],
        };
      }),
    ),
    gap(11),
    panel(
      doc,
      paragraph(doc, verdict.label, { ...TYPE.heading, color: text }, WIDTH - 24),
      WIDTH,
      tint,
      7,
    ),
    gap(9),
    charts(doc, outline),
  ];
}

function listHead(doc: Doc, title: string, remark = ""): Block[] {
  const aside = { ...TYPE.small, leading: TYPE.strong.leading, align: "right" as const };
  return [
    gap(13),
    together([
      { x: 0, blocks: excerpt(doc, title, { ...TYPE.strong, size: 10.5 }, WIDTH) },
      { x: 0, blocks: excerpt(doc, remark, aside, WIDTH) },
    ]),
    gap(3),
    hairline(doc, INK, 0.75),
  ];
}

function line(doc: Doc, { tag, door, title, marks }: Entry): Block[] {
  const { cells, edge } = markCells(doc, marks);
  const x = INDENT + (door ? DOOR_COLUMN : 0);
  const row = together([
    tagCell(doc, tag),
    { x: INDENT, blocks: excerpt(doc, door ?? "", TYPE.strong, DOOR_COLUMN - 4) },
    { x, blocks: excerpt(doc, title, TYPE.body, edge - x) },
    ...cells,
  ]);
  return [gap(2), row, gap(2), hairline(doc)];
}

function caveatList(doc: Doc, caveats: string[]): Block[] {
  const lines = caveats.flatMap((caveat) => [gap(3), ...excerpt(doc, caveat, TYPE.body, WIDTH, 2)]);
  return caveats.length ? [...listHead(doc, "About this report"), ...lines] : [];
}

/** Deals the lines out in turn, with more for the lists that come first. */
function shareOut(lines: number, wanted: number[]): number[] {
  const given = wanted.map(() => 0);
  for (let left = lines, round = 0; left > 0 && round < lines; round++) {
    wanted.forEach((most, index) => {
      const extra = Math.min(left, most - (given[index] ?? 0), round ? wanted.length - index : 1);
      given[index] = (given[index] ?? 0) + extra;
      left -= extra;
    });
  }
  return given;
}

export function drawSummary(sheet: Sheet, outline: Outline) {
  const { doc } = sheet;
  const { findings, failures, sinceLast } = outline;
  sheet.y = 44;
  sheet.add(...masthead(doc, outline));

  const lists = [
    { head: findings.length ? listHead(doc, "Findings at doors") : [], entries: findings },
    { head: failures.length ? listHead(doc, "Failed items") : [], entries: failures },
    {
      head: sinceLast
        ? listHead(doc, `Since the last walk: ${sinceLast.summary}`, sinceLast.date)
        : [],
      entries: sinceLast?.resolved ?? [],
    },
  ];
  const caveats = caveatList(doc, outline.caveats);
  const room = sheet.room - heightOf([...lists.flatMap(({ head }) => head), ...caveats]);
  const shares = shareOut(
    Math.floor(room / LINE_HEIGHT),
    lists.map(({ entries }) => entries.length),
  );

  lists.forEach(({ head, entries }, index) => {
    const share = shares[index] ?? 0;
    const shown = share < entries.length ? entries.slice(0, Math.max(0, share - 1)) : entries;
    sheet.add(...head, ...shown.flatMap((entry) => line(doc, entry)));
    if (shown === entries) return;
    const more = `${formatCount(entries.length - shown.length)} more on the following pages`;
    sheet.row([{ x: INDENT, blocks: [gap(3), ...excerpt(doc, more, TYPE.small, WIDTH)] }]);
  });
  sheet.add(...caveats);
}
