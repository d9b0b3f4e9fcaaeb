import { useApiMutation } from "../../api/useApiMutation.js";
import { useApiQuery } from "../../api/useApiQuery.js";

const AFFECTED_PATHS = ["/vendor/zones", "/vendor/store"];

export function useZones() {
  return useApiQuery("/vendor/zones");
}

/** Updates `zoneId`, or adds a zone when it is undefined. */
export function useSaveZone(zoneId) {
  return useApiMutation({
    createRequest: (data) =>
      zoneId ? { method: "PUT", url: `/vendor/zones/${zoneId}`, data } : { url: "/vendor/zones", data },
    invalidates: AFFECTED_PATHS,
    successMessage: "Zone saved",
  });
}

export function useDeleteZone(zoneId) {
  return useApiMutation({
    createRequest: () => ({ method: "DELETE", url: `/vendor/zones/${zoneId}` }),
    invalidates: AFFECTED_PATHS,
    successMessage: "Zone deleted",
  });
}

export function useSuggestZone() {
  return useApiMutation({ createRequest: (data) => ({ url: "/vendor/zones/suggestion", data }) });
}
