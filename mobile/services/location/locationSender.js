import { LOCATION_INTERVAL_MS } from "@kawo/domain";
import axios from "axios";

// The next update supersedes one that takes longer than this.
const SEND_TIMEOUT_MS = LOCATION_INTERVAL_MS;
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

  return async function sendLocation(location) {
    try {
      const reply = socket.connected
        ? await socket.timeout(SEND_TIMEOUT_MS).emitWithAck("location", location)
        : await postLocation(location);
      // A reply without `isOnJob`, such as a validation error, does not end the job.
      return { isOnJob: reply?.isOnJob !== false };
    } catch (error) {
      return { isOnJob: !UNAUTHORIZED_STATUSES.includes(error.response?.status) };
    }
  };
}
