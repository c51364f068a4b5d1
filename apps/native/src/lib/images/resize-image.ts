import { ImageManipulator, type ImageResult, SaveFormat } from "expo-image-manipulator";

const MAX_EDGE_PX = 1600;
const JPEG_QUALITY = 0.8;

/** Returns a temporary JPEG whose longest edge is at most 1600 px. */
export async function resizeImage(uri: string): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // The decoded size is used because a picker's reported size can be 0, or ignore the EXIF orientation.
    let image = await context.renderAsync();
    if (Math.max(image.width, image.height) > MAX_EDGE_PX) {
      const original = image;
      const size = image.width >= image.height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX };
      image = await context.resize(size).renderAsync();
      original.release();
    }
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    image.release();
    return result;
  } finally {
    context.release();
  }
}
