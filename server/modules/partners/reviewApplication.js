import { RequestError } from "../../http/errors.js";
import { notifyUsers } from "../../realtime/notifyUsers.js";
import { grantRole } from "../accounts/changeRoles.js";
import { publishAccountChange } from "../accounts/publishAccountChange.js";
import { transitionPartner } from "./transitionPartner.js";

const APPROVAL_NOTIFICATIONS = {
  vendor: { title: "Your shop is approved", body: "Switch to Vendor in Account to set it up." },
  rider: { title: "You can now ride with Kawo", body: "Switch to Rider in Account to go online." },
};

export async function approveApplication(transaction, { partnerId, agent }) {
  const reason = "The details were checked.";
  const { type, user } = await transitionPartner(transaction, { partnerId, agent, action: "approve", reason });
  if (user.deletionRequestedAt) {
    throw new RequestError(409, "deletion_requested", "The applicant has asked us to delete their data.");
  }
  if (type === "vendor" && user.vendorId) {
    throw new RequestError(409, "already_in_shop", "The applicant now works for another shop and must leave it first.");
  }

  await grantRole(transaction, { userId: user.id, role: type, vendorId: type === "vendor" ? partnerId : undefined });
  notifyUsers(transaction, [user.id], { ...APPROVAL_NOTIFICATIONS[type], role: type });
}

export async function rejectApplication(transaction, { partnerId, agent, reason }) {
  const { userId } = await transitionPartner(transaction, { partnerId, agent, action: "reject", reason });
  publishAccountChange(transaction, [userId]);
  notifyUsers(transaction, [userId], { role: "customer", title: "Your application was not approved", body: reason });
}
