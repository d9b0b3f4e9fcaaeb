import { isOrderActive, MINUTE_MS, SECOND_MS } from "@kawo/domain";
import { useQueryClient } from "@tanstack/react-query";
import { createQueryKey } from "../../api/queryClient.js";
import { useApiMutation } from "../../api/useApiMutation.js";
import { STORED_OFFLINE, useApiQuery, usePagedQuery } from "../../api/useApiQuery.js";

const PAYMENT_POLL_INTERVAL_MS = 5 * SECOND_MS;

/** `state` is "active", "past" or "favourite". */
export function useOrders(state) {
  return usePagedQuery("/orders", { ...STORED_OFFLINE, params: { state } });
}

function findListedOrder(queryClient, orderId) {
  return ["active", "past"]
    .flatMap((state) => queryClient.getQueryData(createQueryKey("/orders", { state }))?.pages ?? [])
    .flatMap((page) => page.rows)
    .find((order) => order.id === orderId);
}

/** Polling covers a payment whose confirmation timed out, and a network that blocks the socket. */
function getRefetchInterval({ state: { data: order } }) {
  if (order?.status === "pending_payment") return PAYMENT_POLL_INTERVAL_MS;
  return order && isOrderActive(order) ? MINUTE_MS : false;
}

/** Gets one order. Until it loads, and offline, it is the copy in the stored lists. */
export function useOrder(orderId) {
  const queryClient = useQueryClient();
  return useApiQuery(`/orders/${orderId}`, {
    initialData: () => findListedOrder(queryClient, orderId),
    initialDataUpdatedAt: 0,
    gcTime: 0,
    refetchInterval: getRefetchInterval,
  });
}

function useOrderMutation(orderId, action, { method = "POST", successMessage } = {}) {
  return useApiMutation({
    createRequest: (data) => ({ method, url: `/orders/${orderId}/${action}`, data }),
    invalidates: ["/orders"],
    successMessage,
  });
}

export const useCancelOrder = (orderId) => useOrderMutation(orderId, "cancel");
export const useSwitchToCash = (orderId) => useOrderMutation(orderId, "switch-to-cash");
export const useSetFavourite = (orderId) => useOrderMutation(orderId, "favourite", { method: "PUT" });
export const useReviewOrder = (orderId) => useOrderMutation(orderId, "review", { successMessage: "Thank you" });
