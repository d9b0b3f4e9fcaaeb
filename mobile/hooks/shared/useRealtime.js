import { SECOND_MS } from "@kawo/domain";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import { invalidatePaths } from "../../api/queryClient.js";
import { useServices } from "../../context/ServicesContext.js";
import { endSession } from "../../store/sessionThunks.js";
import { applyTrackingUpdate } from "./useTracking.js";

const RECONNECT_DELAY_MS = 3 * SECOND_MS;

/** An event says what changed. The data comes from the API, so a missed event costs nothing after a refetch. */
const PATHS_BY_EVENT = {
  connect: ["/"],
  "account:updated": ["/"],
  "order:new": ["/vendor/orders"],
  "order:status": [
    "/orders",
    "/rewards",
    "/vendor/orders",
    "/vendor/store",
    "/vendor/statement",
    "/vendor/promotions",
    "/rider",
  ],
  offer: ["/rider/status"],
  message: ["/tickets", "/support/tickets"],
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
      ...Object.entries(PATHS_BY_EVENT).map(([event, paths]) => [event, () => invalidatePaths(queryClient, paths)]),
      ["eta", (update) => applyTrackingUpdate(queryClient, update)],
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
