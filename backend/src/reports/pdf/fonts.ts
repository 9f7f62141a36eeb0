// Chooses a font for each character by which one has its glyph. A font is read on first need,
// so the 10 MB Chinese one costs nothing until a report has a character that the others lack.
import { createRequire } from "node:module";
import { readFileSync } from "node:fs";
import type { Font } from "fontkit";
import { openFont } from "./shaping";

const require = createRequire(import.meta.url);

function lazyFont(path: string, featuresOff: string[] = []) {
  let font: Font | undefined;
  return () =>
    (font ??= openFont(
      readFileSync(require.resolve(`@expo-google-fonts/${path}.ttf`)),
      featuresOff,
    ));
}

/** With this feature, Noto Sans builds letters such as ị from parts, which can't be searched for. */
const COMPOSING = ["ccmp"];

const regular = lazyFont("noto-sans/400Regular/NotoSans_400Regular", COMPOSING);
const semibold = lazyFont("noto-sans/600SemiBold/NotoSans_600SemiBold", COMPOSING);
const FALLBACKS = [
  lazyFont("noto-emoji/400Regular/NotoEmoji_400Regular"),
  lazyFont("noto-sans-sc/400Regular/NotoSansSC_400Regular"),
];

const PLACEHOLDER = "\ufffd";
const PLAIN = /^[ -~\u00a0-\u00ff…]*$/;
const segmenter = new Intl.Segmenter("en");

export const graphemesOf = (text: string): string[] =>
  PLAIN.test(text) ? [...text] : Array.from(segmenter.segment(text), ({ segment }) => segment);

/** Drops what has no shape of its own, but keeps line breaks and the joiner inside an emoji. */
export const printable = (text: string): string =>
  text
    .normalize("NFC")
    .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, "\n")
    .replaceAll("\t", " ")
    .replace(/(?![\n\u200d])[\p{Cc}\p{Default_Ignorable_Code_Point}]/gu, "");

export interface Run {
  text: string;
  font: Font;
}

const covers = (font: Font, grapheme: string) =>
  [...grapheme].every((character) => font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0));

export function runsOf(text: string, bold = false): Run[] {
  const main = bold ? semibold : regular;
  if (PLAIN.test(text)) return [{ text, font: main() }];

  const runs: Run[] = [];
  for (const grapheme of graphemesOf(text)) {
    const covering = [main, ...FALLBACKS].find((font) => covers(font(), grapheme));
    const run = { text: covering ? grapheme : PLACEHOLDER, font: (covering ?? main)() };
    const last = runs.at(-1);
    if (last?.font === run.font) last.text += run.text;
    else runs.push(run);
  }
  return runs;
}
