import { useIsFocused } from "@react-navigation/native";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { invalidatePaths } from "../../api/queryClient.js";
import { useApiQuery, usePagedQuery } from "../../api/useApiQuery.js";
import { useApi } from "../../context/ApiContext.js";

export function useTickets() {
  return usePagedQuery("/tickets");
}

export function useUnreadCount() {
  return useApiQuery("/tickets/unread-count").data?.unreadCount ?? 0;
}

/** Looks up the user's unresolved ticket for an order. The answer is not cached, because support may resolve it. */
export function useUnresolvedTicketId(orderId) {
  const query = useApiQuery("/tickets/unresolved", { params: { orderId }, enabled: Boolean(orderId), gcTime: 0 });
  return query.data?.ticketId;
}

/** Gets one of the user's tickets, and marks its messages as read while the screen is in front. */
export function useViewedTicket(ticketId) {
  const api = useApi();
  const queryClient = useQueryClient();
  const ticket = useApiQuery(`/tickets/${ticketId}`, { enabled: Boolean(ticketId) }).data;
  const { mutate: markRead } = useMutation({
    mutationFn: () => api.post(`/tickets/${ticketId}/read`),
    onSuccess: () => invalidatePaths(queryClient, ["/tickets"]),
  });
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused && ticket?.unreadCount > 0) markRead();
  }, [isFocused, ticket, markRead]);

  return ticket;
}
