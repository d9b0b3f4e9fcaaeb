import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { savePhoto } from "@kawo/server/modules/photos/savePhoto.js";
import sharp from "sharp";
import { insertPromotion, insertRow, insertVendor } from "./insertRecords.js";

const PICTURE_MARGIN_PIXELS = 44;

const require = createRequire(import.meta.url);

/** Stores a Fluent Emoji picture, with a transparent margin, as a photo. */
async function savePicture(context, vendorId, fileName) {
  if (!fileName) return null;
  const margin = PICTURE_MARGIN_PIXELS;
  const imageBytes = await sharp(await readFile(require.resolve(`@lobehub/fluent-emoji-3d/assets/${fileName}`)))
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: "#0000" })
    .png({ compressionLevel: 1 })
    .toBuffer();
  return savePhoto(context, { vendorId, imageBytes });
}

function createOptionGroup({ choices, ...group }) {
  return { ...group, id: randomUUID(), choices: choices.map((choice) => ({ ...choice, id: randomUUID() })) };
}

async function seedSection(context, { vendorId, optionGroups, section, sortOrder }) {
  const { id: sectionId } = await insertRow(context, "menuSections", { vendorId, name: section.name, sortOrder });
  const items = section.items.map(async ({ picture, optionGroups: groupKeys = [], ...item }, index) => ({
    ...item,
    vendorId,
    sectionId,
    sortOrder: index,
    photoId: await savePicture(context, vendorId, picture),
    options: JSON.stringify(groupKeys.map((key) => createOptionGroup(optionGroups[key]))),
  }));
  await context.database
    .insertInto("items")
    .values(await Promise.all(items))
    .execute();
}

/** Inserts one of the demo vendors with its catalogue. `owner` is a row of `users`. */
export async function seedVendor(context, { logo, rating, zones, promotions, optionGroups, sections, ...columns }) {
  const { id: vendorId } = await insertVendor(context, {
    ...columns,
    ratingSum: Math.round(rating * columns.ratingCount),
    zones: zones.map((zone) => ({ ...zone, vertices: zone.vertices.map(([lat, lng]) => ({ lat, lng })) })),
  });
  const logoId = await savePicture(context, vendorId, logo);
  await context.database.updateTable("vendors").set({ logoId }).where("id", "=", vendorId).execute();

  for (const promotion of promotions) await insertPromotion(context, { ...promotion, vendorId });
  for (const [sortOrder, section] of sections.entries()) {
    await seedSection(context, { vendorId, optionGroups, section, sortOrder });
  }
}
