// Shrinks a walk's photos for the page, each to its share of what an email can carry.
import { LIMITS, plural, type Photo } from "@walkthrough/core";
import pMap from "p-map";
import sharp from "sharp";
import type { Picture } from "./outline/types";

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

async function shrink(original: Buffer, side: number, allowance: number): Promise<Picture> {
  const { data, info } = await sharp(original, {
    autoOrient: true,
    limitInputPixels: LIMITS.photoPixels,
    failOn: "error",
  })
    .resize(side, side, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: QUALITY })
    .toBuffer({ resolveWithObject: true });
  if (data.length <= allowance) return { jpeg: data, width: info.width, height: info.height };
  return shrink(original, Math.floor(side * 0.95 * Math.sqrt(allowance / data.length)), allowance);
}

/** A photo that is gone or corrupt gets a reason. Storage that is down throws, to be tried again. */
export async function preparePictures(photos: Photo[], read: ReadFile) {
  const stored = photos.filter(({ state }) => state === "stored");
  const allowance = Math.min(
    ONE_PHOTO_BYTES,
    ALL_PHOTOS_BYTES / Math.min(stored.length, MOST_PHOTOS),
  );
  const side = sideFor(allowance);

  const pictureOf = async ({ remoteKey }: Photo, index: number) => {
    if (index >= MOST_PHOTOS) return "was left out for size, and is in the app";
    const original = remoteKey ? await read(remoteKey) : null;
    if (!original) return "is missing from storage";
    return shrink(original, side, allowance).catch(() => "is corrupt and could not be read");
  };
  const pictures = await pMap(
    stored,
    async (photo, index) => [photo.id, await pictureOf(photo, index)] as const,
    { concurrency: 4 },
  );

  const reduction = `The ${plural(stored.length, "photo")} were reduced to ${side} pixels or fewer to fit in an email. The originals are in the app.`;
  return { pictures: new Map(pictures), reduction: side < FULL_SIDE ? reduction : null };
}
