import sharp from "sharp";
import { RequestError } from "../../http/errors.js";

const MAX_INPUT_PIXELS = 25_000_000;
const LIST_SIZE_PIXELS = 240;
const DETAIL_SIZE_PIXELS = 800;

// Only these decoders ever see an upload. The others, such as SVG's, are not meant for untrusted input.
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({ operation: ["VipsForeignLoadJpegBuffer", "VipsForeignLoadPngBuffer", "VipsForeignLoadWebpBuffer"] });

/** Encodes a WebP without metadata, so a photo cannot reveal where it was taken. */
async function encodeImage(imageBytes, resizeOptions) {
  try {
    return await sharp(imageBytes, { limitInputPixels: MAX_INPUT_PIXELS })
      .autoOrient()
      .resize({ ...resizeOptions, withoutEnlargement: true })
      .webp({ quality: 75 })
      .toBuffer();
  } catch {
    throw new RequestError(400, "invalid_photo", "Choose a JPEG, PNG or WebP photo of up to 25 megapixels.");
  }
}

/** Stores a photo in its list and detail sizes and returns its id. */
export async function savePhoto({ database, clock }, { vendorId, imageBytes }) {
  const [listImage, detailImage] = await Promise.all([
    encodeImage(imageBytes, { width: LIST_SIZE_PIXELS, height: LIST_SIZE_PIXELS, fit: "cover" }),
    encodeImage(imageBytes, { width: DETAIL_SIZE_PIXELS, height: DETAIL_SIZE_PIXELS, fit: "inside" }),
  ]);
  const now = clock.now();
  const { id } = await database
    .insertInto("photos")
    .values({ vendorId, listImage, detailImage, createdAt: now, unusedSince: now })
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
}
