// Page one: the masthead, then what is wrong. It never runs over: a list that is too long
// says how many more there are, and the following pages have every entry in full.
import { formatCount } from "@walkthrough/core";
import { present, sumOf } from "../lists";
import type { Headline, Outline } from "../outline/types";
import { INK } from "../palette";
import { markCells, tagCell } from "./marks";
import { masthead } from "./masthead";
import { gap, hairline, heightOf, together, type Sheet } from "./sheet";
import { INDENT, TYPE, WIDTH } from "./styles";
import { excerpt, type Block, type Doc } from "./type";

const DOOR_COLUMN = 58;
/** Room for the line that says how many more there are. */
const MORE_HEIGHT = 15;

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

function line(doc: Doc, { tag, door, title, marks, remarks }: Headline): Block[] {
  const { cells, edge } = markCells(doc, marks);
  const x = INDENT + (door ? DOOR_COLUMN : 0);
  const row = together([
    tagCell(doc, tag),
    { x: INDENT, blocks: excerpt(doc, door ?? "", TYPE.strong, DOOR_COLUMN - 4) },
    { x, blocks: excerpt(doc, title, TYPE.body, edge - x) },
    ...cells,
  ]);
  const below = remarks.flatMap((remark) => excerpt(doc, remark, TYPE.small, WIDTH - x));
  return [gap(2), row, together([{ x, blocks: below }]), gap(2), hairline(doc)];
}

function caveatList(doc: Doc, caveats: string[]): Block[] {
  const lines = caveats.flatMap((caveat) => [gap(3), ...excerpt(doc, caveat, TYPE.body, WIDTH, 2)]);
  return caveats.length ? [...listHead(doc, "About this report"), ...lines] : [];
}

interface List {
  head: Block[];
  lines: Headline[];
  /** Those of `lines` that have found room, from the first. */
  shown: Block[][];
}

/** Deals the room out in turn, with more for the lists that come first. */
function shareOut(doc: Doc, lists: List[], room: number) {
  let left = room;
  const deal = ({ lines, shown }: List) => {
    const next = lines[shown.length];
    if (!next) return false;
    const blocks = line(doc, next);
    const cost = heightOf(blocks) - (next === lines.at(-1) ? MORE_HEIGHT : 0);
    if (cost > left) return false;
    left -= cost;
    shown.push(blocks);
    return true;
  };
  const turns = lists.flatMap((_, index) => lists.slice(0, lists.length - index));
  let isDealing = true;
  while (isDealing) isDealing = turns.map(deal).includes(true);
}

export function drawSummary(sheet: Sheet, outline: Outline) {
  const { doc } = sheet;
  const { findings, failures, resolved } = outline.headlines;
  const { sinceLast } = outline;
  sheet.y = 44;
  sheet.add(...masthead(doc, outline));

  const lists: List[] = present([
    findings.length && { head: listHead(doc, "Findings at doors"), lines: findings },
    failures.length && { head: listHead(doc, "Failed items"), lines: failures },
    sinceLast && {
      head: listHead(doc, `Since the last walk: ${sinceLast.summary}`, sinceLast.date),
      lines: resolved,
    },
  ]).map((list) => ({ ...list, shown: [] }));
  const caveats = caveatList(doc, outline.caveats);
  const fixed = sumOf(lists, ({ head, lines }) => heightOf(head) + (lines.length && MORE_HEIGHT));
  shareOut(doc, lists, sheet.room - fixed - heightOf(caveats));

  for (const { head, lines, shown } of lists) {
    sheet.add(...head, ...shown.flat());
    const rest = sumOf(lines.slice(shown.length), ({ count }) => count);
    if (!rest) continue;
    const more = `${formatCount(rest)} more on the following pages`;
    sheet.row([{ x: INDENT, blocks: [gap(3), ...excerpt(doc, more, TYPE.small, WIDTH)] }]);
  }
  sheet.add(...caveats);
}
