import { sql } from "kysely";
import { fetchPage } from "../../database/fetchPage.js";
import { selectPromotionUseCount } from "./selectLivePromotions.js";

/** Selects a vendor's promotions that have ended or, when `isEnded` is false, all its others. */
export function selectVendorPromotions({ database, clock }, { vendorId, isEnded }) {
  return database
    .selectFrom("promotions")
    .where("vendorId", "=", vendorId)
    .where(sql`coalesce(ends_at, 'infinity')`, isEnded ? "<=" : ">", clock.now());
}

export function hasPromotionEnded({ endsAt }, now) {
  return endsAt !== null && endsAt <= now;
}

function getPromotionStatus(promotion, now) {
  if (hasPromotionEnded(promotion, now)) return "ended";
  if (!promotion.active) return "paused";
  if (promotion.startsAt > now) return "scheduled";
  if (promotion.maxUseCount !== null && promotion.useCount >= promotion.maxUseCount) return "used_up";
  return "running";
}

/** Lists a page of promotions with their `status` and `useCount`, newest first. */
export async function listPromotions(context, { vendorId, isEnded, cursor }) {
  const promotions = selectVendorPromotions(context, { vendorId, isEnded })
    .selectAll()
    .select((eb) => selectPromotionUseCount(eb).as("useCount"));
  const page = await fetchPage(context.database, promotions, { sortKeys: ["createdAt", "id"], cursor });
  const now = context.clock.now();
  return {
    ...page,
    rows: page.rows.map((promotion) => ({ ...promotion, status: getPromotionStatus(promotion, now) })),
  };
}
