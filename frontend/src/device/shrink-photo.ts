// Redraws a photo as a JPEG of at most 1,600 px. Redrawing turns it upright and drops its
// metadata, the location included.
import { ImageManipulator, SaveFormat, type ImageResult } from "expo-image-manipulator";

const LONG_SIDE = 1600;

export async function shrinkPhoto(uri: string, { base64 = false } = {}): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  try {
    const { width, height } = image;
    if (Math.max(width, height) > LONG_SIDE) {
      const full = image;
      context.resize(width > height ? { width: LONG_SIDE } : { height: LONG_SIDE });
      image = await context.renderAsync();
      full.release();
    }
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.75, base64 });
  } finally {
    // A camera's bitmap takes 50 MB, too much to leave to the garbage collector.
    image.release();
    context.release();
  }
}
