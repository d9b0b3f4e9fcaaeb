import formBody from "@fastify/formbody";
import { normalizePhoneNumber } from "@kawo/domain";
import * as z from "zod";
import { runInTransaction } from "../../database/runInTransaction.js";
import { idParamsSchema } from "../../http/schemas.js";
import { allocateProxyNumber } from "./allocateProxyNumber.js";
import { findCalleePhone } from "./callRoutes.js";

// A withheld or foreign number becomes null, which matches no route.
const dialledNumberSchema = z.string().max(40).transform(normalizePhoneNumber);

export function registerCallRoutes(app, context) {
  app.post("/orders/:id/call", {
    config: { access: "signedIn" },
    schema: {
      summary: "Get the masked number through which an order's customer and rider call each other",
      params: idParamsSchema,
      response: { 200: z.object({ proxyNumber: z.string() }) },
    },
    handler: async ({ user, params }) => {
      const proxyNumber = await runInTransaction(context, (transaction) =>
        allocateProxyNumber(transaction, { orderId: params.id, userId: user.id }),
      );
      return { proxyNumber };
    },
  });

  app.register(async (pbxScope) => {
    await pbxScope.register(formBody);

    pbxScope.post("/pbx/lookup", {
      config: { access: "pbx" },
      schema: {
        summary: "Tell the PBX whom to connect: a number as plain text, or an empty body",
        consumes: ["application/x-www-form-urlencoded"],
        produces: ["text/plain"],
        body: z.object({ caller: dialledNumberSchema, proxy: dialledNumberSchema }),
        response: { 200: z.string() },
      },
      handler: async ({ body }) =>
        (await findCalleePhone(context, { callerPhone: body.caller, proxyNumber: body.proxy })) ?? "",
    });
  });
}
