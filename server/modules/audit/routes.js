import * as z from "zod";
import { createPageSchema, idParamsSchema, pageQuerySchema } from "../../http/schemas.js";
import { listAuditEntries } from "./auditEntries.js";

const SUBJECT_COLUMNS = { orders: "orderId", partners: "partnerId", tickets: "ticketId" };

const auditEntrySchema = z.object({
  id: z.int(),
  agentName: z.string(),
  action: z.string(),
  reason: z.string(),
  amountKobo: z.int().nullable(),
  createdAt: z.date(),
});

export function registerAuditRoutes(app, context) {
  for (const [collection, column] of Object.entries(SUBJECT_COLUMNS)) {
    app.get(`/support/${collection}/:id/audit-log`, {
      config: { access: "support" },
      schema: {
        summary: `List the support actions on one of the ${collection}`,
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(auditEntrySchema) },
      },
      handler: ({ params, query }) => listAuditEntries(context, { ...query, subject: { [column]: params.id } }),
    });
  }
}
