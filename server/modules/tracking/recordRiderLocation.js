import { calculateDistanceMeters, SECOND_MS } from "@kawo/domain";
import { min } from "date-fns/min";
import { subDays } from "date-fns/subDays";
import { updateDelivery } from "./updateDelivery.js";

const MAX_METERS_PER_SECOND = 150 / 3.6;
const GPS_ERROR_METERS = 200;
const RETENTION_DAYS = 30;

/** A position counts when it is newer than the last one and a vehicle could have reached it from there. */
function isPlausible(location, delivery) {
  if (!delivery.recordedAt) return true;
  const elapsedSeconds = (location.recordedAt - delivery.recordedAt) / SECOND_MS;
  const reachableMeters = elapsedSeconds * MAX_METERS_PER_SECOND + GPS_ERROR_METERS;
  return elapsedSeconds > 0 && calculateDistanceMeters(delivery, location) <= reachableMeters;
}

/** Applies a position to the rider's active job. Without a job it is discarded, and the phone stops sending. */
export async function recordRiderLocation(context, { riderId, location }) {
  const delivery = await context.deliveryStore.findRiderDelivery(riderId);
  if (!delivery) return { isOnJob: false };

  // A time in the future would make every later position look out of order.
  const recordedAt = min([location.recordedAt, context.clock.now()]);
  const checkedLocation = { ...location, heading: location.heading ?? delivery.heading, recordedAt };
  if (!isPlausible(checkedLocation, delivery)) return { isOnJob: true };

  const isSaved = await updateDelivery(context, delivery, checkedLocation);
  return isSaved ? { isOnJob: true } : recordRiderLocation(context, { riderId, location });
}

export async function deleteOldRiderLocations({ database, clock }) {
  await database.deleteFrom("riderLocations").where("recordedAt", "<", subDays(clock.now(), RETENTION_DAYS)).execute();
}
