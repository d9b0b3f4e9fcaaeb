import { SECOND_MS } from "@kawo/domain";
import { useIsFocused } from "@react-navigation/native";
import { useApiQuery, usePagedQuery } from "../../api/useApiQuery.js";

const REFETCH_INTERVAL_MS = 10 * SECOND_MS;

/** Agents get no socket event for each change of each order, so the screen that is in front polls. */
function usePollingOptions() {
  return { enabled: useIsFocused(), staleTime: 0, refetchInterval: REFETCH_INTERVAL_MS };
}

/** Gets the "live" or "unsettled" orders or, when there is a search `query`, those that match it. */
export function useSupportOrders({ state, query }) {
  return usePagedQuery(query ? "/support/orders/search" : "/support/orders", {
    ...usePollingOptions(),
    params: query ? { query } : { state },
  });
}

export function useSupportOrder(orderId) {
  return useApiQuery(`/support/orders/${orderId}`, usePollingOptions());
}

export function useCustomerOrders(customerId) {
  return usePagedQuery(`/support/customers/${customerId}/orders`);
}
