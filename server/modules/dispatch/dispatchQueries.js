import { AWAITING_PICKUP_STATUSES } from "@kawo/domain";
import { addMinutes } from "date-fns/addMinutes";
import { sql } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";
import { selectAccountBalance } from "../ledger/balanceQueries.js";
import { estimateStraightRoute } from "../tracking/planRoute.js";
import { ORDER_HORIZON_MINUTES, RIDER_HORIZON_MINUTES } from "./assignment/assignOrders.js";

const HANDOVER_MINUTES = 2;

function hasNoOpenOffer(offerColumn, outerColumn) {
  return ({ not, exists, selectFrom }) =>
    not(
      exists(
        selectFrom("offers").select("id").whereRef(offerColumn, "=", outerColumn).where("offers.status", "=", "open"),
      ),
    );
}

/** Lists the orders that need a rider soon and have no open offer, with their earlier offers. */
export async function listUnassignedOrders({ database }, now) {
  const readyAt = sql`coalesce(orders.ready_at, orders.prep_deadline_at)`;
  const orders = await database
    .selectFrom("orders")
    .innerJoin("vendors", "vendors.id", "orders.vendorId")
    .innerJoin("deliveries", "deliveries.orderId", "orders.id")
    .select(["orders.id", "customerId", "placedAt", "paymentMethod", "totalKobo", "addressSnapshot", "deliveryRoute"])
    .select(["orders.vendorId", "vendors.lat", "vendors.lng", readyAt.as("readyAt")])
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom("offers")
          .select(["riderId", "status", "cycle", "expiresAt"])
          .whereRef("orderId", "=", "orders.id"),
      ).as("offers"),
    )
    .where("orders.endedAt", "is", null)
    .where("orders.riderId", "is", null)
    .where("orders.status", "in", AWAITING_PICKUP_STATUSES)
    .where(readyAt, "<=", addMinutes(now, ORDER_HORIZON_MINUTES))
    .where(hasNoOpenOffer("offers.orderId", "orders.id"))
    .execute();

  return orders.map(({ lat, lng, deliveryRoute, addressSnapshot, ...order }) => {
    const pickup = { lat, lng };
    const route = deliveryRoute ?? estimateStraightRoute(pickup, addressSnapshot);
    return { ...order, pickup, deliveryMeters: route.distanceMeters, deliverySeconds: route.durationSeconds };
  });
}

/** Selects the riders who are online, connected and without an open offer, joined to their active job. */
export function selectReachableRiders(database, now) {
  return database
    .selectFrom("riders")
    .leftJoin("orders", (join) => join.onRef("orders.riderId", "=", "riders.userId").on("orders.endedAt", "is", null))
    .innerJoin("users", "users.id", "riders.userId")
    .select(["users.id", "users.vendorId"])
    .select((eb) => selectAccountBalance(eb, ["rider_cash"], "riders.userId").as("cashHeldKobo"))
    .where("riders.online", "=", true)
    .where("riders.connectedUntil", ">", now)
    .where(hasNoOpenOffer("offers.riderId", "riders.userId"));
}

async function listIdleRiders({ database }, now) {
  const riders = await selectReachableRiders(database, now)
    .select(["riders.lat", "riders.lng"])
    .where("orders.id", "is", null)
    .execute();
  return riders.map((rider) => ({ ...rider, isIdle: true, availableAt: now }));
}

/** Lists riders who are about to finish, placed at their drop-off. No order waits for one who is well overdue. */
async function listFinishingRiders({ database }, now) {
  const overdueAt = sql`picked_up_at + (1.5 * predicted_travel_seconds + 300) * interval '1 second'`;
  const riders = await selectReachableRiders(database, now)
    .innerJoin("deliveries", "deliveries.orderId", "orders.id")
    .select([sql`address_snapshot['lat']`.as("lat"), sql`address_snapshot['lng']`.as("lng")])
    .select(["etaAt", "paymentMethod", "totalKobo"])
    .where("orders.status", "=", "picked_up")
    .where("etaAt", "<=", addMinutes(now, RIDER_HORIZON_MINUTES))
    .where(overdueAt, ">", now)
    .execute();
  return riders.map(({ etaAt, paymentMethod, totalKobo, ...rider }) => ({
    ...rider,
    isIdle: false,
    availableAt: addMinutes(etaAt, HANDOVER_MINUTES),
    cashHeldKobo: rider.cashHeldKobo + (paymentMethod === "cash" ? totalKobo : 0),
  }));
}

export async function listAvailableRiders(context, now) {
  const idleRiders = await listIdleRiders(context, now);
  return idleRiders.length === 0 ? [] : [...idleRiders, ...(await listFinishingRiders(context, now))];
}
