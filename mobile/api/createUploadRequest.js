import { MINUTE_MS } from "@kawo/domain";

// A few megabytes take longer than the usual request timeout on a slow mobile connection.
export const FILE_TRANSFER_TIMEOUT_MS = 2 * MINUTE_MS;

/** Returns the axios config that posts a picker's `upload` to `url`. */
export function createUploadRequest(url, upload) {
  const data = new FormData();
  data.append("file", upload);
  return { url, data, headers: { "Content-Type": "multipart/form-data" }, timeout: FILE_TRANSFER_TIMEOUT_MS };
}
