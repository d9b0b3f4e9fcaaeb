import { LOCATION_INTERVAL_MS } from "@kawo/domain";
import { createApiCaller } from "../simulator/createApiCaller.js";
import { moveAlongRoute } from "../simulator/moveAlongRoute.js";

const START_POINT = { lat: 6.5035, lng: 3.3765 };
const METERS_PER_UPDATE = 120;

/** A location service that starts in Yaba and, during a job, rides along the route that the server planned. */
export function createSimulatedLocation({ apiUrl, tokenStore, sendLocation, permission = "granted" }) {
  let position = { ...START_POINT, heading: null };
  let timer;

  async function sendNextLocation() {
    const callApi = createApiCaller(apiUrl, await tokenStore.getToken());
    const { job } = await callApi("GET", "/rider/status");
    if (!job) return;
    const tracking = await callApi("GET", `/orders/${job.id}/tracking`);
    if (tracking.riderLocation) position = moveAlongRoute(tracking, METERS_PER_UPDATE);
    await sendLocation({ ...position, recordedAt: new Date().toISOString() });
  }

  function reportLocation() {
    sendNextLocation().catch((error) => console.warn(`Simulated location was not sent: ${error.message}`));
  }

  return {
    requestPermission: async () => permission,
    getCurrentPosition: async () => ({ lat: position.lat, lng: position.lng }),
    async startTracking() {
      clearInterval(timer);
      timer = setInterval(reportLocation, LOCATION_INTERVAL_MS);
      reportLocation();
    },
    stopTracking: async () => clearInterval(timer),
  };
}
