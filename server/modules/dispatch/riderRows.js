/** Locks a rider. An order is locked before its rider, and a rider before their offers. */
export function lockRider({ database }, riderId) {
  return database
    .selectFrom("riders")
    .selectAll()
    .where("userId", "=", riderId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

export async function updateRider({ database }, riderId, changes) {
  await database.updateTable("riders").set(changes).where("userId", "=", riderId).execute();
}
