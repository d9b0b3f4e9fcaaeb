import { CSV_TOO_LARGE_MESSAGE } from "@kawo/domain";
import * as z from "zod";
import { registerUploadRoute } from "../../../http/uploads.js";
import { exportCatalogue, formatCatalogueTemplate } from "./exportCatalogue.js";
import { importCatalogue, previewImport } from "./importCatalogue.js";

// Each request can process a whole catalogue.
const MAX_REQUESTS_PER_MINUTE = 20;

const importedValuesSchema = z.object({
  sectionName: z.string(),
  name: z.string(),
  description: z.string(),
  priceKobo: z.int(),
  inStock: z.boolean(),
});

const previewSchema = z.object({
  previewHash: z.string(),
  newSectionNames: z.array(z.string()),
  additions: z.array(importedValuesSchema.extend({ rowNumber: z.int() })),
  changes: z.array(importedValuesSchema.extend({ rowNumber: z.int(), previousValues: importedValuesSchema.partial() })),
  errors: z.array(z.object({ rowNumber: z.int(), name: z.string(), message: z.string() })),
  unchangedCount: z.int(),
  ignoredHeadings: z.array(z.string()),
});

function setCsvHeaders(reply, fileName) {
  reply.type("text/csv; charset=utf-8").header("content-disposition", `attachment; filename="${fileName}"`);
}

export function registerCsvRoutes(app, context) {
  const config = { access: "vendorStaff", rateLimit: { max: MAX_REQUESTS_PER_MINUTE } };

  app.get("/vendor/catalogue/export", {
    config,
    schema: { summary: "Export the catalogue as CSV", produces: ["text/csv"], response: { 200: z.string() } },
    handler: async ({ user }, reply) => {
      const csv = await exportCatalogue(context, user.vendorId);
      setCsvHeaders(reply, "kawo-catalogue.csv");
      return csv;
    },
  });

  app.get("/vendor/catalogue/template", {
    config,
    schema: { summary: "Get a CSV file to fill in", produces: ["text/csv"], response: { 200: z.string() } },
    handler: async (request, reply) => {
      setCsvHeaders(reply, "kawo-template.csv");
      return formatCatalogueTemplate();
    },
  });

  registerUploadRoute(app, "/vendor/catalogue/import/preview", {
    config,
    schema: { summary: "List what a CSV file would add and change", response: { 200: previewSchema } },
    tooLargeMessage: CSV_TOO_LARGE_MESSAGE,
    handler: ({ user }, fileBytes) => previewImport(context, { vendorId: user.vendorId, fileBytes }),
  });

  registerUploadRoute(app, "/vendor/catalogue/import", {
    config,
    schema: {
      summary: "Import every row of a CSV file, or none",
      querystring: previewSchema.pick({ previewHash: true }).partial(),
      response: { 200: z.object({ addedCount: z.int(), changedCount: z.int() }) },
    },
    tooLargeMessage: CSV_TOO_LARGE_MESSAGE,
    handler: ({ user, query }, fileBytes) => importCatalogue(context, { ...query, vendorId: user.vendorId, fileBytes }),
  });
}
