import { VENDOR_CATEGORIES } from "@kawo/domain";
import * as z from "zod";
import {
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
  pointQuerySchema,
  searchTextSchema,
} from "../../http/schemas.js";
import { getVendorDetails } from "./getVendorDetails.js";
import { listItems } from "./listItems.js";
import { listVendors } from "./listVendors.js";
import { itemQuerySchema, menuItemSchema, vendorDetailsSchema, vendorSummarySchema } from "./schemas.js";
import { searchVendors } from "./searchVendors.js";

const listQuerySchema = pointQuerySchema.extend(pageQuerySchema.shape);

const vendorPageSchema = createPageSchema(vendorSummarySchema).extend({
  isServed: z.boolean(),
  firstToOpen: z.object({ name: z.string(), opensAt: z.date() }).nullable(),
});

export function registerVendorRoutes(app, context) {
  const config = { access: "customer" };

  app.get("/vendors", {
    config,
    schema: {
      summary: "List the open vendors that deliver to a point, nearest first",
      querystring: listQuerySchema.extend({ category: z.enum(VENDOR_CATEGORIES).optional() }),
      response: { 200: vendorPageSchema },
    },
    handler: ({ user, query: { category, cursor, ...point } }) =>
      listVendors(context, { customerId: user.id, point, category, cursor }),
  });

  app.get("/search", {
    config,
    schema: {
      summary: "Search the vendors and items that reach a point",
      querystring: listQuerySchema.extend({ query: searchTextSchema }),
      response: { 200: createPageSchema(vendorSummarySchema.extend({ items: z.array(menuItemSchema) })) },
    },
    handler: ({ user, query: { query, cursor, ...point } }) =>
      searchVendors(context, { customerId: user.id, point, query, cursor }),
  });

  app.get("/vendors/:id", {
    config,
    schema: {
      summary: "Get a vendor with its sections, promotions and delivery terms for a point",
      params: idParamsSchema,
      querystring: pointQuerySchema,
      response: { 200: vendorDetailsSchema },
    },
    handler: ({ user, params, query }) =>
      getVendorDetails(context, { customerId: user.id, vendorId: params.id, point: query }),
  });

  app.get("/vendors/:id/items", {
    config,
    schema: {
      summary: "List or search a vendor's items",
      params: idParamsSchema,
      querystring: itemQuerySchema,
      response: { 200: createPageSchema(menuItemSchema) },
    },
    handler: ({ params, query }) => listItems(context, { ...query, vendorId: params.id }),
  });
}
