import { idSchema, MAX_SEARCH_LENGTH, pointSchema } from "@kawo/domain";
import * as z from "zod";

export const idParamsSchema = z.object({ id: idSchema });

export const pageQuerySchema = z.object({ cursor: z.string().max(1000).optional() });

export const pointQuerySchema = z.object({
  lat: z.coerce.number().pipe(pointSchema.shape.lat),
  lng: z.coerce.number().pipe(pointSchema.shape.lng),
});

export const searchTextSchema = z
  .string()
  .trim()
  .max(MAX_SEARCH_LENGTH, `Search for at most ${MAX_SEARCH_LENGTH} characters.`);

export const idempotencyHeadersSchema = z.looseObject({
  "idempotency-key": z.string("Send an Idempotency-Key header.").min(8).max(100),
});

export const coordinatesSchema = z.object({ lat: z.number(), lng: z.number() });

/** The response of a route whose handler ends with `reply.status(204)`. */
export const noContentResponse = { 204: z.undefined() };

export function createPageSchema(rowSchema) {
  return z.object({ rows: z.array(rowSchema), nextCursor: z.string().nullable() });
}
