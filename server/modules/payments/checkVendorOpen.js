import { RequestError } from "../../http/errors.js";
import { getVendorAvailability } from "../vendors/getVendorAvailability.js";
import { getVendor } from "../vendors/vendorQueries.js";

export async function isVendorOpen(context, order) {
  return getVendorAvailability(await getVendor(context, order.vendorId), context.clock.now()).isOpen;
}

export async function checkVendorOpen(context, order) {
  if (await isVendorOpen(context, order)) return;
  throw new RequestError(409, "vendor_closed", "The vendor has closed, so this order can't be placed.");
}
