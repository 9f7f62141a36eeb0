// Draws the app's icons, its splash picture and Night's glows into assets/.
import { fileURLToPath } from "node:url";
import sharp from "sharp";
import { glows, palettes } from "../src/theme/tokens";

const { ground, tones } = palettes.night;

/** A roll-up door with a tick across it, centred in a square of 1,000 and scaled about its middle. */
const door = (scale: number) => `
  <g transform="translate(500 500) scale(${scale}) translate(-500 -500)" fill="none"
     stroke="${tones.accent.ink}" stroke-linecap="round" stroke-linejoin="round">
    <path d="M220 770V300q0-70 70-70h420q70 0 70 70v470" stroke-width="64"/>
    <path d="M328 338h344M328 424h344" stroke-width="40" opacity=".6"/>
    <path d="M372 622l92 92 178-184" stroke-width="76"/>
  </g>`;

function glowing(height: number, strength = 1): string {
  const circles = glows.map(
    ({ color, x, y, reach }, index) => `
    <radialGradient id="glow${index}">
      <stop stop-color="${color}"/><stop offset=".5" stop-color="${color}" stop-opacity=".5"/>
      <stop offset="1" stop-color="${color}" stop-opacity="0"/>
    </radialGradient>
    <circle cx="${x * 1000}" cy="${y * height}" r="${reach * 1000 * strength}" fill="url(#glow${index})"/>`,
  );
  return `<rect width="1000" height="${height}" fill="${ground}"/>${circles.join("")}`;
}

async function draw(
  name: string,
  width: number,
  body: string,
  { height = 1000, opaque = false } = {},
) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1000 ${height}">${body}</svg>`;
  const picture = sharp(Buffer.from(svg)).resize({ width });
  await (opaque ? picture.removeAlpha() : picture)
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url)));
}

await draw("icon", 1024, glowing(1000, 1.2) + door(1), { opaque: true });
// Android's masks keep only the middle 61% of an adaptive icon.
await draw("adaptive-icon", 1024, door(0.66));
await draw("splash", 640, door(1));
await draw(
  "favicon",
  96,
  `<rect width="1000" height="1000" rx="220" fill="${ground}"/>${door(1.15)}`,
);
await draw("glows", 120, glowing(2160, 1.1), { height: 2160, opaque: true });
