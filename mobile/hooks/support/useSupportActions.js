import { useApiMutation } from "../../api/useApiMutation.js";

function useSupportAction(url, successMessage) {
  return useApiMutation({ createRequest: (data) => ({ url, data }), invalidates: ["/support"], successMessage });
}

/** `action` is the last segment of the route, such as "reassign-rider". */
export function useOrderAction(order, action, successMessage) {
  return useSupportAction(`/support/orders/${order.id}/${action}`, successMessage);
}

export function useTicketAction(ticket, action, successMessage) {
  return useSupportAction(`/support/tickets/${ticket.id}/${action}`, successMessage);
}
