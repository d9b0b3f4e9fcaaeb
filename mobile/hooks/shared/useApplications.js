import { useApiMutation } from "../../api/useApiMutation.js";
import { useApiQuery } from "../../api/useApiQuery.js";

/** `data` is `{ vendor, rider }`, each the user's application or null. */
export function useApplications() {
  return useApiQuery("/applications");
}

export function useSubmitApplication(type) {
  return useApiMutation({
    createRequest: (data) => ({ url: `/applications/${type}`, data }),
    invalidates: ["/applications"],
  });
}
