import { useQueryClient } from "@tanstack/react-query";
import { createQueryKey } from "../../api/queryClient.js";
import { useApiMutation } from "../../api/useApiMutation.js";
import { usePagedQuery } from "../../api/useApiQuery.js";
import { useDialog } from "../../context/DialogContext.js";
import { CATALOGUE_PATHS } from "./useSections.js";

/** `filters` may hold `sectionId`, `query` and `inStock`. */
export function useCatalogueItems(filters) {
  // A stock change invalidates no list, so a list that comes back into view is always refetched.
  return usePagedQuery("/vendor/items", { params: filters, staleTime: 0 });
}

/** Updates `itemId`, or adds an item when it is undefined. */
export function useSaveItem(itemId, { onDuplicateName }) {
  return useApiMutation({
    createRequest: (data) =>
      itemId ? { method: "PUT", url: `/vendor/items/${itemId}`, data } : { url: "/vendor/items", data },
    invalidates: CATALOGUE_PATHS,
    successMessage: "Item saved",
    errorHandlers: { duplicate_name: onDuplicateName },
  });
}

export function useSetItemStock(itemId) {
  const queryClient = useQueryClient();

  // Refetching would download every loaded page again for each tap.
  function replaceCachedItem(item) {
    const replaceRow = (page) => ({ ...page, rows: page.rows.map((row) => (row.id === item.id ? item : row)) });
    queryClient.setQueriesData(
      { queryKey: createQueryKey("/vendor/items") },
      (data) => data && { ...data, pages: data.pages.map(replaceRow) },
    );
  }

  return useApiMutation({
    createRequest: (inStock) => ({ method: "PUT", url: `/vendor/items/${itemId}/stock`, data: { inStock } }),
    invalidates: ["/vendor/sections"],
    onSuccess: replaceCachedItem,
  });
}

export function useMoveItem() {
  return useApiMutation({
    createRequest: ({ id, direction }) => ({ url: `/vendor/items/${id}/move`, data: { direction } }),
    invalidates: ["/vendor/items"],
  });
}

/** Returns a function that asks, then deletes an item and calls `onSuccess`. */
export function useConfirmItemDeletion() {
  const dialog = useDialog();
  const deleteItem = useApiMutation({
    createRequest: (itemId) => ({ method: "DELETE", url: `/vendor/items/${itemId}` }),
    invalidates: CATALOGUE_PATHS,
    successMessage: "Item deleted",
  });

  return async function confirmItemDeletion(item, onSuccess) {
    const isConfirmed = await dialog.confirm({
      title: `Delete ${item.name}?`,
      message: "You can't undo this. If it will be back, mark it as out of stock instead.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) deleteItem.mutate(item.id, { onSuccess });
  };
}
