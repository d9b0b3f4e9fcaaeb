import { useApiMutation } from "../../api/useApiMutation.js";
import { useApiQuery, usePagedQuery } from "../../api/useApiQuery.js";

const PARTNERS_PATH = "/support/partners";

const SUCCESS_MESSAGES = {
  approve: "Application approved",
  reject: "Application rejected",
  suspend: "Partner suspended",
  reinstate: "Partner reinstated",
  "bank-account": "Bank account changed",
  address: "Address changed",
  payouts: "Payout recorded",
  remittances: "Remittance recorded",
};

export function usePartners({ list, filter, query }) {
  return usePagedQuery(PARTNERS_PATH, { params: { list, filter, query } });
}

export function usePartner(partnerId) {
  return useApiQuery(`${PARTNERS_PATH}/${partnerId}`);
}

export function usePartnerTransfers(partnerId) {
  return usePagedQuery(`${PARTNERS_PATH}/${partnerId}/transfers`);
}

/** `path` is the last segment of the action's route, such as "approve". */
export function usePartnerAction(partnerId, path) {
  return useApiMutation({
    createRequest: (data) => ({ url: `${PARTNERS_PATH}/${partnerId}/${path}`, data }),
    invalidates: [PARTNERS_PATH],
    successMessage: SUCCESS_MESSAGES[path],
  });
}
