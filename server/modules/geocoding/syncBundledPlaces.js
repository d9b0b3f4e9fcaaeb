import { createPlaceRow, insertPlaces } from "./insertPlaces.js";
import { lockPlaces } from "./lockPlaces.js";
import { readBundledPlaces } from "./readBundledPlaces.js";

/** Makes the bundled rows equal to the bundled list, writing only if they differ. Imported places stay. */
export async function syncBundledPlaces(database) {
  const places = await readBundledPlaces();
  if (await isStored(database, places)) return;

  await database.transaction().execute(async (transaction) => {
    await lockPlaces(transaction);
    await transaction.deleteFrom("places").where("isBundled", "=", true).execute();
    await insertPlaces(transaction, places);
  });
}

async function isStored(database, places) {
  const expectedRows = places.map(createPlaceRow);
  const columns = Object.keys(expectedRows[0]);
  const storedRows = await database.selectFrom("places").select(columns).where("isBundled", "=", true).execute();
  const storedKeys = new Set(storedRows.map((row) => JSON.stringify(row)));
  return storedRows.length === expectedRows.length && expectedRows.every((row) => storedKeys.has(JSON.stringify(row)));
}
