import { MINUTE_MS } from "@kawo/domain";
import { useApiMutation } from "../../api/useApiMutation.js";
import { STORED_OFFLINE, useApiQuery, usePagedQuery } from "../../api/useApiQuery.js";

export function useStore() {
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
