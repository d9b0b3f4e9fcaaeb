import { calculateDistanceMeters, decodePolyline, projectOntoRoute } from "@kawo/domain";
import { estimateStraightRoute, planRoute } from "./planRoute.js";

// Four times the usual GPS error in a city.
const OFF_ROUTE_METERS = 60;
// Between two positions, the road is at most about this many times as long as the straight line.
const MAX_DETOUR_FACTOR = 2;

/** Returns how far along the stored route `position` is, or null when the rider has left the route. */
function findTravelledMeters(delivery, position) {
  const movedMeters = calculateDistanceMeters(delivery, position);
  if (movedMeters === 0) return delivery.travelledMeters;

  const { travelledMeters, offRouteMeters } = projectOntoRoute(decodePolyline(delivery.riderRoute.polyline), position, {
    minMeters: Math.max(delivery.travelledMeters - OFF_ROUTE_METERS, 0),
    maxMeters: delivery.travelledMeters + movedMeters * MAX_DETOUR_FACTOR + OFF_ROUTE_METERS,
  });
  return offRouteMeters <= OFF_ROUTE_METERS ? travelledMeters : null;
}

/** A route is replaced when it starts at the dispatch position, is a straight line, or could not be updated. */
function hasUsableRoute({ recordedAt, riderLeg, riderRoute, etaQuality }, currentLeg) {
  return Boolean(recordedAt) && riderLeg === currentLeg && !riderRoute.isApproximate && etaQuality !== "stale";
}

async function followRiderRoute(context, delivery, position) {
  const riderLeg = delivery.status === "picked_up" ? "dropoff" : "pickup";
  const target =
    riderLeg === "dropoff" ? delivery.addressSnapshot : { lat: delivery.vendorLat, lng: delivery.vendorLng };

  const travelledMeters = hasUsableRoute(delivery, riderLeg) ? findTravelledMeters(delivery, position) : null;
  if (travelledMeters !== null) return { travelledMeters };

  // At the door, GPS error could otherwise send the route once around a one-way block.
  const riderRoute =
    calculateDistanceMeters(position, target) <= OFF_ROUTE_METERS
      ? { ...estimateStraightRoute(position, target), isApproximate: false }
      : await planRoute(context, position, target);
  return { riderLeg, riderRoute, travelledMeters: 0 };
}

/**
 * Returns the route columns of `delivery` that change when the rider is at `position`, which is null without a rider.
 * The router is called only for a new leg or when the rider has left the route.
 */
export async function followRoute(context, delivery, position) {
  const changes = position ? await followRiderRoute(context, delivery, position) : {};
  if (delivery.deliveryRoute) return changes;
  const vendorPoint = { lat: delivery.vendorLat, lng: delivery.vendorLng };
  return { ...changes, deliveryRoute: await planRoute(context, vendorPoint, delivery.addressSnapshot) };
}
