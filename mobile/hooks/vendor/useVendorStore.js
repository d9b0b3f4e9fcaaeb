import { MINUTE_MS } from "@kawo/domain";
import { useApiMutation } from "../../api/useApiMutation.js";
import { STORED_OFFLINE, useApiQuery, usePagedQuery } from "../../api/useApiQuery.js";

/** The Store tab links to its screens only once this has loaded, so they can rely on `data`. */
export function useVendorStore() {
  // Opening and closing times pass without an event.
  return useApiQuery("/vendor/store", { ...STORED_OFFLINE, refetchInterval: MINUTE_MS });
}

export function useSetStoreOpen() {
  return useApiMutation({
    createRequest: (isOpenOverride) => ({ method: "PUT", url: "/vendor/store/open", data: { isOpenOverride } }),
    invalidates: ["/vendor/store"],
  });
}

export function useStatement() {
  return usePagedQuery("/vendor/statement");
}

export function useSales(weekOffset) {
  return useApiQuery("/vendor/store/sales", { params: { weekOffset } });
}

export function useSaveStoreProfile() {
  return useApiMutation({
    createRequest: (data) => ({ method: "PUT", url: "/vendor/store/profile", data }),
    invalidates: ["/vendor/store"],
  });
}

export function useSaveOpeningHours() {
  return useApiMutation({
    createRequest: (data) => ({ method: "PUT", url: "/vendor/store/hours", data }),
    invalidates: ["/vendor/store"],
    successMessage: "Hours saved",
  });
}
