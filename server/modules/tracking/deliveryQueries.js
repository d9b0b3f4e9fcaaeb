/** Selects active deliveries with the fields of their order and vendor that the ETA depends on. */
export function selectActiveDeliveries(database) {
  return database
    .selectFrom("deliveries")
    .innerJoin("orders", "orders.id", "deliveries.orderId")
    .innerJoin("vendors", "vendors.id", "orders.vendorId")
    .selectAll("deliveries")
    .select(["orders.status", "orders.customerId", "orders.addressSnapshot", "orders.prepDeadlineAt"])
    .select(["vendors.lat as vendorLat", "vendors.lng as vendorLng", "vendors.prepMinutes as usualPrepMinutes"])
    .where("deliveries.isActive", "=", true);
}

/**
 * The route to draw: the rider's current leg, or vendor to customer until the first job position. Before that, the
 * leg starts at the dispatch position, which the customer must not see.
 */
export function getDisplayedPolyline({ recordedAt, riderRoute, deliveryRoute }) {
  return (recordedAt ? riderRoute : deliveryRoute)?.polyline ?? null;
}

/** Converts a delivery to what the customer and the rider receive, apart from the route. */
export function toTrackingUpdate(delivery) {
  const { orderId, revision, etaAt, etaQuality, travelledMeters, lat, lng, heading } = delivery;
  return {
    orderId,
    revision,
    etaAt,
    etaQuality,
    travelledMeters,
    riderLocation: delivery.recordedAt && { lat, lng, heading },
    locationUpdatedAt: delivery.receivedAt,
  };
}
