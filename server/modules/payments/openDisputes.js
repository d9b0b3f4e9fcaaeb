import { recordDispute } from "./recordDispute.js";

export function selectOpenDisputes(queryCreator) {
  return queryCreator.selectFrom("disputes").select("disputes.id").where("disputes.status", "=", "open");
}

/** Finds resolutions whose webhook was lost. A dispute that cannot be read does not block the others. */
export async function verifyOpenDisputes(context) {
  for (const { id } of await selectOpenDisputes(context.database).execute()) {
    try {
      await recordDispute(context, await context.paystack.getDispute(id));
    } catch (error) {
      context.logger.error({ err: error, disputeId: id }, "Dispute verification failed");
    }
  }
}
