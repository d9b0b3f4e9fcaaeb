import { calculateEarnedPoints, calculateReversedPoints, POINTS_LIFETIME_MONTHS, sumBy } from "@kawo/domain";
import { addMonths } from "date-fns/addMonths";
import { lockUser } from "../accounts/userQueries.js";
import { expireUserPoints } from "./expireLoyaltyPoints.js";
import { addLoyaltyEntry, consumePoints, getPointsBalance, selectUnspentEntries } from "./loyaltyEntries.js";

export async function creditOrderPoints(transaction, order) {
  const points = calculateEarnedPoints(order.subtotalKobo, order.discountKobo);
  if (points === 0) return;

  const user = await lockUser(transaction, order.customerId);
  const owedPoints = Math.max(-(await getPointsBalance(transaction, user.id)), 0);
  await addLoyaltyEntry(transaction, {
    userId: user.id,
    orderId: order.id,
    points,
    reason: "earn",
    remainingPoints: Math.max(points - owedPoints, 0),
    expiresAt: addMonths(transaction.clock.now(), POINTS_LIFETIME_MONTHS),
  });

  const isChargedBack = order.paidKobo - order.refundedKobo < order.totalKobo;
  if (isChargedBack) await reverseOrderPoints(transaction, order);
}

async function calculateUnreversedPoints({ database }, order) {
  const entries = await database
    .selectFrom("loyaltyEntries")
    .select(["reason", "points"])
    .where("userId", "=", order.customerId)
    .where("orderId", "=", order.id)
    .execute();
  const sumPoints = (reason) => sumBy(entries, (entry) => (entry.reason === reason ? Math.abs(entry.points) : 0));

  // A refund for a removed line lowered the total before any points were earned.
  const removedLinesKobo = order.paidKobo - order.totalKobo;
  const reversedPoints = calculateReversedPoints({
    earnedPoints: sumPoints("earn"),
    expiredPoints: sumPoints("expire"),
    refundedKobo: order.refundedKobo - removedLinesKobo,
    totalKobo: order.totalKobo,
  });
  return reversedPoints - sumPoints("adjust");
}

/** Reverses a delivered order's points in proportion to `order.refundedKobo`. The balance may become negative. */
export async function reverseOrderPoints(transaction, order) {
  const user = await lockUser(transaction, order.customerId);
  await expireUserPoints(transaction, user);
  const points = await calculateUnreversedPoints(transaction, order);
  if (points <= 0) return;

  const entries = await selectUnspentEntries(transaction.database, user.id).execute();
  const ownEntries = entries.filter((entry) => entry.orderId === order.id);
  const otherEntries = entries.filter((entry) => entry.orderId !== order.id);
  await consumePoints(transaction, [...ownEntries, ...otherEntries], points);
  await addLoyaltyEntry(transaction, { userId: user.id, orderId: order.id, points: -points, reason: "adjust" });
}
