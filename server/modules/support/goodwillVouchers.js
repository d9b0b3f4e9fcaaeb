import { formatNaira, MAX_GOODWILL_VOUCHER_KOBO, VOUCHER_LIFETIME_DAYS } from "@kawo/domain";
import { sql } from "kysely";
import { publishAccountChange } from "../accounts/publishAccountChange.js";
import { issueVoucher } from "../loyalty/vouchers.js";

export const VOUCHER_AUDIT_ACTION = "issued_voucher";

/** Returns how much goodwill is left for an order and its tickets together, or for a ticket that has no order. */
export async function getVoucherLimitKobo({ database }, { orderId, ticketId }) {
  const { issuedKobo } = await database
    .selectFrom("auditEntries")
    .select(sql`coalesce(sum(amount_kobo), 0)`.as("issuedKobo"))
    .where("action", "=", VOUCHER_AUDIT_ACTION)
    .where((eb) => eb.and(orderId ? { orderId } : { ticketId }))
    .executeTakeFirstOrThrow();
  return MAX_GOODWILL_VOUCHER_KOBO - issuedKobo;
}

export async function issueGoodwillVoucher(transaction, { userId, amountKobo }) {
  await issueVoucher(transaction, { userId, type: "fixed", value: amountKobo });
  publishAccountChange(transaction, [userId]);
}

export function describeGoodwillVoucher(amountKobo) {
  return `We've added a ${formatNaira(amountKobo)} voucher to your Rewards. Use it within ${VOUCHER_LIFETIME_DAYS} days.`;
}
