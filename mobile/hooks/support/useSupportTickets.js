import { useApiQuery, usePagedQuery } from "../../api/useApiQuery.js";

/** Gets the tickets with `status` or, when there is a search `query`, those that match it. */
export function useTicketQueue({ status, query }) {
  return usePagedQuery(query ? "/support/tickets/search" : "/support/tickets", {
    params: query ? { query } : { status },
  });
}

export function useSupportTicket(ticketId) {
  return useApiQuery(`/support/tickets/${ticketId}`);
}
