// An entry in full: its title, its notes, and its photos with their captions.
import { sumOf } from "../lists";
import type { Entry, Figure } from "../outline/types";
import { PANEL, RULE, TONES } from "../palette";
import { markCells, tagCell } from "./marks";
import { drawAll, gap, heightOf, together, type Sheet } from "./sheet";
import { INDENT, TYPE, WIDTH } from "./styles";
import { excerpt, paragraph, type Block, type Doc } from "./type";

const TEXT_WIDTH = WIDTH - INDENT;
const GUTTER = 8;
const CAPTION = { ...TYPE.small, size: 7, leading: 9.5 };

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

/** Width over height. A photo beyond these bounds is shown whole inside them, never cropped. */
const aspectOf = ({ content }: Figure) =>
  typeof content === "string" ? 4 / 3 : Math.min(2, Math.max(0.75, content.width / content.height));

function frame(sheet: Sheet, { content }: Figure, width: number, height: number): Block {
  if (typeof content !== "string") return sheet.frame(content.id, width, height);
  const { doc } = sheet;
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

/** The photos of a row share one height, so upright and wide ones sit together without gaps. */
function galleryRow(sheet: Sheet, figures: Figure[], columnWidth: number): Block {
  const height = (columnWidth * figures.length) / sumOf(figures, aspectOf);
  return together(
    figures.map((figure, index) => {
      const width = height * aspectOf(figure);
      return {
        x: height * sumOf(figures.slice(0, index), aspectOf) + index * GUTTER,
        blocks: [
          gap(7),
          frame(sheet, figure, width, height),
          gap(3),
          ...excerpt(sheet.doc, figure.caption, CAPTION, width, 2),
        ],
      };
    }),
  );
}

function gallery(sheet: Sheet, figures: Figure[], columns: number): Block[] {
  const width = (TEXT_WIDTH - GUTTER * (columns - 1)) / columns;
  return Array.from({ length: Math.ceil(figures.length / columns) }, (_, row) =>
    galleryRow(sheet, figures.slice(row * columns, (row + 1) * columns), width),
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
    ...gallery(sheet, entry.figures, photoColumns),
  ];
  sheet.row([tagCell(doc, entry.tag), { x: INDENT, blocks }, ...cells]);
  sheet.rule(7);
}
