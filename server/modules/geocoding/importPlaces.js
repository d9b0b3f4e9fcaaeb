import { interpolatePoint } from "@kawo/domain";
import { sql } from "kysely";
import { readNamedFeatures } from "../../integrations/openstreetmap/readNamedFeatures.js";
import { calculateMeanPoint } from "./calculateMeanPoint.js";
import { createImportedPlaces } from "./createImportedPlaces.js";
import { insertPlaces } from "./insertPlaces.js";
import { lockPlaces } from "./lockPlaces.js";
import { readBundledPlaces } from "./readBundledPlaces.js";

const BATCH_SIZE = 2000;

/** Replaces all imported places with those of the .osm.pbf file at `extractPath`, in one transaction. */
export async function importPlaces(database, extractPath) {
  const features = [];
  const streetPaths = [];
  for await (const { points, ...feature } of readNamedFeatures(extractPath)) {
    const isStreet = feature.kind === "street";
    const point = isStreet ? findMiddlePoint(points) : calculateMeanPoint(points);
    features.push({ ...feature, ...point, pointCount: points.length });
    if (isStreet && points.length > 1) streetPaths.push({ name: feature.name, path: formatPath(points) });
  }
  const places = createImportedPlaces(features, await readBundledPlaces());
  if (places.length === 0) throw new Error(`${extractPath} contains no named streets, areas or landmarks`);

  await database.transaction().execute(async (transaction) => {
    await lockPlaces(transaction);
    await transaction.deleteFrom("places").where("isBundled", "=", false).execute();
    await transaction.deleteFrom("placeTerms").execute();
    await insertPlaces(transaction, places);
    await replaceStreetPaths(transaction, streetPaths);
  });
  return { placeCount: places.length };
}

async function replaceStreetPaths(transaction, streetPaths) {
  await transaction.deleteFrom("placeStreetPaths").execute();
  for (let offset = 0; offset < streetPaths.length; offset += BATCH_SIZE) {
    const rows = streetPaths.slice(offset, offset + BATCH_SIZE);
    await transaction.insertInto("placeStreetPaths").values(rows).execute();
  }
  await sql`ANALYZE place_street_paths`.execute(transaction);
}

/** Unlike the mean, this point lies on a curved street. */
function findMiddlePoint(points) {
  const middleIndex = (points.length - 1) / 2;
  return interpolatePoint(points[Math.floor(middleIndex)], points[Math.ceil(middleIndex)], 0.5);
}

function formatPath(points) {
  return `[${points.map(({ lat, lng }) => `(${lng},${lat})`).join(",")}]`;
}
