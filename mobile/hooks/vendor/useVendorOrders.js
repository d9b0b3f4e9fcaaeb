import { SECOND_MS } from "@kawo/domain";
import { useEffect } from "react";
import { useApiMutation } from "../../api/useApiMutation.js";
import { STORED_OFFLINE, useListedRow, usePagedQuery } from "../../api/useApiQuery.js";

// Refreshes riders' arrival times, and finds new orders on a network that blocks the socket.
const REFETCH_INTERVAL_MS = 30 * SECOND_MS;

/** Gets every active order, so that no new one can sit on a page that was never loaded. */
export function useActiveVendorOrders({ enabled = true } = {}) {
  const query = usePagedQuery("/vendor/orders", {
    ...STORED_OFFLINE,
    params: { state: "active" },
    refetchInterval: REFETCH_INTERVAL_MS,
    enabled,
  });
  const { fetchNextPage } = query;
  const needsNextPage = enabled && query.hasNextPage && !query.isFetching && !query.isError;

  useEffect(() => {
    if (needsNextPage) fetchNextPage({ cancelRefetch: false });
  }, [needsNextPage, fetchNextPage]);

  return query;
}

export function usePastVendorOrders() {
  return usePagedQuery("/vendor/orders", { meta: { isHistory: true }, params: { state: "past" } });
}

export function useVendorOrder(orderId) {
  return useListedRow("/vendor/orders", orderId, { refetchInterval: REFETCH_INTERVAL_MS });
}

/** `action` is the last segment of the route, such as "mark-ready". */
export function useVendorOrderAction(orderId, action) {
  return useApiMutation({
    createRequest: (data) => ({ url: `/vendor/orders/${orderId}/${action}`, data }),
    invalidates: ["/vendor/orders"],
  });
}
