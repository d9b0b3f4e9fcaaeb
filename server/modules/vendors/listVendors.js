import { findServingZone } from "@kawo/domain";
import { sql } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";
import { encodeCursor, selectRowsAfterCursor } from "../../database/fetchPage.js";
import { selectLivePromotions } from "../promotions/selectLivePromotions.js";
import { getVendorAvailability } from "./getVendorAvailability.js";
import { includeCandidateZones, includeOpeningHours, selectCandidateZones } from "./vendorQueries.js";

const PAGE_SIZE = 12;
const FIRST_BATCH_SIZE = 20;
const BATCH_GROWTH_FACTOR = 4;
const SORT_KEYS = ["distance", "id"];

function fetchCandidates({ database, clock }, { customerId, point, filter, cursor, batchSize }) {
  const candidates = database
    .selectFrom("vendors")
    .select(["id", "name", "category", "logoUrl", "rating", "ratingCount", "prepMinutes", "status", "isOpenOverride"])
    .select(sql`point(lng, lat) <-> point(${point.lng}, ${point.lat})`.as("distance"))
    .where("status", "=", "active")
    .where("id", "in", selectCandidateZones(database, point).select("vendorId"))
    .$if(Boolean(filter), (query) => query.where(filter));

  const batch = selectRowsAfterCursor(database, candidates, { sortKeys: SORT_KEYS, direction: "asc", cursor });
  return database
    .selectFrom(batch.limit(batchSize).as("vendors"))
    .selectAll()
    .select((eb) => [
      includeCandidateZones(eb, point),
      includeOpeningHours(eb),
      jsonArrayFrom(
        selectLivePromotions(eb, { customerId, now: clock.now() })
          .whereRef("promotions.vendorId", "=", "vendors.id")
          .where("code", "is", null)
          .limit(1),
      ).as("promotions"),
    ])
    .orderBy("distance")
    .orderBy("id")
    .execute();
}

/** Yields the vendors with a zone that contains `point`, nearest first, reading only as many as are consumed. */
async function* iterateServingVendors(context, options) {
  let { cursor } = options;
  for (let batchSize = FIRST_BATCH_SIZE; ; batchSize *= BATCH_GROWTH_FACTOR) {
    const candidates = await fetchCandidates(context, { ...options, cursor, batchSize });
    for (const vendor of candidates) {
      const zone = findServingZone(vendor.zones, options.point);
      if (zone) yield { ...vendor, zone, ...getVendorAvailability(vendor, context.clock.now()) };
    }
    if (candidates.length < batchSize) return;
    cursor = encodeCursor(candidates.at(-1), SORT_KEYS);
  }
}

/**
 * Lists a page of the open vendors that deliver to `point` and match the optional Kysely condition `filter`.
 * For an empty list, `isServed` says whether closed ones do, and `firstToOpen` which of them opens first.
 */
export async function listVendors(context, { customerId, point, filter, cursor }) {
  const openVendors = [];
  const closedVendors = [];
  for await (const vendor of iterateServingVendors(context, { customerId, point, filter, cursor })) {
    (vendor.isOpen ? openVendors : closedVendors).push(vendor);
    if (openVendors.length > PAGE_SIZE) break;
  }

  const rows = openVendors.slice(0, PAGE_SIZE);
  const [firstToOpen] = closedVendors.filter((vendor) => vendor.opensAt).sort((a, b) => a.opensAt - b.opensAt);
  return {
    rows,
    nextCursor: openVendors.length > PAGE_SIZE ? encodeCursor(rows.at(-1), SORT_KEYS) : null,
    isServed: rows.length + closedVendors.length > 0,
    firstToOpen: rows.length === 0 ? (firstToOpen ?? null) : null,
  };
}
