// Shrinks a walk's photos for the page, each to its share of what an email can carry.
import { LIMITS, plural, type Photo } from "@walkthrough/core";
import pMap from "p-map";
import sharp from "sharp";
import type { Jpegs, Picture } from "./outline/types";

export type ReadFile = (key: string) => Promise<Buffer | null>;

/** Leaves a megabyte of an attachment's seven for text and fonts. */
const ALL_PHOTOS_BYTES = 6_000_000;
const ONE_PHOTO_BYTES = 65_000;
/** Below this a photo shows nothing useful, so more photos than fit at it are left out. */
const LEAST_BYTES = 8_000;
const MOST_PHOTOS = ALL_PHOTOS_BYTES / LEAST_BYTES;

/** A third of the phone's 1,600 px, so that the decoder can skip detail; 250 dpi as printed. */
const FULL_SIDE = 532;
/** What a pixel of an outdoor photo usually takes at this quality. */
const QUALITY = 72;
const BYTES_PER_PIXEL = 0.16;

const sideFor = (bytes: number) =>
  Math.min(FULL_SIDE, Math.floor(Math.sqrt(bytes / BYTES_PER_PIXEL / 0.75)));

const CORRUPT = "is corrupt and could not be read";
/** This much of the originals waits in memory, to be shrunk while the pages are being drawn. */
const WAITING_BYTES = 64_000_000;

const open = (original: Buffer) =>
  sharp(original, { autoOrient: true, limitInputPixels: LIMITS.photoPixels, failOn: "error" });

/** Upright, and from the header alone. */
const shapeOf = async (original: Buffer) => (await open(original).metadata()).autoOrient;

async function shrink(original: Buffer, side: number, allowance: number): Promise<Buffer> {
  const jpeg = await open(original)
    .resize(side, side, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: QUALITY })
    .toBuffer();
  if (jpeg.length <= allowance) return jpeg;
  return shrink(original, Math.floor(side * 0.95 * Math.sqrt(allowance / jpeg.length)), allowance);
}

const inFours = <Item>(items: Item[], work: (item: Item) => Promise<unknown>) =>
  pMap(items, work, { concurrency: 4 });

/**
 * Resolves once every photo's shape is known, or why it can't be shown. Storage that is down throws.
 * `shrunk` follows, and has `pictures` again, for a photo may prove corrupt past its header.
 */
export async function preparePictures(photos: Photo[], read: ReadFile) {
  const stored = photos.filter(({ state }) => state === "stored");
  const shown = stored.slice(0, MOST_PHOTOS);
  const allowance = Math.min(ONE_PHOTO_BYTES, ALL_PHOTOS_BYTES / shown.length);
  const side = sideFor(allowance);
  const pictures = new Map<string, Picture | string>(
    stored.map(({ id }) => [id, "was left out for size, and is in the app"]),
  );
  const jpegs: Jpegs = new Map();

  const waiting: (() => Promise<unknown>)[] = [];
  let bytesRead = 0;
  await inFours(shown, async ({ id, remoteKey }) => {
    const original = remoteKey ? await read(remoteKey) : null;
    if (!original) return pictures.set(id, "is missing from storage");
    const shape = await shapeOf(original).catch(() => null);
    if (!shape) return pictures.set(id, CORRUPT);
    pictures.set(id, { id, ...shape });
    const finish = () =>
      shrink(original, side, allowance).then(
        (jpeg) => jpegs.set(id, jpeg),
        () => pictures.set(id, CORRUPT),
      );
    bytesRead += original.length;
    return bytesRead > WAITING_BYTES ? finish() : waiting.push(finish);
  });

  const reduction = `The ${plural(stored.length, "photo")} were reduced to ${side} pixels or fewer to fit in an email. The originals are in the app.`;
  return {
    pictures: new Map(pictures),
    reduction: side < FULL_SIDE ? reduction : null,
    shrunk: inFours(waiting, (finish) => finish()).then(() => ({ jpegs, pictures })),
  };
}
