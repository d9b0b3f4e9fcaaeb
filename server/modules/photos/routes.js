import * as z from "zod";
import { createNotFoundError } from "../../http/errors.js";
import { idParamsSchema } from "../../http/schemas.js";
import { registerUploadRoute } from "../../http/uploads.js";
import { savePhoto } from "./savePhoto.js";

const IMAGE_COLUMNS = { list: "listImage", detail: "detailImage" };
// Image requests carry no session, and many customers share a carrier's IP address.
const MAX_IMAGE_REQUESTS_PER_MINUTE = 20_000;
const MAX_UPLOADS_PER_MINUTE = 30;

export function registerPhotoRoutes(app, context) {
  registerUploadRoute(app, "/vendor/photos", {
    config: { access: "vendorStaff", rateLimit: { max: MAX_UPLOADS_PER_MINUTE } },
    schema: {
      summary: "Upload a JPEG, PNG or WebP photo for an item or the logo",
      response: { 200: z.object({ id: z.string(), photoUrl: z.string() }) },
    },
    tooLargeMessage: "This photo is larger than 5 MB. Choose a smaller one.",
    handler: async ({ user }, imageBytes) => {
      const id = await savePhoto(context, { vendorId: user.vendorId, imageBytes });
      return { id, photoUrl: `/photos/${id}` };
    },
  });

  app.get("/photos/:id/:size", {
    config: { access: "public", rateLimit: { max: MAX_IMAGE_REQUESTS_PER_MINUTE } },
    schema: {
      summary: "Get a photo as WebP. The content of a URL never changes.",
      params: idParamsSchema.extend({ size: z.enum(Object.keys(IMAGE_COLUMNS)) }),
      produces: ["image/webp"],
    },
    handler: async ({ params }, reply) => {
      const { image } = await context.database
        .selectFrom("photos")
        .select(`${IMAGE_COLUMNS[params.size]} as image`)
        .where("id", "=", params.id)
        .executeTakeFirstOrThrow(() => createNotFoundError("photo"));
      reply.type("image/webp").header("cache-control", "public, max-age=31536000, immutable");
      return image;
    },
  });
}
