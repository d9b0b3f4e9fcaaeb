import multipart from "@fastify/multipart";
import { MAX_UPLOAD_BYTES } from "@kawo/domain";
import { RequestError } from "./errors.js";

const MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024;

async function readUploadedFile(request, tooLargeMessage) {
  const tooLargeError = new RequestError(413, "too_large", tooLargeMessage);
  // The declared length allows a refusal without waiting for the upload.
  if (Number(request.headers["content-length"]) > MAX_UPLOAD_BYTES + MAX_MULTIPART_OVERHEAD_BYTES) throw tooLargeError;

  try {
    const file = await request.file();
    if (file) return await file.toBuffer();
  } catch (error) {
    if (error.code === "FST_REQ_FILE_TOO_LARGE") throw tooLargeError;
    request.log.info({ err: error }, "Malformed multipart body");
  }
  throw new RequestError(400, "invalid_upload", "The file didn't arrive. Choose it again.");
}

/** Registers a POST route whose body is one multipart file. It calls `handler(request, fileBytes)`. */
export function registerUploadRoute(app, url, { config, schema, tooLargeMessage, handler }) {
  // The scope keeps the multipart parser away from the JSON routes.
  app.register(async (scope) => {
    await scope.register(multipart, { limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 0 } });
    scope.post(url, {
      config,
      schema: { ...schema, consumes: ["multipart/form-data"] },
      handler: async (request) => handler(request, await readUploadedFile(request, tooLargeMessage)),
    });
  });
}
