import { sql } from "kysely";
import { getRiderBalance } from "../ledger/balanceQueries.js";
import { listOrders } from "../orders/orderQueries.js";
import { MAX_CONSECUTIVE_EXPIRY_COUNT } from "./expireRiderOffers.js";

/** An offer names the drop-off area only. The address follows acceptance. */
function findOpenOffer({ database, clock }, riderId) {
  return database
    .selectFrom("offers")
    .innerJoin("orders", "orders.id", "offers.orderId")
    .innerJoin("vendors", "vendors.id", "orders.vendorId")
    .select(["offers.id", "payKobo", "pickupDistanceMeters", "deliveryDistanceMeters", "expiresAt"])
    .select([
      sql`json_build_object('name', vendors.name, 'area', vendors.area, 'lat', vendors.lat, 'lng', vendors.lng)`.as(
        "vendor",
      ),
      sql`address_snapshot ->> 'area'`.as("dropoffArea"),
      sql`case when payment_method = 'cash' then total_kobo end`.as("cashDueKobo"),
    ])
    .where("offers.riderId", "=", riderId)
    .where("offers.status", "=", "open")
    .where("expiresAt", ">", clock.now())
    .executeTakeFirst();
}

/** Returns everything that the rider's Jobs screen shows. */
export async function getRiderStatus(context, actor) {
  const riderId = actor.userId;
  const [rider, offer, jobs, { cashHeldKobo }] = await Promise.all([
    context.database.selectFrom("riders").selectAll().where("userId", "=", riderId).executeTakeFirstOrThrow(),
    findOpenOffer(context, riderId),
    listOrders(context, { actor, state: "active" }),
    getRiderBalance(context, riderId),
  ]);
  return {
    ...rider,
    position: rider.online ? { lat: rider.lat, lng: rider.lng } : null,
    isOfflineByExpiries: !rider.online && rider.consecutiveExpiryCount >= MAX_CONSECUTIVE_EXPIRY_COUNT,
    cashHeldKobo,
    offer: offer ?? null,
    job: jobs.rows[0] ?? null,
  };
}
