import { formatCount, REWARDS } from "@kawo/domain";
import { RequestError } from "../../http/errors.js";
import { lockUser } from "../accounts/userQueries.js";
import { expireUserPoints } from "./expireLoyaltyPoints.js";
import { addLoyaltyEntry, consumePoints, getPointsBalance, selectUnspentEntries } from "./loyaltyEntries.js";
import { issueVoucher } from "./vouchers.js";

/** Exchanges the user's oldest points for a voucher and returns its id. */
export async function redeemReward(transaction, { userId, rewardId }) {
  const { points, type, value } = REWARDS.find((reward) => reward.id === rewardId);
  await expireUserPoints(transaction, await lockUser(transaction, userId));

  const missingPoints = points - (await getPointsBalance(transaction, userId));
  if (missingPoints > 0) {
    throw new RequestError(409, "not_enough_points", `You need ${formatCount(missingPoints)} more points for this.`);
  }

  const voucher = await issueVoucher(transaction, { userId, type, value });
  await consumePoints(transaction, await selectUnspentEntries(transaction.database, userId).execute(), points);
  await addLoyaltyEntry(transaction, { userId, voucherId: voucher.id, points: -points, reason: "redeem" });
  return voucher.id;
}
