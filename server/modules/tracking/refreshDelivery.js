import { addSeconds } from "date-fns/addSeconds";
import { selectActiveDeliveries } from "./deliveryQueries.js";
import { ETA_REFRESH_SECONDS, updateDelivery } from "./updateDelivery.js";

const BATCH_SIZE = 20;

/** Recalculates an order's ETA from the last known position. */
export async function refreshDelivery(context, orderId) {
  const delivery = await selectActiveDeliveries(context.database).where("orderId", "=", orderId).executeTakeFirst();
  if (!delivery) return;
  const isSaved = await updateDelivery(context, delivery);
  if (!isSaved) await refreshDelivery(context, orderId);
}

function claimDueDeliveries({ database }, now) {
  const dueIds = database
    .selectFrom("deliveries")
    .select("orderId")
    .where("isActive", "=", true)
    .where("refreshAt", "<=", now)
    .limit(BATCH_SIZE);
  return database
    .updateTable("deliveries")
    .set({ refreshAt: addSeconds(now, ETA_REFRESH_SECONDS) })
    .where("orderId", "in", dueIds.forNoKeyUpdate().skipLocked())
    .returning("orderId")
    .execute();
}

/** Refreshes the ETAs that no position has refreshed lately. */
export async function refreshDueDeliveries(context) {
  const now = context.clock.now();
  let deliveries;
  do {
    deliveries = await claimDueDeliveries(context, now);
    await Promise.all(deliveries.map(({ orderId }) => refreshDelivery(context, orderId)));
  } while (deliveries.length >= BATCH_SIZE);
}
