import { itemSchema, itemStockSchema, moveSchema } from "@kawo/domain";
import * as z from "zod";
import { createPageSchema, idParamsSchema, noContentResponse } from "../../http/schemas.js";
import { itemQuerySchema, menuItemSchema } from "../vendors/schemas.js";
import { deleteItem } from "./deleteItem.js";
import { listCatalogueItems } from "./itemQueries.js";
import { createItem, updateItem } from "./saveItem.js";
import { setItemStock } from "./setItemStock.js";
import { moveItem } from "./sortOrders.js";

const savedItemSchema = menuItemSchema.extend({ sectionName: z.string(), photoId: z.string().nullable() });

export function registerItemRoutes(app, context) {
  const config = { access: "vendorStaff" };
  const response = { 200: savedItemSchema };

  app.get("/vendor/items", {
    config,
    schema: {
      summary: "List or search the catalogue's items in menu order",
      querystring: itemQuerySchema.extend({ inStock: z.stringbool().optional() }),
      response: { 200: createPageSchema(savedItemSchema) },
    },
    handler: ({ user, query }) => listCatalogueItems(context, { ...query, vendorId: user.vendorId }),
  });

  app.post("/vendor/items", {
    config,
    schema: { summary: "Add an item", body: itemSchema, response },
    handler: ({ user, body }) => createItem(context, { vendorId: user.vendorId, item: body }),
  });

  app.put("/vendor/items/:id", {
    config,
    schema: { summary: "Edit an item", params: idParamsSchema, body: itemSchema, response },
    handler: ({ user, params, body }) =>
      updateItem(context, { vendorId: user.vendorId, itemId: params.id, item: body }),
  });

  app.put("/vendor/items/:id/stock", {
    config,
    schema: { summary: "Mark an item as in or out of stock", params: idParamsSchema, body: itemStockSchema, response },
    handler: ({ user, params, body }) => setItemStock(context, { ...body, vendorId: user.vendorId, itemId: params.id }),
  });

  app.post("/vendor/items/:id/move", {
    config,
    schema: {
      summary: "Move an item within its section",
      params: idParamsSchema,
      body: moveSchema,
      response: noContentResponse,
    },
    handler: async ({ user, params, body }, reply) => {
      await moveItem(context, { ...body, vendorId: user.vendorId, itemId: params.id });
      reply.status(204);
    },
  });

  app.delete("/vendor/items/:id", {
    config,
    schema: { summary: "Delete an item", params: idParamsSchema, response: noContentResponse },
    handler: async ({ user, params }, reply) => {
      await deleteItem(context, { vendorId: user.vendorId, itemId: params.id });
      reply.status(204);
    },
  });
}
