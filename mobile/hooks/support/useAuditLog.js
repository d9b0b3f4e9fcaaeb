import { usePagedQuery } from "../../api/useApiQuery.js";

/** `collection` is "orders", "partners" or "tickets". */
export function useAuditLog({ collection, id }) {
  return usePagedQuery(`/support/${collection}/${id}/audit-log`);
}
