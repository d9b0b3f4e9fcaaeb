import { sumBy } from "@kawo/domain";
import { sql } from "kysely";

/** SQL subquery: the sum of the entries in `accounts`, debits positive, for the partner in `partnerIdColumn`. */
export function selectAccountBalance(eb, accounts, partnerIdColumn) {
  return eb
    .selectFrom("ledgerTotals")
    .select(sql`coalesce(sum(amount_kobo), 0)`.as("balanceKobo"))
    .where("account", "in", accounts)
    .whereRef("partnerId", "=", partnerIdColumn);
}

/** Returns a function `(account, kind?)` that gives the sum of the partner's matching entries, debits positive. */
async function loadTotals({ database }, partnerId) {
  const totals = await database.selectFrom("ledgerTotals").selectAll().where("partnerId", "=", partnerId).execute();
  return (account, kind) => {
    const matchingTotals = totals.filter((total) => total.account === account && (!kind || total.kind === kind));
    return sumBy(matchingTotals, (total) => total.amountKobo);
  };
}

/** `balanceKobo` is what Kawo owes the vendor: sales less every other amount. */
export async function getVendorBalance(context, vendorId) {
  const sumEntries = await loadTotals(context, vendorId);
  // `0 - sum` is 0 for a zero sum, where `-sum` would be -0.
  return {
    salesKobo: 0 - sumEntries("vendor_payable", "sale"),
    promotionsKobo: sumEntries("vendor_payable", "promotion"),
    commissionKobo: sumEntries("vendor_payable", "commission"),
    refundsKobo: sumEntries("vendor_payable", "refund"),
    payoutsKobo: sumEntries("vendor_payable", "payout"),
    balanceKobo: 0 - sumEntries("vendor_payable"),
  };
}

/** `balanceKobo` is the rider's unpaid earnings, before the cash they hold is taken off. */
export async function getRiderBalance(context, riderId) {
  const sumEntries = await loadTotals(context, riderId);
  return { balanceKobo: 0 - sumEntries("rider_payable"), cashHeldKobo: sumEntries("rider_cash") };
}
