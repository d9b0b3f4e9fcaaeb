import { findServingZone } from "@kawo/domain";
import { sql } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";
import { decodeCursor, encodeCursor } from "../../database/fetchPage.js";
import { prepareQuery } from "../../database/prepareQuery.js";
import { selectLivePromotions } from "../promotions/selectLivePromotions.js";
import { getVendorAvailability } from "./getVendorAvailability.js";
import { includeCandidateZones, includeOpeningHours, selectCandidateZones } from "./vendorQueries.js";

const PAGE_SIZE = 10;
const FIRST_BATCH_SIZE = 11;
const BATCH_GROWTH_FACTOR = 2;
const SORT_KEYS = ["distance", "id"];

/** Prepares the query for a batch of the vendors whose zones may contain a point. `filter` is a Kysely condition. */
export function prepareCandidateQuery(filter) {
  return prepareQuery((database, parameter) => {
    const point = { lat: parameter("lat"), lng: parameter("lng") };
    const distance = sql`(point(lng, lat) <-> point(${point.lng}, ${point.lat}))`;
    const batch = database
      .selectFrom("vendors")
      .select(["id", "name", "category", "logoUrl", "rating", "ratingCount", "prepMinutes", "status", "isOpenOverride"])
      .select(distance.as("distance"))
      .where("status", "=", "active")
      .where("isOpenOverride", "=", parameter("isOpenOverride"))
      .where("category", "=", sql`coalesce(${parameter("category")}, category)`)
      .where("id", "=", sql`any(array${selectCandidateZones(database, point).select("vendorId")})`)
      .where(sql`(${distance}, id)`, ">", sql`(${parameter("afterDistance")}, ${parameter("afterId")})`)
      .$if(Boolean(filter), (query) => query.where(filter))
      .orderBy("distance")
      .orderBy("id")
      .limit(parameter("batchSize"));

    const promotions = selectLivePromotions(database, { customerId: parameter("customerId"), now: parameter("now") })
      .whereRef("promotions.vendorId", "=", "vendors.id")
      .where("code", "is", null)
      .limit(1);
    return database
      .selectFrom(batch.as("vendors"))
      .selectAll()
      .select((eb) => [
        includeCandidateZones(eb, point),
        includeOpeningHours(eb),
        jsonArrayFrom(promotions).as("promotions"),
      ])
      .orderBy("distance")
      .orderBy("id");
  });
}

const fetchAllCandidates = prepareCandidateQuery();

/** Yields the vendors with a zone that contains `point`, nearest first, reading only as many as are consumed. */
async function* iterateServingVendors({ database, clock }, options) {
  const { customerId, point, category, cursor, isOpenOverride, fetchCandidates = fetchAllCandidates } = options;
  const now = clock.now();
  let [afterDistance, afterId] = cursor ? decodeCursor(cursor, SORT_KEYS) : [-1, null];

  for (let batchSize = FIRST_BATCH_SIZE; ; batchSize *= BATCH_GROWTH_FACTOR) {
    const values = { ...point, customerId, category, isOpenOverride, now, afterDistance, afterId, batchSize };
    const candidates = await fetchCandidates(database, values);
    for (const vendor of candidates) {
      const zone = findServingZone(vendor.zones, point);
      if (zone) yield Object.assign(vendor, { zone }, getVendorAvailability(vendor, now));
    }
    if (candidates.length < batchSize) return;
    ({ distance: afterDistance, id: afterId } = candidates.at(-1));
  }
}

async function isServedBySwitchedOffVendor(context, options) {
  const { done } = await iterateServingVendors(context, { ...options, isOpenOverride: false }).next();
  return !done;
}

/**
 * Lists a page of the open vendors that deliver to `options.point`. For an empty list, `isServed` says whether
 * closed ones do, and `firstToOpen` which of them opens first.
 */
export async function listVendors(context, options) {
  const openVendors = [];
  const closedVendors = [];
  for await (const vendor of iterateServingVendors(context, { ...options, isOpenOverride: true })) {
    (vendor.isOpen ? openVendors : closedVendors).push(vendor);
    if (openVendors.length === PAGE_SIZE) break;
  }

  const [firstToOpen = null] = closedVendors.filter((vendor) => vendor.opensAt).sort((a, b) => a.opensAt - b.opensAt);
  return {
    rows: openVendors,
    nextCursor: openVendors.length === PAGE_SIZE ? encodeCursor(openVendors.at(-1), SORT_KEYS) : null,
    isServed: openVendors.length + closedVendors.length > 0 || (await isServedBySwitchedOffVendor(context, options)),
    firstToOpen: openVendors.length === 0 ? firstToOpen : null,
  };
}
