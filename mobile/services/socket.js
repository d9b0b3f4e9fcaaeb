import { SECOND_MS } from "@kawo/domain";
import { io } from "socket.io-client";

/** Returns a disconnected socket. The caller sets `socket.auth = { token }` and calls `connect()`. */
export function createSocket(apiUrl) {
  return io(apiUrl, {
    autoConnect: false,
    // HTTP long-polling would need sticky sessions in front of several server processes.
    transports: ["websocket"],
    // The delay doubles, with jitter, up to a maximum that is well within the lifetime of a rider offer.
    reconnectionDelay: SECOND_MS,
    reconnectionDelayMax: 10 * SECOND_MS,
  });
}
