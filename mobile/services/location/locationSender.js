import { LOCATION_INTERVAL_MS } from "@kawo/domain";
import axios from "axios";

// The next update supersedes one that takes longer than this.
const SEND_TIMEOUT_MS = LOCATION_INTERVAL_MS;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 3000;
const UNAUTHORIZED_STATUSES = [401, 403];

/** Returns `sendLocation(location)`, which resolves to `{ isOnJob }` and never rejects. */
export function createLocationSender({ apiUrl, socket, tokenStore }) {
  // The location task can run with no UI mounted, and so with no connected socket.
  async function postLocation(location) {
    const token = await tokenStore.getToken();
    if (!token) return { isOnJob: false };
    const response = await axios.post(`${apiUrl}/rider/location`, location, {
      headers: { Authorization: `Bearer ${token}` },
      timeout: SEND_TIMEOUT_MS,
    });
    return response.data;
  }

  // A stalled socket still counts as connected until its ping times out.
  function emitLocation(location) {
    return socket
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emitWithAck("location", location)
      .catch(() => postLocation(location));
  }

  return async function sendLocation(location) {
    try {
      const reply = await (socket.connected ? emitLocation(location) : postLocation(location));
      // A reply without `isOnJob`, such as a validation error, does not end the job.
      return { isOnJob: reply?.isOnJob !== false };
    } catch (error) {
      return { isOnJob: !UNAUTHORIZED_STATUSES.includes(error.response?.status) };
    }
  };
}
