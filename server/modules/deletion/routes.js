import * as z from "zod";
import { runInTransaction } from "../../database/runInTransaction.js";
import { noContentResponse } from "../../http/schemas.js";
import { BLOCKER_NAMES } from "./deletionBlockers.js";
import { getDeletionStatus, requestDeletion, withdrawDeletion } from "./deletionRequests.js";

const deletionStatusSchema = z.object({
  request: z.object({ dueAt: z.date(), deadlineAt: z.date(), canWithdraw: z.boolean() }).nullable(),
  blockers: z.array(z.enum(BLOCKER_NAMES)),
});

export function registerDeletionRoutes(app, context) {
  const config = { access: "signedIn" };

  app.get("/me/deletion", {
    config,
    schema: { summary: "Get the deletion request and what would delay it", response: { 200: deletionStatusSchema } },
    handler: ({ user }) => getDeletionStatus(context, user),
  });

  app.post("/me/deletion", {
    config,
    schema: { summary: "Ask for the account's data to be deleted", response: noContentResponse },
    handler: async ({ user }, reply) => {
      await runInTransaction(context, (transaction) => requestDeletion(transaction, user.id));
      reply.status(204);
    },
  });

  app.delete("/me/deletion", {
    config,
    schema: { summary: "Withdraw the deletion request", response: noContentResponse },
    handler: async ({ user }, reply) => {
      await runInTransaction(context, (transaction) => withdrawDeletion(transaction, user.id));
      reply.status(204);
    },
  });
}
