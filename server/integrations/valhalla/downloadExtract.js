import { createWriteStream } from "node:fs";
import { pipeline } from "node:stream/promises";

/** Calls `onProgress({ receivedBytes, totalBytes })` per chunk; `totalBytes` is null without a Content-Length. */
export async function downloadExtract({ url, outputPath, onProgress }) {
  try {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`HTTP ${response.status}`);
    const totalBytes = Number(response.headers.get("content-length")) || null;

    async function* reportProgress(chunks) {
      let receivedBytes = 0;
      for await (const chunk of chunks) {
        receivedBytes += chunk.length;
        onProgress({ receivedBytes, totalBytes });
        yield chunk;
      }
    }

    await pipeline(response.body, reportProgress, createWriteStream(outputPath));
  } catch (error) {
    throw new Error(`Cannot download ${url}: ${error.cause?.message || error.message}`, { cause: error });
  }
}
