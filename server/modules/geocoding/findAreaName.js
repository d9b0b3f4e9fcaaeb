import { sql } from "kysely";
import { formatAreaName } from "./areaNames.js";

/**
 * Returns a short name such as "Yaba, Lagos". Riders see it before accepting a job, so it comes from bundled areas
 * and towns only: an imported name could identify a street or a small estate.
 */
export async function findAreaName(context, point) {
  const nearestLocality = await context.database
    .selectFrom("places")
    .select(["kind", "name", "description", "lat", "lng"])
    .where("isBundled", "=", true)
    .where("kind", "in", ["area", "town"])
    .orderBy(sql`point(lng, lat) <-> point(${point.lng}, ${point.lat})`)
    .limit(1)
    .executeTakeFirstOrThrow();
  return formatAreaName(nearestLocality, point);
}
