import { MINUTE_MS } from "@kawo/domain";
import { useApiQuery, usePagedQuery } from "../../api/useApiQuery.js";

/** Gets the tickets with `status` or, when there is a search `query`, those that match it. */
export function useTicketQueue({ status, query }) {
  return usePagedQuery(query ? "/support/tickets/search" : "/support/tickets", {
    params: query ? { query } : { status },
    // An order that ends changes its tickets' rank without a message event.
    refetchInterval: MINUTE_MS,
  });
}

export function useSupportTicket(ticketId) {
  return useApiQuery(`/support/tickets/${ticketId}`);
}
