import { MINUTE_MS } from "@kawo/domain";
import { createQueryKey, invalidatePaths } from "../../api/queryClient.js";
import { useApiQuery } from "../../api/useApiQuery.js";

const getTrackingPath = (orderId) => `/orders/${orderId}/tracking`;

/**
 * Returns an order's route, rider position and ETA, or the part that `select` picks. Each `eta` event restarts the
 * refetch interval, so it polls only on a network that blocks the socket.
 */
export function useTracking(orderId, select) {
  return useApiQuery(getTrackingPath(orderId), { select, refetchInterval: MINUTE_MS / 2 }).data;
}

/** Merges an `eta` event into the cache, unless the cache already has a newer one. */
export function applyTrackingUpdate(queryClient, update) {
  const path = getTrackingPath(update.orderId);
  const tracking = queryClient.getQueryData(createQueryKey(path));
  if (!tracking) {
    invalidatePaths(queryClient, [path]);
    return;
  }
  if (update.revision <= tracking.revision) return;

  queryClient.setQueryData(createQueryKey(path), { ...tracking, ...update });
  // An event carries the route only when it changed, so a gap in the revisions may hide a new one.
  if (update.revision > tracking.revision + 1) invalidatePaths(queryClient, [path]);
}
