import { sql } from "kysely";
import { fetchPage } from "../../database/fetchPage.js";

/** Lists a page of a partner's entries in `account`, newest first. An amount in the partner's favour is positive. */
export function listStatementEntries({ database }, { partnerId, account, cursor }) {
  const entries = database
    .selectFrom("ledgerEntries")
    .leftJoin("orders", "orders.id", "ledgerEntries.orderId")
    .select(["ledgerEntries.id", "kind", "bankReference", "ledgerEntries.createdAt"])
    .select(["orders.number as orderNumber", sql`-amount_kobo`.as("amountKobo")])
    .where("partnerId", "=", partnerId)
    .where("account", "=", account);
  return fetchPage(database, entries, { sortKeys: ["createdAt", "id"], cursor });
}
