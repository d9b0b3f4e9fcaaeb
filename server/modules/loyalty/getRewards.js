import { sumBy } from "@kawo/domain";
import { isSameDay } from "date-fns/isSameDay";
import { jsonObjectFrom } from "kysely/helpers/postgres";
import { fetchPage } from "../../database/fetchPage.js";
import { toLagosTime } from "../../toLagosTime.js";
import { getPointsBalance, selectUnspentEntries } from "./loyaltyEntries.js";
import { selectUsableVouchers } from "./vouchers.js";

async function findNextExpiry({ database }, userId) {
  const entries = await selectUnspentEntries(database, userId).execute();
  if (entries.length === 0) return null;
  const { expiresAt } = entries[0];
  const sameDayEntries = entries.filter((entry) => isSameDay(toLagosTime(expiresAt), entry.expiresAt));
  return { expiresAt, points: sumBy(sameDayEntries, (entry) => entry.remainingPoints) };
}

function listHistory({ database }, { userId, cursor }) {
  const entries = database
    .selectFrom("loyaltyEntries")
    .leftJoin("orders", "orders.id", "loyaltyEntries.orderId")
    .leftJoin("vendors", "vendors.id", "orders.vendorId")
    .select(["loyaltyEntries.id", "points", "reason", "loyaltyEntries.createdAt", "vendors.name as vendorName"])
    .select((eb) =>
      jsonObjectFrom(eb.selectFrom("vouchers").select(["type", "value"]).whereRef("vouchers.id", "=", "voucherId")).as(
        "voucher",
      ),
    )
    .where("userId", "=", userId);
  return fetchPage(database, entries, { sortKeys: ["id"], cursor });
}

/** Returns the balance, the next expiry, the usable vouchers and a page of the history. */
export async function getRewards(context, { userId, cursor }) {
  const [pointsBalance, nextExpiry, vouchers, history] = await Promise.all([
    getPointsBalance(context, userId),
    findNextExpiry(context, userId),
    selectUsableVouchers(context, userId).execute(),
    listHistory(context, { userId, cursor }),
  ]);
  return { pointsBalance, nextExpiry, vouchers, ...history };
}
