import { calculateDistanceMeters, LOCATION_INTERVAL_MS } from "@kawo/domain";
import { moveAlongRoute } from "./moveAlongRoute.js";

const METERS_PER_UPDATE = 130;
const ARRIVAL_METERS = 15;

async function finishLeg({ callApi }, job, getDeliveryCode) {
  if (job.allowedActions.includes("pickUp")) await callApi("POST", `/rider/jobs/${job.id}/pick-up`);
  if (job.allowedActions.includes("deliver")) {
    const handover = { deliveryCode: await getDeliveryCode(job.id), cashCollectedKobo: job.totalKobo };
    await callApi("POST", `/rider/jobs/${job.id}/deliver`, handover);
  }
}

async function rideJob(rider, { job, position }, getDeliveryCode) {
  const sendLocation = (location) => rider.socket.emit("location", { ...location, recordedAt: new Date() });
  const tracking = await rider.callApi("GET", `/orders/${job.id}/tracking`);
  if (!tracking.riderLocation) return sendLocation(position ?? rider.point);

  const nextLocation = moveAlongRoute(tracking, METERS_PER_UPDATE);
  const hasArrived =
    calculateDistanceMeters(tracking.riderLocation, nextLocation) < ARRIVAL_METERS && nextLocation.heading === null;
  if (hasArrived) return finishLeg(rider, job, getDeliveryCode);
  if (Date.now() - new Date(tracking.locationUpdatedAt) >= LOCATION_INTERVAL_MS) sendLocation(nextLocation);
}

/** Sends a rider's next request. While `isHumanRiderOnline`, it stays offline so that the human gets the offers. */
export async function simulateRider(rider, { isHumanRiderOnline, getDeliveryCode }) {
  const status = await rider.callApi("GET", "/rider/status");
  if (status.job) return rideJob(rider, status, getDeliveryCode);
  if (isHumanRiderOnline) return status.online && rider.callApi("POST", "/rider/offline");
  if (status.offer) return rider.callApi("POST", `/rider/offers/${status.offer.id}/accept`);
  if (!status.online) return rider.callApi("POST", "/rider/online", rider.point);
}
