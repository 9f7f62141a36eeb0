// Whether uploaded bytes are a picture that we will keep, and the key that they are kept under.
import { hash } from "node:crypto";
import { LIMITS } from "@walkthrough/core";
import sharp from "sharp";
import { refuse } from "../platform/errors";
import { invalid } from "../sync/access";

/** By sharp's name for the format. Not SVG, which a browser would run. */
const EXTENSIONS: Record<string, string> = { jpeg: "jpg", png: "png", webp: "webp" };

/** Other bytes get another key, so an upload can never overwrite a photo. */
export async function keyForImage(id: string, bytes: Buffer): Promise<string> {
  // Only the header is read, so a picture that would fill the memory costs nothing to refuse.
  const header = async () => sharp(bytes, { limitInputPixels: false }).metadata();
  const image = await header().catch(() => undefined);
  const extension = image && EXTENSIONS[image.format];
  if (!extension) throw invalid("file", "The file must be a JPEG, PNG or WebP picture");
  if (image.width * image.height > LIMITS.photoPixels) {
    const message = `A photo can have at most ${LIMITS.photoPixels / 1e6} megapixels`;
    throw refuse("too_large", { field: "file", message });
  }
  return `photos/${id}-${hash("sha256", bytes).slice(0, 32)}.${extension}`;
}

export const contentTypeOf = (key: string) =>
  `image/${Object.keys(EXTENSIONS).find((format) => key.endsWith(`.${EXTENSIONS[format]}`))}`;
