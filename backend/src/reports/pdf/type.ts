// Sets text: measures it across fonts, breaks it into lines, and draws a line.
import { LineBreaker } from "linebreak";
import { sumOf } from "../lists";
import { graphemesOf, printable, runsOf, type Run } from "./fonts";

export type Doc = PDFKit.PDFDocument;

export interface Style {
  size: number;
  leading: number;
  color: string;
  bold?: boolean;
  tracking?: number;
  align?: "center" | "right";
}

/** Something that is never split across pages: a line of text, a photo, a chart. */
export interface Block {
  height: number;
  draw(x: number, y: number): void;
}

/** Noto Sans's capitals are this much of its size; a line centres them in its leading. */
const CAP_HEIGHT = 0.714;

function inFont(doc: Doc, { font }: Run, { size }: Style) {
  // pdfkit takes a parsed font, which spares parsing it for each report. Its typings don't say so.
  return doc.font(font as unknown as Buffer, size);
}

const runWidth = (doc: Doc, run: Run, style: Style) =>
  inFont(doc, run, style).widthOfString(run.text) + (style.tracking ?? 0) * run.text.length;

const measure = (doc: Doc, text: string, style: Style) =>
  sumOf(runsOf(text, style.bold), (run) => runWidth(doc, run, style));

export const widthOf = (doc: Doc, text: string, style: Style) =>
  measure(doc, printable(text).replaceAll("\n", " "), style);

function* wordsOf(paragraph: string) {
  const breaker = new LineBreaker(paragraph);
  for (let start = 0, next = breaker.nextBreak(); next; next = breaker.nextBreak()) {
    yield paragraph.slice(start, next.position);
    start = next.position;
  }
}

function wrap(doc: Doc, paragraph: string, style: Style, width: number): string[] {
  if (paragraph.length < 200 && measure(doc, paragraph, style) <= width) return [paragraph];

  const lines: string[] = [];
  let line = "";
  let used = 0;
  const add = (piece: string, pieceWidth: number) => {
    if (line && used + pieceWidth > width) {
      lines.push(line.trimEnd());
      [line, used] = ["", 0];
    }
    line += piece;
    used += pieceWidth;
  };
  for (const word of wordsOf(paragraph)) {
    const wordWidth = measure(doc, word, style);
    if (wordWidth <= width) add(word, wordWidth);
    else for (const grapheme of graphemesOf(word)) add(grapheme, measure(doc, grapheme, style));
  }
  return [...lines, line];
}

function lineBlock(doc: Doc, line: string, style: Style, width: number): Block {
  const { size, leading, color, bold, tracking, align } = style;
  return {
    height: leading,
    draw(left, top) {
      const slack = align ? width - measure(doc, line, style) : 0;
      const baseline = top + (leading + size * CAP_HEIGHT) / 2;
      let x = left + (align === "center" ? slack / 2 : slack);
      for (const run of runsOf(line, bold)) {
        inFont(doc, run, style).fillColor(color).text(run.text, x, baseline, {
          lineBreak: false,
          baseline: "alphabetic",
          characterSpacing: tracking,
        });
        x = doc.x;
      }
    },
  };
}

/** All of `text`, in as many lines as it takes. */
export const paragraph = (doc: Doc, text: string, style: Style, width: number): Block[] =>
  printable(text)
    .split("\n")
    .flatMap((part) => wrap(doc, part, style, width))
    .map((line) => lineBlock(doc, line, style, width));

/** The start of `text`, for places of fixed height whose text is given in full elsewhere. */
export function excerpt(doc: Doc, text: string, style: Style, width: number, most = 1): Block[] {
  const flat = printable(text).replace(/\s+/g, " ");
  const whole = wrap(doc, flat, style, width);
  const lines = whole.length > most ? wrap(doc, flat, style, width - style.size) : whole;
  return lines.slice(0, most).map((line, index) => {
    const isCut = index === most - 1 && lines.length > most;
    return lineBlock(doc, isCut ? `${line}…` : line, style, width);
  });
}
