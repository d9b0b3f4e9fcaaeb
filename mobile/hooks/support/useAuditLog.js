import { usePagedQuery } from "../../api/useApiQuery.js";

export function useAuditLog({ orderId, partnerId }) {
  return usePagedQuery(orderId ? `/support/orders/${orderId}/audit-log` : `/support/partners/${partnerId}/audit-log`);
}
