import { addDays } from "date-fns/addDays";
import { max } from "date-fns/max";
import { startOfDay } from "date-fns/startOfDay";
import { RequestError } from "../../http/errors.js";
import { toLagosTime } from "../../toLagosTime.js";
import { lockStore } from "../store/lockStore.js";
import { hasPromotionEnded, selectVendorPromotions } from "./promotionQueries.js";

const MAX_UNENDED_PROMOTION_COUNT = 50;

/** Returns the instant at which a Lagos day starts. `date` is "yyyy-MM-dd". */
function getLagosDayStart(date, dayOffset = 0) {
  const noon = toLagosTime(`${date}T12:00:00Z`);
  return new Date(startOfDay(addDays(noon, dayOffset)));
}

async function checkUnendedPromotions(transaction, { vendorId, code }) {
  const promotions = await selectVendorPromotions(transaction, { vendorId, isEnded: false }).select("code").execute();
  if (code && promotions.some((promotion) => promotion.code === code)) {
    throw new RequestError(409, "code_in_use", `Another promotion uses ${code}. End it, or choose a different code.`);
  }
  if (promotions.length >= MAX_UNENDED_PROMOTION_COUNT) {
    const message = `You can have ${MAX_UNENDED_PROMOTION_COUNT} promotions at a time. End one first.`;
    throw new RequestError(409, "too_many_promotions", message);
  }
}

/** Returns the new promotion's id. */
export async function createPromotion(transaction, { vendorId, startDate, endDate, ...terms }) {
  const now = transaction.clock.now();
  const period = { startsAt: max([now, getLagosDayStart(startDate)]), endsAt: endDate && getLagosDayStart(endDate, 1) };
  if (hasPromotionEnded(period, now)) {
    throw new RequestError(400, "end_date_passed", "The last day has already passed. Choose today or later.");
  }

  // Whether a code is free depends on the time, which a unique index cannot express.
  await lockStore(transaction, vendorId);
  await checkUnendedPromotions(transaction, { vendorId, code: terms.code });
  const { id } = await transaction.database
    .insertInto("promotions")
    .values({ ...terms, ...period, vendorId, createdAt: now })
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
}
