import { reviewSchema } from "@kawo/domain";
import * as z from "zod";
import { createPageSchema, idParamsSchema, pageQuerySchema } from "../../http/schemas.js";
import { createActionRoute } from "../orders/routes/createActionRoute.js";
import { listReviews } from "./listReviews.js";
import { reviewOrder } from "./reviewOrder.js";

const publishedReviewSchema = z.object({
  id: z.string(),
  firstName: z.string(),
  rating: z.int(),
  comment: z.string(),
  createdAt: z.date(),
});

export function registerReviewRoutes(app, context) {
  app.post(
    "/orders/:id/review",
    createActionRoute(context, {
      role: "customer",
      summary: "Rate a delivered order",
      body: reviewSchema,
      run: reviewOrder,
    }),
  );

  app.get("/vendors/:id/reviews", {
    config: { access: "customer" },
    schema: {
      summary: "List a vendor's reviews",
      params: idParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(publishedReviewSchema) },
    },
    handler: ({ params, query }) => listReviews(context, { ...query, vendorId: params.id }),
  });
}
