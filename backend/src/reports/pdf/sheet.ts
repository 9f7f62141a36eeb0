// The flow of a document: rows of cells that go down the page and carry on over the next.
import { sumOf } from "../lists";
import type { Jpegs } from "../outline/types";
import { RULE } from "../palette";
import { PAGE, WIDTH } from "./styles";
import type { Block, Doc } from "./type";

export interface Cell {
  /** From the left margin. */
  x: number;
  blocks: Block[];
}

export const heightOf = (blocks: Block[]) => sumOf(blocks, ({ height }) => height);

export const gap = (height: number): Block => ({ height, draw: () => undefined });

export function drawAll(blocks: Block[], x: number, top: number) {
  let y = top;
  for (const block of blocks) {
    block.draw(x, y);
    y += block.height;
  }
}

/** Several cells as one block, which stays on one page. */
export const together = (cells: Cell[]): Block => ({
  height: Math.max(...cells.map(({ blocks }) => heightOf(blocks))),
  draw: (left, y) => cells.forEach(({ x, blocks }) => drawAll(blocks, left + x, y)),
});

/** A row no taller than this moves whole to the next page; a taller one is split. */
const KEEP_WHOLE = 230;

export class Sheet {
  y = PAGE.top;
  /** Drawn at the top of each further page: a table's column heads, or "continued". */
  repeated: Block | null = null;
  /** Headings wait here for the row below them, so that none ends a page. */
  private waiting: Block[] = [];
  private frames: { id: string; page: number; x: number; y: number; fit: [number, number] }[] = [];

  constructor(readonly doc: Doc) {}

  get room() {
    return PAGE.bottom - this.y - heightOf(this.waiting);
  }

  newPage() {
    this.doc.addPage();
    this.y = PAGE.top;
    if (this.repeated && !this.waiting.length) this.put(this.repeated);
  }

  withNext(...blocks: Block[]) {
    this.waiting.push(...blocks);
  }

  add(...blocks: Block[]) {
    this.row([{ x: 0, blocks }]);
  }

  row(cells: Cell[]) {
    const { height } = together(cells);
    const opening = Math.max(...cells.map(({ blocks }) => heightOf(blocks.slice(0, 4))));
    if ((height <= KEEP_WHOLE ? height : opening) > this.room) this.newPage();
    for (const block of this.waiting.splice(0)) this.put(block);

    let rest = this.fill(cells);
    while (rest.length) {
      this.newPage();
      rest = this.fill(rest);
    }
  }

  /** A hairline under the last row. It may sit in the bottom margin, and never opens a page. */
  rule(spacing: number) {
    hairline(this.doc).draw(PAGE.left, this.y + spacing);
    this.y += 2 * spacing;
  }

  /** Keeps a place for a photo that is still being shrunk. */
  frame(id: string, width: number, height: number): Block {
    const draw = (x: number, y: number) => {
      const page = this.doc.bufferedPageRange().count - 1;
      this.frames.push({ id, page, x, y, fit: [width, height] });
    };
    return { height, draw };
  }

  pastePhotos(jpegs: Jpegs) {
    for (const { id, page, x, y, fit } of this.frames) {
      const jpeg = jpegs.get(id);
      this.doc.switchToPage(page);
      if (jpeg) this.doc.image(Buffer.from(jpeg), x, y, { fit });
    }
  }

  private put(block: Block) {
    block.draw(PAGE.left, this.y);
    this.y += block.height;
  }

  /** Draws what fits on this page, at least one block of each cell, and returns what is left. */
  private fill(cells: Cell[]): Cell[] {
    const top = this.y;
    return cells.flatMap(({ x, blocks }) => {
      let y = top;
      for (const [index, block] of blocks.entries()) {
        if (index > 0 && y + block.height > PAGE.bottom) return { x, blocks: blocks.slice(index) };
        block.draw(PAGE.left + x, y);
        y += block.height;
        this.y = Math.max(this.y, y);
      }
      return [];
    });
  }
}

export const hairline = (doc: Doc, color = RULE, thickness = 0.5): Block => ({
  height: thickness,
  draw: (x, y) => void doc.rect(x, y, WIDTH, thickness).fill(color),
});
