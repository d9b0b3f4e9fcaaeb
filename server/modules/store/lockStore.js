/** Serialises changes to one vendor's zones, promotions, hours and staff. */
export function lockStore({ database }, vendorId) {
  return database
    .selectFrom("vendors")
    .selectAll()
    .where("id", "=", vendorId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}
