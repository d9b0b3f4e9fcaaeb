import { subHours } from "date-fns/subHours";
import { sql } from "kysely";

const RECORDING_WINDOW_HOURS = 24;

/** Lists how much each of a partner's recent postings lowered what Kawo owes them, newest first. */
function listRecentPostings({ database, clock }, partner) {
  return database
    .selectFrom("ledgerEntries")
    .select([sql`sum(amount_kobo)`.as("amountKobo"), sql`bool_or(kind = 'payout')`.as("isPayout")])
    .where("partnerId", "=", partner.id)
    .where("account", "in", [`${partner.type}_payable`, "rider_cash"])
    .where("createdAt", ">", subHours(clock.now(), RECORDING_WINDOW_HOURS))
    .groupBy("postingId")
    .orderBy(sql`max(id)`, "desc")
    .execute();
}

/**
 * Returns the most that Kawo has owed the partner in the recording window and since their last payout. It exceeds
 * `payableKobo` when a cash job or a refund came between support's bank transfer and its recording.
 */
export async function getPayoutLimitKobo(context, partner, payableKobo) {
  let earlierPayableKobo = payableKobo;
  let limitKobo = payableKobo;
  for (const posting of await listRecentPostings(context, partner)) {
    if (posting.isPayout) break;
    earlierPayableKobo += posting.amountKobo;
    limitKobo = Math.max(limitKobo, earlierPayableKobo);
  }
  return limitKobo;
}
