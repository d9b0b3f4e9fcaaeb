import { useStore } from "./useStore.js";

/** The category whose icon marks an item without a photo. It is the general one until the store has loaded. */
export function useStoreCategory() {
  return useStore().data?.category ?? "store";
}
