import { FILE_TRANSFER_TIMEOUT_MS } from "../../api/createUploadRequest.js";
import { useApiMutation } from "../../api/useApiMutation.js";
import { useServices } from "../../context/ServicesContext.js";

const BYTE_ORDER_MARK = "\uFEFF";

function useShareCsv(url, fileName) {
  const { files } = useServices();
  return useApiMutation({
    createRequest: () => ({ method: "GET", url, timeout: FILE_TRANSFER_TIMEOUT_MS }),
    onSuccess: (csv) => {
      // Decoding the response can drop the byte-order mark, which Excel needs to read the file as UTF-8.
      const text = csv.startsWith(BYTE_ORDER_MARK) ? csv : BYTE_ORDER_MARK + csv;
      return files.shareTextFile({ name: fileName, text, mimeType: "text/csv" });
    },
  });
}

export function useExportCatalogue() {
  return useShareCsv("/vendor/catalogue/export", "kawo-catalogue.csv");
}

export function useExportTemplate() {
  return useShareCsv("/vendor/catalogue/template", "kawo-template.csv");
}
