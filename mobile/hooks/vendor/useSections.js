import { useApiMutation } from "../../api/useApiMutation.js";
import { useApiQuery } from "../../api/useApiQuery.js";
import { useDialog } from "../../context/DialogContext.js";
import { formatQuantity } from "../../utils/format.js";

/** The queries that depend on the catalogue. The store's set-up checklist is one of them. */
export const CATALOGUE_PATHS = ["/vendor/sections", "/vendor/items", "/vendor/store"];

export function useSections() {
  return useApiQuery("/vendor/sections");
}

/** Renames `sectionId`, or adds a section when it is undefined. */
export function useSaveSection(sectionId, { onDuplicateName }) {
  return useApiMutation({
    createRequest: (data) =>
      sectionId ? { method: "PUT", url: `/vendor/sections/${sectionId}`, data } : { url: "/vendor/sections", data },
    invalidates: CATALOGUE_PATHS,
    errorHandlers: { duplicate_name: onDuplicateName },
  });
}

export function useMoveSection() {
  return useApiMutation({
    createRequest: ({ id, direction }) => ({ url: `/vendor/sections/${id}/move`, data: { direction } }),
    invalidates: ["/vendor/sections", "/vendor/items"],
  });
}

/** Returns a function that asks, then deletes a section with its items and calls `onSuccess`. */
export function useConfirmSectionDeletion() {
  const dialog = useDialog();
  const deleteSection = useApiMutation({
    createRequest: (sectionId) => ({ method: "DELETE", url: `/vendor/sections/${sectionId}` }),
    invalidates: CATALOGUE_PATHS,
    successMessage: "Section deleted",
  });

  return async function confirmSectionDeletion({ id, name, itemCount }, onSuccess) {
    const isConfirmed = await dialog.confirm({
      title: `Delete ${name}?`,
      message:
        itemCount === 0
          ? "This section has no items."
          : `This also deletes the ${formatQuantity(itemCount, "item")} in it. You can't undo this.`,
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) deleteSection.mutate(id, { onSuccess });
  };
}
