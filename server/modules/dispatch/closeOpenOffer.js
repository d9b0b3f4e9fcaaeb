/** Gives `status` to the open offer that matches the `filter` columns, tells its rider, and returns it if there is one. */
export async function closeOpenOffer({ database, realtime }, filter, status) {
  const offer = await database
    .updateTable("offers")
    .set({ status })
    .where((eb) => eb.and({ ...filter, status: "open" }))
    .returningAll()
    .executeTakeFirst();
  if (offer) realtime.emitToUsers([offer.riderId], "offer", { offerId: offer.id, status });
  return offer;
}
