import { DAY_MS, DELETION_DEADLINE_DAYS, DELETION_WITHDRAWAL_DAYS } from "@kawo/domain";
import { addMilliseconds } from "date-fns/addMilliseconds";
import { RequestError } from "../../http/errors.js";
import { publishAccountChange } from "../accounts/publishAccountChange.js";
import { listVendorStaffIds, lockUser } from "../accounts/userQueries.js";
import { setRiderOffline } from "../dispatch/riderAvailability.js";
import { getUserPartners, updatePartner } from "../partners/partnerRows.js";
import { listDeletionBlockers } from "./deletionBlockers.js";

function calculateSchedule(requestedAt, now) {
  const dueAt = addMilliseconds(requestedAt, DELETION_WITHDRAWAL_DAYS * DAY_MS);
  const deadlineAt = addMilliseconds(requestedAt, DELETION_DEADLINE_DAYS * DAY_MS);
  return { dueAt, deadlineAt, canWithdraw: now < dueAt };
}

export async function getDeletionStatus(context, user) {
  return {
    request: user.deletionRequestedAt && calculateSchedule(user.deletionRequestedAt, context.clock.now()),
    blockers: await listDeletionBlockers(context, user.id),
  };
}

async function setDeletionRequestedAt(transaction, userId, deletionRequestedAt) {
  await transaction.database.updateTable("users").set({ deletionRequestedAt }).where("id", "=", userId).execute();
  publishAccountChange(transaction, [userId]);
}

/** Starts the withdrawal period and stops the user's new work. A repeated request keeps the first one's date. */
export async function requestDeletion(transaction, userId) {
  const user = await lockUser(transaction, userId);
  if (user.deletionRequestedAt) return;
  await setDeletionRequestedAt(transaction, userId, transaction.clock.now());

  const { vendor, rider } = await getUserPartners(transaction, userId);
  if (rider) await setRiderOffline(transaction, userId);
  const ownsApprovedVendor = vendor !== null && vendor.id === user.vendorId;
  if (ownsApprovedVendor) {
    await updatePartner(transaction, vendor, { isOpenOverride: false });
    publishAccountChange(transaction, await listVendorStaffIds(transaction, vendor.id));
  }
}

/** The user's shop stays closed, and a rider offline, until they switch back on. */
export async function withdrawDeletion(transaction, userId) {
  const { deletionRequestedAt } = await lockUser(transaction, userId);
  if (deletionRequestedAt && !calculateSchedule(deletionRequestedAt, transaction.clock.now()).canWithdraw) {
    const message = `A request can only be withdrawn in its first ${DELETION_WITHDRAWAL_DAYS} days.`;
    throw new RequestError(409, "withdrawal_period_over", message);
  }
  await setDeletionRequestedAt(transaction, userId, null);
}
