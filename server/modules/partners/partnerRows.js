import { createNotFoundError } from "../../http/errors.js";
import { lockUser } from "../accounts/userQueries.js";
import { checkNoConflictOfInterest } from "../support/conflictOfInterest.js";

const TABLES_BY_TYPE = { vendor: { table: "vendors", idColumn: "id" }, rider: { table: "riders", idColumn: "userId" } };

export function getPartner({ database }, partnerId) {
  return database
    .selectFrom("partners")
    .selectAll()
    .where("id", "=", partnerId)
    .executeTakeFirstOrThrow(() => createNotFoundError("vendor or rider"));
}

/** Returns the `{ vendor, rider }` that the user has applied as, in any status. Either may be null. */
export async function getUserPartners({ database }, userId) {
  const partners = await database.selectFrom("partners").selectAll().where("userId", "=", userId).execute();
  const findPartner = (type) => partners.find((partner) => partner.type === type) ?? null;
  return { vendor: findPartner("vendor"), rider: findPartner("rider") };
}

export function isApprovedPartner({ status }) {
  return status === "active" || status === "suspended";
}

export function isOwnPartner(agent, partner) {
  return partner.userId === agent.id || partner.id === agent.vendorId;
}

/** Locks a partner's user and then the partner, unless it is `agent` or the shop that they own or work for. */
export async function lockPartner(transaction, { partnerId, agent }) {
  const partner = await getPartner(transaction, partnerId);
  checkNoConflictOfInterest({ hasConflictOfInterest: isOwnPartner(agent, partner) });
  const { table, idColumn } = TABLES_BY_TYPE[partner.type];
  const user = await lockUser(transaction, partner.userId);
  await transaction.database
    .selectFrom(table)
    .select(idColumn)
    .where(idColumn, "=", partnerId)
    .forNoKeyUpdate()
    .execute();
  // Read again, because the row may have changed while this waited for the locks.
  return { ...(await getPartner(transaction, partnerId)), user };
}

export async function updatePartner({ database }, partner, changes) {
  const { table, idColumn } = TABLES_BY_TYPE[partner.type];
  await database.updateTable(table).set(changes).where(idColumn, "=", partner.id).execute();
}
