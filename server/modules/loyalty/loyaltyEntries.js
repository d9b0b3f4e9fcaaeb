import { sql } from "kysely";

// Callers lock the user first. The remaining points of a user's earn entries add up to the balance, or to zero
// while the balance is negative.

export async function getPointsBalance({ database }, userId) {
  const { balance } = await database
    .selectFrom("loyaltyEntries")
    .select(sql`coalesce(sum(points), 0)`.as("balance"))
    .where("userId", "=", userId)
    .executeTakeFirstOrThrow();
  return balance;
}

export async function addLoyaltyEntry({ database, clock }, entry) {
  await database
    .insertInto("loyaltyEntries")
    .values({ ...entry, createdAt: clock.now() })
    .execute();
}

/** Selects the earn entries with unspent points, oldest first. */
export function selectUnspentEntries(database, userId) {
  return database
    .selectFrom("loyaltyEntries")
    .selectAll()
    .where("userId", "=", userId)
    .where("remainingPoints", ">", 0)
    .orderBy("id");
}

/** Takes up to `points` from `entries`, in their order. */
export async function consumePoints({ database }, entries, points) {
  let outstandingPoints = points;
  for (const entry of entries) {
    if (outstandingPoints === 0) return;
    const consumedPoints = Math.min(entry.remainingPoints, outstandingPoints);
    await database
      .updateTable("loyaltyEntries")
      .set({ remainingPoints: entry.remainingPoints - consumedPoints })
      .where("id", "=", entry.id)
      .execute();
    outstandingPoints -= consumedPoints;
  }
}
