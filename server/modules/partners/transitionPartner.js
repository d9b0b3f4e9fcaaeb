import { RequestError } from "../../http/errors.js";
import { addAuditEntry } from "../audit/auditEntries.js";
import { lockPartner, updatePartner } from "./partnerRows.js";

const TRANSITIONS = {
  approve: { from: "pending", to: "active", auditAction: "approved_application" },
  reject: { from: "pending", to: "rejected", auditAction: "rejected_application" },
  suspend: { from: "active", to: "suspended", auditAction: "suspended_partner" },
  reinstate: { from: "suspended", to: "active", auditAction: "reinstated_partner" },
};

const STATUS_MESSAGES = {
  pending: "This application is still waiting for a decision.",
  active: "This partner is already approved and active.",
  rejected: "This application has already been rejected.",
  suspended: "This partner is suspended.",
  closed: "This partner's account has been deleted.",
};

export function listPartnerTransitions(status) {
  return Object.keys(TRANSITIONS).filter((action) => TRANSITIONS[action].from === status);
}

/** Locks a partner, applies an agent's `action` to its status, and audits it. Returns the partner with its `user`. */
export async function transitionPartner(transaction, { partnerId, agent, action, reason }) {
  const { from, to, auditAction } = TRANSITIONS[action];
  const partner = await lockPartner(transaction, { partnerId, agent });
  if (partner.status !== from) throw new RequestError(409, "action_not_allowed", STATUS_MESSAGES[partner.status]);

  await updatePartner(transaction, partner, { status: to, statusReason: to === "active" ? null : reason });
  await addAuditEntry(transaction, { agentId: agent.id, action: auditAction, reason, partnerId });
  return partner;
}
