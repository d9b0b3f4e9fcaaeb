import { processDueRows } from "../../database/processDueRows.js";
import { addLoyaltyEntry, consumePoints, selectUnspentEntries } from "./loyaltyEntries.js";

/** Removes what is left of the locked user's expired points. */
export async function expireUserPoints(transaction, user) {
  const entries = await selectUnspentEntries(transaction.database, user.id)
    .where("expiresAt", "<=", transaction.clock.now())
    .execute();
  for (const entry of entries) {
    const { orderId, remainingPoints } = entry;
    await consumePoints(transaction, [entry], remainingPoints);
    await addLoyaltyEntry(transaction, { userId: user.id, orderId, points: -remainingPoints, reason: "expire" });
  }
}

export function expireLoyaltyPoints(context) {
  const selectDueUsers = (database) =>
    database
      .selectFrom("users")
      .where("id", "in", (eb) =>
        eb
          .selectFrom("loyaltyEntries")
          .select("userId")
          .where("remainingPoints", ">", 0)
          .where("expiresAt", "<=", context.clock.now()),
      );
  return processDueRows(context, selectDueUsers, expireUserPoints);
}
