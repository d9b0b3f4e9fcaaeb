import { sql } from "kysely";

const COLUMNS = ["id", "isBundled", "kind", "name", "aliases", "description", "lat", "lng"];
const IMPORTED_CANDIDATE_LIMIT = 40;

/** Returns the bundled places whose names match any of `tokens`. */
export function findBundledPlaces(database, tokens) {
  return database
    .selectFrom("places")
    .select(COLUMNS)
    .where("isBundled", "=", true)
    .where(createTermsCondition(tokens))
    .execute();
}

/** Returns places whose names match all of `tokens`: every bundled one, and the imported ones nearest to `points`. */
export function findCandidatePlaces(database, tokens, points) {
  const matchingPlaces = database
    .selectFrom("places")
    .select(COLUMNS)
    .where((builder) => builder.and(tokens.map((token) => createTermsCondition([token]))));
  const distances = points.map(({ lat, lng }) => sql`point(lng, lat) <-> point(${lng}, ${lat})`);
  const importedPlaces = matchingPlaces
    .where("isBundled", "=", false)
    .orderBy(points.length > 0 ? sql`least(${sql.join(distances)})` : sql`octet_length(name)`)
    .limit(IMPORTED_CANDIDATE_LIMIT);
  return matchingPlaces
    .where("isBundled", "=", true)
    .where("kind", "!=", "state")
    .unionAll(database.selectFrom(importedPlaces.as("importedPlaces")).selectAll())
    .execute();
}

function createTermsCondition(tokens) {
  const terms = tokens.flatMap(({ word, corrections }) => [word, ...corrections]);
  // The subquery hides the terms from the planner, so that a common prefix cannot cause a sequential scan.
  return sql`terms && (SELECT ${terms}::text[])`;
}
