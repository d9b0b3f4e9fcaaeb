import * as z from "zod";
import { createNotFoundError } from "../../http/errors.js";
import { idParamsSchema } from "../../http/schemas.js";

const IMAGE_COLUMNS = { list: "listImage", detail: "detailImage" };
// Image requests carry no session, and many customers share a carrier's IP address.
const MAX_IMAGE_REQUESTS_PER_MINUTE = 20_000;

export function registerPhotoRoutes(app, context) {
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
