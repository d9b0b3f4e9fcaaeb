import { sql } from "kysely";
import { fetchPage } from "../../database/fetchPage.js";

/** Lists a page of a partner's payouts and remittances, newest first, with the amount that passed through the bank. */
export function listTransfers({ database }, { partnerId, cursor }) {
  const transfers = database
    .selectFrom("ledgerEntries")
    .select(["postingId as id", "kind", "bankReference", "createdAt", sql`abs(sum(amount_kobo))`.as("amountKobo")])
    .where("partnerId", "=", partnerId)
    .where("kind", "in", ["payout", "remittance"])
    .groupBy(["postingId", "kind", "bankReference", "createdAt"]);
  return fetchPage(database, transfers, { sortKeys: ["createdAt", "id"], cursor });
}
