export async function deleteCallRoutes({ database }, orderId) {
  await database.deleteFrom("callRoutes").where("orderId", "=", orderId).execute();
}

/** Returns the number that the PBX should connect, or undefined when the caller has no order behind that proxy. */
export async function findCalleePhone({ database }, { callerPhone, proxyNumber }) {
  const route = await database
    .selectFrom("callRoutes")
    .select("calleePhone")
    .where("callerPhone", "=", callerPhone)
    .where("proxyNumber", "=", proxyNumber)
    .executeTakeFirst();
  return route?.calleePhone;
}
