import { riderLocationSchema, SECOND_MS } from "@kawo/domain";
import { findSessionUser } from "../modules/accounts/sessions.js";
import { markRiderConnected, markRiderDisconnected } from "../modules/dispatch/riderPresence.js";
import { recordRiderLocation } from "../modules/tracking/recordRiderLocation.js";
import { getSessionRoom, getUserRoom } from "./createRealtime.js";

const RATE_WINDOW_MS = 10 * SECOND_MS;
const MAX_EVENTS_PER_WINDOW = 20;

async function authenticateSocket(context, socket, next) {
  const { token } = socket.handshake.auth;
  try {
    const user = typeof token === "string" && (await findSessionUser(context, token));
    if (!user) return next(new Error("unauthorized"));
    socket.data = { userId: user.id, sessionId: user.sessionId, isRider: user.roles.includes("rider") };
    if (socket.data.isRider) await markRiderConnected(context, user.id);
    next();
  } catch (error) {
    context.logger.error({ err: error }, "Socket authentication failed");
    next(new Error("unavailable"));
  }
}

/** Returns a function that counts one event and says whether it is within the limit. */
function createRateLimiter(clock) {
  let windowStart = 0;
  let eventCount = 0;
  return () => {
    if (clock.now() - windowStart >= RATE_WINDOW_MS) {
      windowStart = clock.now();
      eventCount = 0;
    }
    eventCount += 1;
    return eventCount <= MAX_EVENTS_PER_WINDOW;
  };
}

async function handleLocationEvent(context, riderId, payload) {
  const { data: location, error } = riderLocationSchema.safeParse(payload);
  if (error) return { code: "invalid_input", message: error.issues[0].message };
  return recordRiderLocation(context, { riderId, location });
}

/** Returns a function that closes the sockets, so that clients reconnect elsewhere, and waits for running handlers. */
export function registerSocketHandlers(io, context) {
  const runningHandlers = new Set();
  function trackHandler(promise) {
    const handler = promise
      .catch((error) => context.logger.error({ err: error }, "Socket handler failed"))
      .finally(() => runningHandlers.delete(handler));
    runningHandlers.add(handler);
  }

  io.use((socket, next) => authenticateSocket(context, socket, next));

  io.on("connection", (socket) => {
    const { userId, sessionId, isRider } = socket.data;
    const isWithinRateLimit = createRateLimiter(context.clock);
    socket.join([getUserRoom(userId), getSessionRoom(sessionId)]);

    socket.on("location", (payload, callback) => {
      const acknowledge = typeof callback === "function" ? callback : () => {};
      if (!isWithinRateLimit()) return acknowledge({ code: "rate_limited", message: "Too many location updates." });
      trackHandler(handleLocationEvent(context, userId, payload).then(acknowledge));
    });

    socket.on("disconnect", () => {
      const hasOtherSocket = io.sockets.adapter.rooms.has(getUserRoom(userId));
      if (isRider && !hasOtherSocket) trackHandler(markRiderDisconnected(context, userId));
    });
  });

  return async function stopSocketHandlers() {
    io.engine.close();
    await Promise.all(runningHandlers);
  };
}
