import { RequestError } from "../../http/errors.js";
import { publishAccountChange } from "../accounts/publishAccountChange.js";
import { checkNoDeletionRequest, listSupportAgentIds, lockUser } from "../accounts/userQueries.js";
import { findAreaName } from "../geocoding/findAreaName.js";
import { getUserPartners, updatePartner } from "./partnerRows.js";

function checkCanApply(user, type, previousApplication) {
  checkNoDeletionRequest(user);
  if (type === "vendor" && user.vendorId) {
    throw new RequestError(409, "already_in_shop", "You already belong to a shop, and an account can have only one.");
  }
  // A pending application cannot be edited, so an agent approves the details that they read.
  if (previousApplication?.status === "pending") {
    throw new RequestError(409, "already_applied", "We already have your application and are checking it.");
  }
  if (previousApplication && previousApplication.status !== "rejected") {
    throw new RequestError(409, "already_approved", "Your application has already been approved.");
  }
}

/** Inserts a pending partner into `table`, or replaces the user's rejected application. */
async function saveApplication(transaction, { userId, type, table, columns }) {
  const { database, clock } = transaction;
  const user = await lockUser(transaction, userId);
  const previousApplication = (await getUserPartners(transaction, userId))[type];
  checkCanApply(user, type, previousApplication);

  const values = { ...columns, status: "pending", statusReason: null, createdAt: clock.now() };
  if (previousApplication) await updatePartner(transaction, previousApplication, values);
  else await database.insertInto(table).values(values).execute();
  publishAccountChange(transaction, await listSupportAgentIds(transaction));
}

export async function submitVendorApplication(transaction, { userId, application }) {
  const columns = {
    ...application,
    ownerId: userId,
    area: await findAreaName(transaction, application),
    licenceNumber: application.category === "pharmacy" ? application.licenceNumber : null,
  };
  await saveApplication(transaction, { userId, type: "vendor", table: "vendors", columns });
}

export function submitRiderApplication(transaction, { userId, application }) {
  return saveApplication(transaction, { userId, type: "rider", table: "riders", columns: { ...application, userId } });
}
