import { sql } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";
import { createNotFoundError } from "../../http/errors.js";

/** Selects zones by bounding box. PostgreSQL's polygon operators are too coarse, so `findServingZone` decides. */
export function selectCandidateZones(database, { lat, lng }) {
  return database.selectFrom("zones").where("boundingBox", "&&", sql`box(point(${lng}, ${lat}))`);
}

/** The `zones` column of a vendor: those that may contain `point`. */
export function includeCandidateZones(eb, point) {
  return jsonArrayFrom(
    selectCandidateZones(eb, point)
      .select(["polygon", "deliveryFeeKobo", "minOrderKobo"])
      .whereRef("zones.vendorId", "=", "vendors.id"),
  ).as("zones");
}

/** The `openingHours` column of a vendor, with times as "HH:mm". */
export function includeOpeningHours(eb) {
  return jsonArrayFrom(
    eb
      .selectFrom("openingHours")
      .select(["weekday", sql`left(opens::text, 5)`.as("opens"), sql`left(closes::text, 5)`.as("closes")])
      .whereRef("openingHours.vendorId", "=", "vendors.id"),
  ).as("openingHours");
}

/** Returns a vendor with `openingHours` and, when `point` is given, its candidate `zones`. */
export function getVendor({ database }, vendorId, point) {
  return database
    .selectFrom("vendors")
    .selectAll()
    .select(includeOpeningHours)
    .$if(Boolean(point), (query) => query.select((eb) => includeCandidateZones(eb, point)))
    .where("id", "=", vendorId)
    .where("status", "not in", ["pending", "rejected"])
    .executeTakeFirstOrThrow(() => createNotFoundError("vendor"));
}
