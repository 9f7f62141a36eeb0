// Reads a PDF back as its reader would see it: the text of each page, and its photos.
import { extractImages, getDocumentProxy } from "unpdf";

interface PdfImage {
  page: number;
  width: number;
  height: number;
  /** Red, green and blue at a point, given as shares of the width and height. */
  colorAt(across: number, down: number): number[];
}

export interface PdfContent {
  /** With each run of white space, line ends included, as one space. */
  pages: string[];
  text: string;
  /** Text that reaches past the page's margins. */
  strays: string[];
  images(): Promise<PdfImage[]>;
}

const MARGIN = 20;

// PDF.js trims each font's buffer with this, which Node 20 lacks, and then skips the page's images.
if (!("transferToFixedLength" in ArrayBuffer.prototype)) {
  // eslint-disable-next-line no-extend-native -- a polyfill, in tests only
  Object.defineProperty(ArrayBuffer.prototype, "transferToFixedLength", { value: trim });
}
function trim(this: ArrayBuffer, length: number) {
  return this.slice(0, length);
}

export async function readPdf(bytes: Uint8Array): Promise<PdfContent> {
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { stopAtErrors: true });
  const pages: string[] = [];
  const strays: string[] = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const { width } = page.getViewport({ scale: 1 });
    const items = (await page.getTextContent()).items.filter((item) => "str" in item);
    pages.push(
      items
        .map(({ str, hasEOL }) => str + (hasEOL ? " " : ""))
        .join("")
        .replace(/\s+/g, " "),
    );
    for (const { str, transform, width: length } of items) {
      if (transform[4] + length > width - MARGIN || transform[5] < MARGIN) strays.push(str);
    }
  }

  async function images() {
    const found: PdfImage[] = [];
    for (let page = 1; page <= pdf.numPages; page++) {
      for (const { data, width, height, channels } of await extractImages(pdf, page)) {
        const colorAt = (across: number, down: number) => {
          const at = (Math.floor(down * height) * width + Math.floor(across * width)) * channels;
          return [...data.subarray(at, at + 3)];
        };
        found.push({ page, width, height, colorAt });
      }
    }
    return found;
  }
  return { pages, text: pages.join("\n"), strays, images };
}
