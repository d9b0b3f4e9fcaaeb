import { createAdapter } from "@socket.io/postgres-adapter";
import { Server } from "socket.io";
import { createPool } from "../database/createDatabase.js";

const MAX_CONNECTION_COUNT = 4;
const MAX_PACKET_BYTES = 4096;

export const getUserRoom = (userId) => `user:${userId}`;
export const getSessionRoom = (sessionId) => `session:${sessionId}`;

/** The adapter replaces a lost LISTEN connection without releasing it, which would use up the pool. */
function releaseLostListeners(pool) {
  pool.on("connect", (client) => {
    client.once("end", () => {
      if (client.listenerCount("notification") > 0) client.release(true);
    });
  });
}

/** Returns a function that emits here at once, and on the other processes in one message per event-loop turn. */
function createEventPublisher(io) {
  const pendingEvents = [];
  const emitLocally = ({ rooms, name, payload }) => io.local.to(rooms).emit(name, payload);
  io.on("events", (events) => events.forEach(emitLocally));

  return function publishEvent(event) {
    emitLocally(event);
    if (pendingEvents.length === 0) setImmediate(() => io.serverSideEmit("events", pendingEvents.splice(0)));
    pendingEvents.push(event);
  };
}

/**
 * Creates the Socket.IO server. Events reach every server process through PostgreSQL. They are addressed to user ids,
 * never to a role's room, so a change of role takes effect with the next event.
 */
export function createRealtime(httpServer, databaseUrl, logger) {
  const pool = createPool(databaseUrl, MAX_CONNECTION_COUNT);
  releaseLostListeners(pool);

  const io = new Server(httpServer, {
    // Without long polling, a load balancer needs no sticky sessions.
    transports: ["websocket"],
    serveClient: false,
    maxHttpBufferSize: MAX_PACKET_BYTES,
    adapter: createAdapter(pool, { errorHandler: (error) => logger.warn({ err: error }, "Socket.IO adapter failed") }),
  });

  const publishEvent = createEventPublisher(io);

  // Socket.IO treats an empty list of rooms as every socket, hence the length checks.
  return {
    io,
    emitToUsers(userIds, name, payload) {
      if (userIds.length > 0) publishEvent({ rooms: userIds.map(getUserRoom), name, payload });
    },
    disconnectSessions(sessionIds) {
      if (sessionIds.length > 0) io.in(sessionIds.map(getSessionRoom)).disconnectSockets(true);
    },
    /** Lists the users connected to this process. */
    listLocalUserIds() {
      return Array.from(io.sockets.sockets.values(), (socket) => socket.data.userId);
    },
    async close() {
      await io.close();
      await pool.end();
    },
  };
}
