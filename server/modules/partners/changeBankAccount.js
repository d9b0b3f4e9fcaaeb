import { RequestError } from "../../http/errors.js";
import { notifyUsers } from "../../realtime/notifyUsers.js";
import { addAuditEntry } from "../audit/auditEntries.js";
import { isApprovedPartner, lockPartner, updatePartner } from "./partnerRows.js";

/** Only support changes where a partner is paid, so that a stolen phone cannot redirect their payouts. */
export async function changeBankAccount(transaction, { partnerId, agent, bankAccount, reason }) {
  const partner = await lockPartner(transaction, { partnerId, agent });
  if (!isApprovedPartner(partner)) {
    throw new RequestError(409, "action_not_allowed", "Only an approved partner's bank account can be changed.");
  }
  await updatePartner(transaction, partner, { bankAccount });
  await addAuditEntry(transaction, { agentId: agent.id, action: "changed_bank_account", reason, partnerId });
  notifyUsers(transaction, [partner.userId], {
    role: partner.type,
    title: "Your bank account was changed",
    body: "Tell support at once if you didn't ask for this.",
  });
}
