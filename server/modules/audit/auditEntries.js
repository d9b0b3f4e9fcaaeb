import { fetchPage } from "../../database/fetchPage.js";

/**
 * Records a support action in the transaction that performs it. `entry` is
 * `{ agentId, action, reason, amountKobo?, orderId?, ticketId?, partnerId? }`.
 */
export async function addAuditEntry({ database, clock }, entry) {
  await database
    .insertInto("auditEntries")
    .values({ ...entry, createdAt: clock.now() })
    .execute();
}

/** Lists a page of the entries about `subject`, which is `{ orderId }`, `{ partnerId }` or `{ ticketId }`, newest first. */
export function listAuditEntries({ database }, { subject, cursor }) {
  const entries = database
    .selectFrom("auditEntries")
    .innerJoin("users", "users.id", "auditEntries.agentId")
    .selectAll("auditEntries")
    .select("users.name as agentName")
    .where((eb) => eb.and(subject));
  return fetchPage(database, entries, { sortKeys: ["id"], cursor });
}
