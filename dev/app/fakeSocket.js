import { EventEmitter } from "node:events";

/** Stands in for the Socket.IO client in the mobile tests. `emit` replays a server event to the app. */
export function createFakeSocket() {
  const socket = new EventEmitter();
  return Object.assign(socket, {
    active: false,
    connect() {
      socket.active = true;
    },
    disconnect() {
      socket.active = false;
    },
  });
}
