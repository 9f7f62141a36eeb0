// An entry in full: its title, its notes, and its photos with their captions.
import type { Entry, Figure } from "../outline/types";
import { PANEL, RULE, TONES } from "../palette";
import { markCells, tagCell } from "./marks";
import { drawAll, gap, heightOf, together, type Sheet } from "./sheet";
import { INDENT, TYPE, WIDTH } from "./styles";
import { excerpt, paragraph, type Block, type Doc } from "./type";

const TEXT_WIDTH = WIDTH - INDENT;
const GUTTER = 8;

function note(doc: Doc, { text, byline }: Entry["notes"][number]): Block[] {
  const width = TEXT_WIDTH - 10;
  const lines = [
    ...paragraph(doc, text, TYPE.body, width),
    ...paragraph(doc, byline, TYPE.small, width),
  ];
  const quoted = lines.map(({ height, draw }): Block => ({
    height,
    draw(x, y) {
      doc.rect(x, y, 1.5, height + 0.2).fill(RULE);
      draw(x + 10, y);
    },
  }));
  return [gap(5), ...quoted];
}

/** A photo is shown whole, never cropped, and is no taller than an upright one from a phone. */
function frame(doc: Doc, content: Figure["content"], width: number): Block {
  if (typeof content !== "string") {
    const height = width * Math.min(content.height / content.width, 4 / 3);
    const { buffer, byteOffset, byteLength } = content.jpeg;
    const jpeg = Buffer.from(buffer, byteOffset, byteLength);
    return { height, draw: (x, y) => void doc.image(jpeg, x, y, { fit: [width, height] }) };
  }
  const height = width * 0.75;
  const style = { ...TYPE.small, color: TONES.warning.text, align: "center" as const };
  const why = paragraph(doc, content, style, width - 16);
  return {
    height,
    draw(x, y) {
      doc.save().rect(x, y, width, height).lineWidth(0.75).dash(3, { space: 3 });
      doc.fillAndStroke(PANEL, TONES.warning.solid).restore();
      drawAll(why, x + 8, y + (height - heightOf(why)) / 2);
    },
  };
}

function gallery(doc: Doc, figures: Figure[], columns: number): Block[] {
  const width = (TEXT_WIDTH - GUTTER * (columns - 1)) / columns;
  const caption = { ...TYPE.small, size: 7, leading: 9.5 };
  return Array.from({ length: Math.ceil(figures.length / columns) }, (_, row) =>
    together(
      figures.slice(row * columns, (row + 1) * columns).map((figure, column) => ({
        x: column * (width + GUTTER),
        blocks: [
          gap(7),
          frame(doc, figure.content, width),
          gap(3),
          ...excerpt(doc, figure.caption, caption, width, 2),
        ],
      })),
    ),
  );
}

export function drawEntry(sheet: Sheet, entry: Entry, photoColumns: number) {
  const { doc } = sheet;
  const { cells, edge } = markCells(doc, entry.marks);
  const title = entry.door ? `${entry.door} · ${entry.title}` : entry.title;
  const blocks = [
    ...paragraph(doc, title, TYPE.strong, edge - INDENT),
    ...entry.details.flatMap((detail) => paragraph(doc, detail, TYPE.small, TEXT_WIDTH)),
    ...entry.notes.flatMap((each) => note(doc, each)),
    ...gallery(doc, entry.figures, photoColumns),
  ];
  sheet.row([tagCell(doc, entry.tag), { x: INDENT, blocks }, ...cells]);
  sheet.rule(7);
}
