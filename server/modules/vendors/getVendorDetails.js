import { findServingZone } from "@kawo/domain";
import { selectLivePromotions } from "../promotions/selectLivePromotions.js";
import { getVendorAvailability } from "./getVendorAvailability.js";
import { getVendor } from "./vendorQueries.js";

function listNonEmptySections({ database }, vendorId) {
  return database
    .selectFrom("menuSections")
    .select(["id", "name"])
    .where("vendorId", "=", vendorId)
    .where((eb) => eb.exists(eb.selectFrom("items").select("id").whereRef("sectionId", "=", "menuSections.id")))
    .orderBy("sortOrder")
    .execute();
}

export async function getVendorDetails(context, { customerId, vendorId, point }) {
  const now = context.clock.now();
  const [vendor, sections, promotions] = await Promise.all([
    getVendor(context, vendorId, point),
    listNonEmptySections(context, vendorId),
    selectLivePromotions(context.database, { customerId, now })
      .where("vendorId", "=", vendorId)
      .where("code", "is", null)
      .execute(),
  ]);
  const zone = findServingZone(vendor.zones, point);
  return { ...vendor, ...getVendorAvailability(vendor, now), zone, sections, promotions };
}
