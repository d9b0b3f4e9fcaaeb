import { isOrderActive, MINUTE_MS, SECOND_MS } from "@kawo/domain";
import { useApiMutation } from "../../api/useApiMutation.js";
import { STORED_OFFLINE, useListedRow, usePagedQuery } from "../../api/useApiQuery.js";

const PAYMENT_POLL_INTERVAL_MS = 15 * SECOND_MS;

/** `state` is "active", "past" or "favourite". */
export function useOrders(state) {
  const meta = { ...STORED_OFFLINE.meta, isHistory: state !== "active" };
  return usePagedQuery("/orders", { ...STORED_OFFLINE, meta, params: { state } });
}

/** Polling covers a payment whose confirmation timed out, and a network that blocks the socket. */
function getRefetchInterval({ state: { data: order } }) {
  if (order?.status === "pending_payment") return PAYMENT_POLL_INTERVAL_MS;
  return order && isOrderActive(order) ? MINUTE_MS : false;
}

export function useOrder(orderId) {
  return useListedRow("/orders", orderId, { refetchInterval: getRefetchInterval });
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
