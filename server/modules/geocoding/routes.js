import { z } from "zod";
import { reverseGeocodePoint } from "./reverseGeocodePoint.js";
import { searchPlaces } from "./searchPlaces.js";

const coordinatesSchema = z.object({
  lat: z.coerce.number().min(-90).max(90),
  lng: z.coerce.number().min(-180).max(180),
});

const placeSchema = z.object({
  id: z.string(),
  name: z.string(),
  description: z.string(),
  line: z.string(),
  lat: z.number(),
  lng: z.number(),
});

export function registerGeocodingRoutes(app, context) {
  app.get(
    "/places/search",
    {
      config: { access: "signedIn" },
      schema: {
        summary: "Suggest places for a partly typed address",
        querystring: coordinatesSchema.partial().extend({ query: z.string().max(200, "Type a shorter address.") }),
        response: { 200: z.object({ places: z.array(placeSchema) }) },
      },
    },
    (request) => searchPlaces(context, request.query),
  );

  app.get(
    "/places/reverse",
    {
      config: { access: "signedIn" },
      schema: {
        summary: "Get the area and a suggested address line for a point",
        querystring: coordinatesSchema,
        response: { 200: z.object({ area: z.string(), line: z.string() }) },
      },
    },
    (request) => reverseGeocodePoint(context, request.query),
  );
}
