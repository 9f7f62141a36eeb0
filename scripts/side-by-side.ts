// Lays screenshots of one size out in rows, as one picture.
import sharp from "sharp";

const GAP = 16;

export async function sideBySide(shots: Buffer[], columns: number, file: string) {
  const { width, height } = await sharp(shots[0]).metadata();
  const [across, down] = [width + GAP, height + GAP];
  const rows = Math.ceil(shots.length / columns);
  const size = { width: columns * across + GAP, height: rows * down + GAP };
  const placed = shots.map((input, at) => ({
    input,
    left: GAP + (at % columns) * across,
    top: GAP + Math.floor(at / columns) * down,
  }));
  await sharp({ create: { ...size, channels: 3, background: "#2A2A32" } })
    .composite(placed)
    .png({ palette: true })
    .toFile(file);
}
