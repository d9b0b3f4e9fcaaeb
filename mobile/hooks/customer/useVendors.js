import { MINUTE_MS } from "@kawo/domain";
import { keepPreviousData } from "@tanstack/react-query";
import { useApiQuery, usePagedQuery } from "../../api/useApiQuery.js";
import { useSelectedAddress } from "./useAddresses.js";

/** Query options that add the selected address's point to `params`, and wait until there is one. */
function usePointOptions(params) {
  const address = useSelectedAddress();
  return { params: { ...params, lat: address?.lat, lng: address?.lng }, enabled: Boolean(address) };
}

export function useVendors(category) {
  return usePagedQuery("/vendors", { ...usePointOptions({ category }), staleTime: MINUTE_MS });
}

export function useVendorSearch(query) {
  return usePagedQuery("/search", { ...usePointOptions({ query }), placeholderData: keepPreviousData });
}

export function useVendor(vendorId) {
  return useApiQuery(`/vendors/${vendorId}`, usePointOptions());
}

/** `filter` is `{ sectionId }` or `{ query }`. */
export function useMenuItems(vendorId, filter) {
  return usePagedQuery(`/vendors/${vendorId}/items`, { params: filter, staleTime: MINUTE_MS });
}

export function useReviews(vendorId) {
  return usePagedQuery(`/vendors/${vendorId}/reviews`);
}
