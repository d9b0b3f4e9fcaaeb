import { sql } from "kysely";

/** An online rider's dispatch position is their last drop-off. Two decimal places leave it accurate to about 1 km. */
async function roundRiderPositions(database, customerOrders) {
  const isAtDropoff = sql`address_snapshot @> jsonb_build_object('lat', riders.lat, 'lng', riders.lng)`;
  await database
    .updateTable("riders")
    .set({ lat: sql`round(lat::numeric, 2)`, lng: sql`round(lng::numeric, 2)` })
    .where("online", "=", true)
    .where((eb) => eb.exists(customerOrders.where(isAtDropoff)))
    .execute();
}

/** Erases a user's addresses, their positions as a rider, and the rider positions that lead to their door. */
export async function eraseLocations({ database }, userId) {
  const customerOrders = database.selectFrom("orders").select("id").where("customerId", "=", userId);
  await roundRiderPositions(database, customerOrders);
  await database
    .deleteFrom("riderLocations")
    .where((eb) => eb("riderId", "=", userId).or("orderId", "in", customerOrders))
    .execute();
  await database.updateTable("orders").set({ addressSnapshot: null }).where("customerId", "=", userId).execute();
  await database.deleteFrom("addresses").where("userId", "=", userId).execute();
}
