import { useApiMutation } from "../../api/useApiMutation.js";
import { useApiQuery } from "../../api/useApiQuery.js";

const DELETION_PATH = "/me/deletion";

export function useDeletionStatus() {
  return useApiQuery(DELETION_PATH);
}

export function useRequestDeletion() {
  return useApiMutation({ createRequest: () => ({ url: DELETION_PATH }), invalidates: ["/"] });
}

export function useWithdrawDeletion() {
  return useApiMutation({
    createRequest: () => ({ method: "DELETE", url: DELETION_PATH }),
    invalidates: ["/me"],
    successMessage: "Your account stays open",
  });
}
