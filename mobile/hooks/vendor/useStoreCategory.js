import { useVendorStore } from "./useVendorStore.js";

/** The category whose icon marks an item without a photo. It is the general one until the store has loaded. */
export function useStoreCategory() {
  return useVendorStore().data?.category ?? "store";
}
