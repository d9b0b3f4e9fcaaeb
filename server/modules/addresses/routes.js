import { addressSchema } from "@kawo/domain";
import * as z from "zod";
import { runIdempotently } from "../../http/idempotency.js";
import { coordinatesSchema, idParamsSchema, noContentResponse } from "../../http/schemas.js";
import { getAddress, listAddresses } from "./addressQueries.js";
import { deleteAddress } from "./deleteAddress.js";
import { saveAddress } from "./saveAddress.js";

const savedAddressSchema = coordinatesSchema.extend({
  id: z.string(),
  label: z.string(),
  line: z.string(),
  area: z.string(),
  notes: z.string(),
  isDefault: z.boolean(),
});

export function registerAddressRoutes(app, context) {
  const config = { access: "customer" };

  async function handleSave(request) {
    const userId = request.user.id;
    const addressId = await runIdempotently(context, request, (transaction) =>
      saveAddress(transaction, { userId, addressId: request.params.id, address: request.body }),
    );
    return getAddress(context, { userId, addressId });
  }

  app.get("/addresses", {
    config,
    schema: { summary: "List saved addresses", response: { 200: z.array(savedAddressSchema) } },
    handler: ({ user }) => listAddresses(context, user.id),
  });

  app.post("/addresses", {
    config,
    schema: { summary: "Add an address", body: addressSchema, response: { 200: savedAddressSchema } },
    handler: handleSave,
  });

  app.put("/addresses/:id", {
    config,
    schema: {
      summary: "Edit an address",
      params: idParamsSchema,
      body: addressSchema,
      response: { 200: savedAddressSchema },
    },
    handler: handleSave,
  });

  app.delete("/addresses/:id", {
    config,
    schema: { summary: "Delete an address", params: idParamsSchema, response: noContentResponse },
    handler: async ({ user, params }, reply) => {
      await deleteAddress(context, { userId: user.id, addressId: params.id });
      reply.status(204);
    },
  });
}
