import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

const MAX_SIDE_PIXELS = 1200;
const JPEG_QUALITY = 0.8;

/** Saves the image as a JPEG whose longer side is at most MAX_SIDE_PIXELS, and resolves to its URI. */
export async function resizePhoto({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    context.resize(width >= height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
  }

  let image;
  try {
    image = await context.renderAsync();
    const savedImage = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return savedImage.uri;
  } finally {
    // A decoded camera photo holds tens of megabytes of native memory until it is released.
    image?.release();
    context.release();
  }
}
