import {
  calculateEarnedPoints,
  calculateOrderTotals,
  calculateSubtotalKobo,
  findOnlineRestriction,
  findServingZone,
  formatNaira,
} from "@kawo/domain";
import { getAddress } from "../addresses/addressQueries.js";
import { getVendorAvailability } from "../vendors/getVendorAvailability.js";
import { getVendor } from "../vendors/vendorQueries.js";
import { findCustomerCashRestriction } from "./findCustomerCashRestriction.js";
import { quoteDiscount } from "./quoteDiscount.js";
import { quoteLines } from "./quoteLines.js";

function findCartProblem({ vendor, zone, lines, subtotalKobo, now }) {
  if (!getVendorAvailability(vendor, now).isOpen) return `${vendor.name} is closed right now.`;
  if (!zone) return `${vendor.name} doesn't deliver to this address.`;
  if (lines.some((line) => line.problem)) return "Remove the unavailable items to continue.";
  if (subtotalKobo < zone.minOrderKobo) {
    return `Add ${formatNaira(zone.minOrderKobo - subtotalKobo)} more to order from this vendor.`;
  }
  return null;
}

/** Prices a cart as it would be charged now. `problem` says why it cannot be ordered, or is null. */
export async function quoteCart(context, { customer, cart }) {
  const address = await getAddress(context, { userId: customer.id, addressId: cart.addressId });
  const vendor = await getVendor(context, cart.vendorId, address);
  const zone = findServingZone(vendor.zones, address);
  const lines = await quoteLines(context, cart);

  const subtotalKobo = calculateSubtotalKobo(lines.filter((line) => !line.problem));
  const amounts = { subtotalKobo, deliveryFeeKobo: zone?.deliveryFeeKobo ?? 0 };
  const discountQuote = await quoteDiscount(context, { ...cart, customerId: customer.id }, amounts);
  const totals = calculateOrderTotals({ ...amounts, discount: discountQuote.discount });

  return {
    ...totals,
    ...discountQuote,
    vendor,
    address,
    lines,
    earnedPoints: calculateEarnedPoints(subtotalKobo, totals.discountKobo),
    problem: findCartProblem({ vendor, zone, lines, subtotalKobo, now: context.clock.now() }),
    cashRestriction: await findCustomerCashRestriction(context, customer, totals.totalKobo),
    onlineRestriction: findOnlineRestriction(totals),
  };
}
