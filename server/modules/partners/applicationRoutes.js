import { riderApplicationSchema, vendorApplicationSchema } from "@kawo/domain";
import * as z from "zod";
import { runInTransaction } from "../../database/runInTransaction.js";
import { noContentResponse } from "../../http/schemas.js";
import { getUserPartners } from "./partnerRows.js";
import { applicationSchema } from "./schemas.js";
import { submitRiderApplication, submitVendorApplication } from "./submitApplication.js";

const APPLICATION_ROUTES = [
  { type: "vendor", bodySchema: vendorApplicationSchema, submitApplication: submitVendorApplication },
  { type: "rider", bodySchema: riderApplicationSchema, submitApplication: submitRiderApplication },
];

export function registerApplicationRoutes(app, context) {
  const config = { access: "customer" };

  app.get("/applications", {
    config,
    schema: {
      summary: "Get the signed-in user's vendor and rider applications",
      response: { 200: z.object({ vendor: applicationSchema.nullable(), rider: applicationSchema.nullable() }) },
    },
    handler: ({ user }) => getUserPartners(context, user.id),
  });

  for (const { type, bodySchema, submitApplication } of APPLICATION_ROUTES) {
    app.post(`/applications/${type}`, {
      config,
      schema: { summary: `Apply as a ${type}`, body: bodySchema, response: noContentResponse },
      handler: async ({ user, body }, reply) => {
        const submission = { userId: user.id, application: body };
        await runInTransaction(context, (transaction) => submitApplication(transaction, submission));
        reply.status(204);
      },
    });
  }
}
