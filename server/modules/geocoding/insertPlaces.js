import { sql } from "kysely";
import { createSearchTerms } from "./placeWords.js";

const BATCH_SIZE = 2000;

/**
 * Bulk-inserts `{ name, kind, description, lat, lng, aliases?, isBundled? }` objects and makes them searchable.
 * `kind` is "state", "city", "town", "area", "street" or "landmark".
 */
export async function insertPlaces(database, places) {
  for (let offset = 0; offset < places.length; offset += BATCH_SIZE) {
    const rows = places.slice(offset, offset + BATCH_SIZE).map(createPlaceRow);
    await database.insertInto("places").values(rows).execute();
  }
  await sql`INSERT INTO place_terms SELECT DISTINCT unnest(terms) FROM places ON CONFLICT DO NOTHING`.execute(database);
  await sql`ANALYZE places, place_terms`.execute(database);
}

export function createPlaceRow({ name, kind, description, lat, lng, aliases = [], isBundled = false }) {
  return { name, kind, description, lat, lng, aliases, isBundled, terms: createSearchTerms({ name, aliases }) };
}
