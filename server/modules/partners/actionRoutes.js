import { bankAccountChangeSchema, partnerTransferSchema, reasonSchema, vendorAddressChangeSchema } from "@kawo/domain";
import { runInTransaction } from "../../database/runInTransaction.js";
import { createIdempotentRoute } from "../../http/createIdempotentRoute.js";
import { idempotencyHeadersSchema, idParamsSchema, noContentResponse } from "../../http/schemas.js";
import { changeBankAccount } from "./changeBankAccount.js";
import { changeVendorAddress } from "./changeVendorAddress.js";
import { recordPayout, recordRemittance } from "./recordTransfer.js";
import { approveApplication, rejectApplication } from "./reviewApplication.js";
import { reinstatePartner, suspendPartner } from "./suspendPartner.js";

const CHANGE_ROUTES = [
  { path: "approve", run: approveApplication, summary: "Approve an application" },
  { path: "reject", run: rejectApplication, summary: "Reject an application", body: reasonSchema },
  { path: "suspend", run: suspendPartner, summary: "Suspend a vendor or rider", body: reasonSchema },
  { path: "reinstate", run: reinstatePartner, summary: "Lift a suspension", body: reasonSchema },
  { path: "bank-account", run: changeBankAccount, summary: "Change the bank account", body: bankAccountChangeSchema },
  { path: "address", run: changeVendorAddress, summary: "Change a vendor's address", body: vendorAddressChangeSchema },
];

const TRANSFER_ROUTES = [
  { path: "payouts", run: recordPayout, summary: "Record a payout to a vendor or rider" },
  { path: "remittances", run: recordRemittance, summary: "Record cash that a rider paid in" },
];

const readActionInput = ({ user, params, body }) => ({ ...body, partnerId: params.id, agent: user });

export function registerActionRoutes(app, context) {
  for (const { path, run, ...schema } of CHANGE_ROUTES) {
    app.post(`/support/partners/:id/${path}`, {
      config: { access: "support" },
      schema: { ...schema, params: idParamsSchema, response: noContentResponse },
      handler: async (request, reply) => {
        await runInTransaction(context, (transaction) => run(transaction, readActionInput(request)));
        reply.status(204);
      },
    });
  }

  for (const { path, run, summary } of TRANSFER_ROUTES) {
    app.post(
      `/support/partners/:id/${path}`,
      createIdempotentRoute(context, {
        access: "support",
        summary,
        headers: idempotencyHeadersSchema,
        body: partnerTransferSchema,
        run: (transaction, request) => run(transaction, readActionInput(request)),
      }),
    );
  }
}
