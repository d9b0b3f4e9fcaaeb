import { LRUCache } from "lru-cache";
import { getTrafficFactor } from "./getTrafficFactor.js";
import { estimateStraightRoute } from "./planRoute.js";

const MAX_CACHED_PAIR_COUNT = 100_000;

/** Road tiles do not change while a process runs, so a pair of points keeps its travel time. */
export function createTravelCache() {
  return new LRUCache({ max: MAX_CACHED_PAIR_COUNT });
}

const createCacheKey = (origin, destination) => `${origin.lat},${origin.lng},${destination.lat},${destination.lng}`;

async function cacheRoadTimes({ router, travelCache, logger }, origins, destination) {
  try {
    const roadTimes = await router.getTravelTimes(origins, destination);
    origins.forEach((origin, index) => {
      const estimate = roadTimes[index] ?? estimateStraightRoute(origin, destination);
      travelCache.set(createCacheKey(origin, destination), estimate);
    });
  } catch (error) {
    logger.error({ err: error }, "Routing failed, so travel times are straight-line estimates");
  }
}

/** Returns `{ distanceMeters, durationSeconds }` from each origin to `destination` in current traffic. Never throws. */
export async function getTravelEstimates(context, origins, destination) {
  const getCachedEstimate = (origin) => context.travelCache.get(createCacheKey(origin, destination));
  const uncachedOrigins = origins.filter((origin) => !getCachedEstimate(origin));
  if (uncachedOrigins.length > 0) await cacheRoadTimes(context, uncachedOrigins, destination);

  const trafficFactor = getTrafficFactor(context);
  return origins.map((origin) => {
    const { distanceMeters, durationSeconds } = getCachedEstimate(origin) ?? estimateStraightRoute(origin, destination);
    return { distanceMeters, durationSeconds: Math.round(durationSeconds * trafficFactor) };
  });
}
