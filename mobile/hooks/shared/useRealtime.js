import { isOrderActive, SECOND_MS } from "@kawo/domain";
import { onlineManager, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import { invalidatePaths } from "../../api/queryClient.js";
import { useServices } from "../../context/ServicesContext.js";
import { endSession } from "../../store/sessionThunks.js";
import { applyTrackingUpdate } from "./useTracking.js";

const RECONNECT_DELAY_MS = 3 * SECOND_MS;

const ORDER_PATHS = ["/orders", "/vendor/orders", "/rider/status"];
const ENDED_ORDER_PATHS = [
  "/rewards",
  "/vendor/store",
  "/vendor/statement",
  "/vendor/promotions",
  "/rider/earnings",
  "/rider/jobs",
];
const TICKET_PATHS = ["/tickets", "/support/tickets"];

// A change to an active order does not refetch the lists marked `isHistory`.
const isLiveQuery = (query) => !query.meta?.isHistory;

/** An event says what changed. The data comes from the API, so a missed event costs nothing after a refetch. */
const EVENT_HANDLERS = {
  connect(queryClient) {
    // iOS reports no change of network that happens while the app is in the background.
    onlineManager.setOnline(true);
    invalidatePaths(queryClient, ["/me", ...ORDER_PATHS, ...ENDED_ORDER_PATHS, ...TICKET_PATHS]);
  },
  "order:status"(queryClient, order) {
    if (isOrderActive(order)) invalidatePaths(queryClient, ORDER_PATHS, isLiveQuery);
    else invalidatePaths(queryClient, [...ORDER_PATHS, ...ENDED_ORDER_PATHS]);
  },
  "order:new": (queryClient) => invalidatePaths(queryClient, ["/vendor/orders"], isLiveQuery),
  "account:updated": (queryClient) => invalidatePaths(queryClient, ["/"]),
  offer: (queryClient) => invalidatePaths(queryClient, ["/rider/status"]),
  message: (queryClient) => invalidatePaths(queryClient, TICKET_PATHS),
  eta: applyTrackingUpdate,
};

/** Keeps the session's socket connected and the query cache up to date with its events. */
export function useRealtime() {
  const { socket } = useServices();
  const queryClient = useQueryClient();
  const dispatch = useDispatch();
  const token = useSelector((state) => state.session.token);

  useEffect(() => {
    let reconnectTimer;

    // Socket.IO reconnects by itself, except after the server has refused or closed the connection.
    function reconnectIfStopped() {
      if (!socket.active) reconnectTimer = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
    }

    const listeners = [
      ...Object.entries(EVENT_HANDLERS).map(([event, handle]) => [event, (payload) => handle(queryClient, payload)]),
      ["disconnect", reconnectIfStopped],
      [
        "connect_error",
        ({ message }) => (message === "unauthorized" ? dispatch(endSession(token)) : reconnectIfStopped()),
      ],
    ];
    for (const [event, listener] of listeners) socket.on(event, listener);
    Object.assign(socket, { auth: { token } }).connect();

    return () => {
      for (const [event, listener] of listeners) socket.off(event, listener);
      clearTimeout(reconnectTimer);
      socket.disconnect();
    };
  }, [socket, queryClient, dispatch, token]);
}
