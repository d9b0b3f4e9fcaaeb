import { processDueRows } from "../../database/processDueRows.js";
import { notifyUsers } from "../../realtime/notifyUsers.js";
import { closeOpenOffer } from "./closeOpenOffer.js";
import { setRiderOffline } from "./riderAvailability.js";
import { lockRider, updateRider } from "./riderRows.js";

export const MAX_CONSECUTIVE_EXPIRY_COUNT = 3;

function selectOverdueOffers(database, now) {
  return database.selectFrom("offers").where("offers.status", "=", "open").where("expiresAt", "<=", now);
}

async function expireOrderOffer(transaction, order) {
  const offer = await selectOverdueOffers(transaction.database, transaction.clock.now())
    .selectAll()
    .where("orderId", "=", order.id)
    .executeTakeFirst();
  if (!offer) return;
  const rider = await lockRider(transaction, offer.riderId);
  if (!(await closeOpenOffer(transaction, { id: offer.id }, "expired"))) return;

  const consecutiveExpiryCount = rider.consecutiveExpiryCount + 1;
  await updateRider(transaction, rider.userId, { consecutiveExpiryCount });
  if (consecutiveExpiryCount < MAX_CONSECUTIVE_EXPIRY_COUNT) return;

  await setRiderOffline(transaction, rider.userId);
  notifyUsers(transaction, [rider.userId], {
    role: "rider",
    title: "You are now offline",
    body: `You missed ${MAX_CONSECUTIVE_EXPIRY_COUNT} offers in a row. Go online when you are ready.`,
  });
}

/** Expires unanswered offers. The next dispatch round passes their orders on. */
export function expireRiderOffers(context) {
  const selectDueOrders = (database) =>
    database
      .selectFrom("orders")
      .where("id", "in", selectOverdueOffers(database, context.clock.now()).select("orderId"));
  return processDueRows(context, selectDueOrders, expireOrderOffer);
}
