// Opens a font for pdfkit. fontkit embeds it, but HarfBuzz turns text into placed glyphs,
// since fontkit's own shaping takes as long as all the rest of drawing a report.
import { create, type Font } from "fontkit";
import * as hb from "harfbuzzjs";

const buffer = new hb.Buffer();

/** As much of fontkit's `GlyphRun` as pdfkit reads. pdfkit scales the positions in place. */
function shape(shaper: hb.Font, features: hb.Feature[], text: string) {
  const characters = Array.from(text, (character) => character.codePointAt(0) ?? 0);
  buffer.clearContents();
  buffer.setClusterLevel(hb.ClusterLevel.MONOTONE_CHARACTERS);
  buffer.addCodePoints(characters);
  buffer.guessSegmentProperties();
  hb.shape(shaper, buffer, features);

  const positions = buffer.getGlyphPositions();
  return {
    positions,
    glyphs: buffer.getGlyphInfos().map(({ codepoint: id, cluster }, index, all) => ({
      id,
      advanceWidth: shaper.glyphHAdvance(id),
      // What a reader gets who copies the glyph.
      codePoints: characters.slice(cluster, all[index + 1]?.cluster),
    })),
    get advanceWidth() {
      return positions.reduce((sum, { xAdvance }) => sum + xAdvance, 0);
    },
  };
}

export function openFont(file: Buffer, featuresOff: string[]): Font {
  const features = featuresOff.map((tag) => new hb.Feature(tag, 0));
  const shaper = new hb.Font(new hb.Face(new hb.Blob(file)));
  return Object.assign(create(file) as Font, {
    layout: (text: string) => shape(shaper, features, text),
  });
}
