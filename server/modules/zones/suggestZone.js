import { RequestError } from "../../http/errors.js";
import { getVendor } from "../vendors/vendorQueries.js";

async function fetchReachableVertices({ router, logger }, center, distanceKm) {
  try {
    return await router.getReachableVertices(center, distanceKm);
  } catch (error) {
    logger.warn({ err: error }, "router.getReachableVertices failed");
    throw new RequestError(
      503,
      "routing_unavailable",
      "We can't measure roads right now. Tap the map to draw the zone.",
    );
  }
}

/** Returns the `vertices` of the area within `distanceKm` of the vendor by road. Nothing is saved. */
export async function suggestZone(context, { vendorId, distanceKm }) {
  const { lat, lng } = await getVendor(context, vendorId);
  const vertices = await fetchReachableVertices(context, { lat, lng }, distanceKm);
  if (!vertices) {
    throw new RequestError(
      409,
      "no_road_data",
      "We don't know the roads near your shop. Tap the map to draw the zone.",
    );
  }
  return { vertices };
}
