import { sql } from "kysely";
import { findAreaName } from "./findAreaName.js";

// In Nigeria a degree of longitude is within 3% of a degree of latitude, so planar distances are accurate enough.
const METERS_PER_DEGREE = 111_000;
const STREET_RADIUS_DEGREES = 80 / METERS_PER_DEGREE;
const LANDMARK_RADIUS_DEGREES = 200 / METERS_PER_DEGREE;

/** Returns the area of `point` and an address line that starts with the nearest street, or else landmark. */
export async function reverseGeocodePoint(context, point) {
  const position = sql`point(${point.lng}, ${point.lat})`;
  const area = await findAreaName(context, point);

  const street = await findNearestStreet(context.database, position);
  if (street) return { area, line: `${street.name}, ${area}` };

  const landmark = await findNearestLandmark(context.database, position);
  return { area, line: landmark ? `By ${landmark.name}, ${area}` : area };
}

function findNearestStreet(database, position) {
  return database
    .selectFrom("placeStreetPaths")
    .select("name")
    .where("bounds", "&&", sql`box(circle(${position}, ${STREET_RADIUS_DEGREES}))`)
    .where(sql`path <-> ${position}`, "<=", STREET_RADIUS_DEGREES)
    .orderBy(sql`path <-> ${position}`)
    .limit(1)
    .executeTakeFirst();
}

function findNearestLandmark(database, position) {
  return database
    .selectFrom("places")
    .select("name")
    .where("kind", "=", "landmark")
    .where(sql`point(lng, lat)`, "<@", sql`circle(${position}, ${LANDMARK_RADIUS_DEGREES})`)
    .orderBy(sql`point(lng, lat) <-> ${position}`)
    .limit(1)
    .executeTakeFirst();
}
