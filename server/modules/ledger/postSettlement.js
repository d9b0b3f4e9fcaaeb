import { calculateVendorEarnings, sumBy } from "@kawo/domain";
import { postEntries } from "./postEntries.js";

/** The customer's money: in the rider's hands for a cash order, and prepaid otherwise. */
function createFundingEntry(order) {
  const amountKobo = order.paidKobo - order.refundedKobo;
  return order.paymentMethod === "cash"
    ? { account: "rider_cash", partnerId: order.riderId, amountKobo }
    : { account: "customer_prepayments", amountKobo };
}

function createVendorEntries(order) {
  const { promotionKobo, commissionKobo } = calculateVendorEarnings(order);
  const vendorAccount = { account: "vendor_payable", partnerId: order.vendorId };
  return [
    { ...vendorAccount, kind: "sale", amountKobo: -order.subtotalKobo },
    { ...vendorAccount, kind: "promotion", amountKobo: promotionKobo },
    { ...vendorAccount, kind: "commission", amountKobo: commissionKobo },
  ];
}

function createRiderEntry(order) {
  return { account: "rider_payable", partnerId: order.riderId, kind: "rider_pay", amountKobo: -order.riderPayKobo };
}

/** Divides an ended order's money. The platform keeps what is left, or bears the shortfall. */
export function postSettlement(transaction, order, { isVendorPaid, isRiderPaid }) {
  const entries = [createFundingEntry(order)];
  if (isVendorPaid) entries.push(...createVendorEntries(order));
  if (isRiderPaid) entries.push(createRiderEntry(order));

  const remainderKobo = sumBy(entries, (entry) => entry.amountKobo);
  entries.push({ account: remainderKobo > 0 ? "platform_revenue" : "platform_losses", amountKobo: -remainderKobo });
  return postEntries(transaction, { kind: "sale", orderId: order.id, entries });
}
