import { CSV_TOO_LARGE_MESSAGE, MAX_UPLOAD_BYTES } from "@kawo/domain";
import { useState } from "react";
import { createUploadRequest } from "../../api/createUploadRequest.js";
import { useApiMutation } from "../../api/useApiMutation.js";
import { useDialog } from "../../context/DialogContext.js";
import { useServices } from "../../context/ServicesContext.js";
import { CATALOGUE_PATHS } from "./useSections.js";

/** `chooseFile()` picks a CSV `file` and loads its `preview`. `importFile(onSuccess)` applies what the preview shows. */
export function useCatalogueImport() {
  const { files } = useServices();
  const dialog = useDialog();
  const [{ file, preview }, setSelection] = useState({});

  function showFileError({ message }) {
    dialog.alert({ title: "We can't use this file", message });
  }

  function showNewPreview({ message, details }) {
    setSelection({ file, preview: details.preview });
    dialog.alert({ title: "Check the preview again", message });
  }

  const previewMutation = useApiMutation({
    createRequest: (pickedFile) => createUploadRequest("/vendor/catalogue/import/preview", pickedFile.upload),
    onSuccess: (newPreview, pickedFile) => setSelection({ file: pickedFile, preview: newPreview }),
    errorHandlers: { invalid_file: showFileError },
  });

  const importMutation = useApiMutation({
    createRequest: () => ({
      ...createUploadRequest("/vendor/catalogue/import", file.upload),
      params: { previewHash: preview.previewHash },
    }),
    invalidates: CATALOGUE_PATHS,
    successMessage: "Catalogue updated",
    errorHandlers: { preview_outdated: showNewPreview, invalid_rows: showNewPreview },
  });

  async function chooseFile() {
    try {
      const pickedFile = await files.pickCsv();
      if (!pickedFile) return;
      if (pickedFile.sizeBytes > MAX_UPLOAD_BYTES) showFileError({ message: CSV_TOO_LARGE_MESSAGE });
      else previewMutation.mutate(pickedFile);
    } catch {
      showFileError({ message: "It didn't open. Save a copy on this phone and choose that one." });
    }
  }

  return {
    file,
    preview,
    chooseFile,
    refreshPreview: () => previewMutation.mutate(file),
    importFile: (onSuccess) => importMutation.mutate(undefined, { onSuccess }),
    isPreviewing: previewMutation.isPending,
    isImporting: importMutation.isPending,
  };
}
