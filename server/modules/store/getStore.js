import { getVendorAvailability } from "../vendors/getVendorAvailability.js";
import { getVendor } from "../vendors/vendorQueries.js";
import { isClosedByTimeouts } from "./acceptanceTimeouts.js";

/** Returns a vendor as its own staff see it. */
export async function getStore(context, vendorId) {
  const vendor = await getVendor(context, vendorId);
  return {
    ...vendor,
    ...getVendorAvailability(vendor, context.clock.now()),
    isClosedByTimeouts: isClosedByTimeouts(vendor),
  };
}
