// Small parts that recur: tags, labels and a panel's ground.
import type { Tag } from "../outline/types";
import { TONES } from "../palette";
import { drawAll, heightOf, type Cell } from "./sheet";
import { INDENT, TYPE, WIDTH } from "./styles";
import { excerpt, paragraph, widthOf, type Block, type Doc, type Style } from "./type";

const TAG: Style = { ...TYPE.body, size: 7.5, bold: true };

function capsule(doc: Doc, { label, tone }: Tag, width: number): Block {
  const { text, tint } = TONES[tone];
  const words = paragraph(doc, label, { ...TAG, color: text, align: "center" }, width);
  return {
    height: TAG.leading,
    draw(x, y) {
      doc.roundedRect(x, y + 1, width, TAG.leading - 2, 6).fill(tint);
      drawAll(words, x, y);
    },
  };
}

/** In the margin column, where every tag has the same width. */
export const tagCell = (doc: Doc, tag: Tag, x = 0): Cell => ({
  x,
  blocks: [capsule(doc, tag, INDENT - 10)],
});

/** Tags set against the right margin, and the edge that text beside them must stop at. */
export function markCells(doc: Doc, marks: Tag[]): { cells: Cell[]; edge: number } {
  let edge = WIDTH;
  const cells = marks.toReversed().map((mark) => {
    const style: Style = { ...TAG, color: TONES[mark.tone].text };
    const x = edge - widthOf(doc, mark.label, style) - 1;
    edge = x - 10;
    return { x, blocks: paragraph(doc, mark.label, style, WIDTH) };
  });
  return { cells, edge };
}

export const label = (doc: Doc, text: string, width: number, style: Partial<Style> = {}) =>
  excerpt(doc, text.toUpperCase(), { ...TYPE.label, ...style }, width);

export function panel(
  doc: Doc,
  blocks: Block[],
  width: number,
  color: string,
  padding = 10,
): Block {
  const height = heightOf(blocks) + 2 * padding;
  return {
    height,
    draw(x, y) {
      doc.roundedRect(x, y, width, height, 5).fill(color);
      drawAll(blocks, x + 12, y + padding);
    },
  };
}
