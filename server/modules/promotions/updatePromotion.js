import { runInTransaction } from "../../database/runInTransaction.js";
import { createNotFoundError, RequestError } from "../../http/errors.js";
import { hasPromotionEnded } from "./promotionQueries.js";

function updateUnendedPromotion(context, { vendorId, promotionId }, changes) {
  return runInTransaction(context, async ({ database, clock }) => {
    const promotion = await database
      .selectFrom("promotions")
      .select("endsAt")
      .where("id", "=", promotionId)
      .where("vendorId", "=", vendorId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => createNotFoundError("promotion"));
    if (hasPromotionEnded(promotion, clock.now())) {
      throw new RequestError(409, "promotion_ended", "This promotion has already ended.");
    }
    await database.updateTable("promotions").set(changes).where("id", "=", promotionId).execute();
  });
}

export function pausePromotion(context, ids) {
  return updateUnendedPromotion(context, ids, { active: false });
}

export function resumePromotion(context, ids) {
  return updateUnendedPromotion(context, ids, { active: true });
}

/** Ends a promotion permanently and frees its code. Orders that already use it keep their discount. */
export function endPromotion(context, ids) {
  return updateUnendedPromotion(context, ids, { endsAt: context.clock.now() });
}
