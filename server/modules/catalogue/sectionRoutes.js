import { moveSchema, sectionSchema } from "@kawo/domain";
import * as z from "zod";
import { idParamsSchema, noContentResponse } from "../../http/schemas.js";
import { deleteSection } from "./deleteSection.js";
import { createSection, renameSection } from "./saveSection.js";
import { listSections } from "./sectionQueries.js";
import { moveSection } from "./sortOrders.js";

const savedSectionSchema = z.object({ id: z.string(), name: z.string(), itemCount: z.int(), outOfStockCount: z.int() });

export function registerSectionRoutes(app, context) {
  const config = { access: "vendorStaff" };
  const response = { 200: savedSectionSchema };

  app.get("/vendor/sections", {
    config,
    schema: { summary: "List the catalogue's sections in menu order", response: { 200: z.array(savedSectionSchema) } },
    handler: ({ user }) => listSections(context, user.vendorId),
  });

  app.post("/vendor/sections", {
    config,
    schema: { summary: "Add a section", body: sectionSchema, response },
    handler: ({ user, body }) => createSection(context, { ...body, vendorId: user.vendorId }),
  });

  app.put("/vendor/sections/:id", {
    config,
    schema: { summary: "Rename a section", params: idParamsSchema, body: sectionSchema, response },
    handler: ({ user, params, body }) =>
      renameSection(context, { ...body, vendorId: user.vendorId, sectionId: params.id }),
  });

  app.post("/vendor/sections/:id/move", {
    config,
    schema: { summary: "Move a section", params: idParamsSchema, body: moveSchema, response: noContentResponse },
    handler: async ({ user, params, body }, reply) => {
      await moveSection(context, { ...body, vendorId: user.vendorId, sectionId: params.id });
      reply.status(204);
    },
  });

  app.delete("/vendor/sections/:id", {
    config,
    schema: { summary: "Delete a section and its items", params: idParamsSchema, response: noContentResponse },
    handler: async ({ user, params }, reply) => {
      await deleteSection(context, { vendorId: user.vendorId, sectionId: params.id });
      reply.status(204);
    },
  });
}
