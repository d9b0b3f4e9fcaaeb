import { sql } from "kysely";
import { fetchPage } from "../../../database/fetchPage.js";
import { createNotFoundError } from "../../../http/errors.js";
import { selectTickets } from "../../tickets/ticketQueries.js";
import { isTicketParty } from "../conflictOfInterest.js";
import { getVoucherLimitKobo } from "../goodwillVouchers.js";
import { parseSearchQuery } from "../parseSearchQuery.js";

const UNRESOLVED_SORT = { sortKeys: ["queueRank", "statusChangedAt", "id"], direction: "asc" };
const RESOLVED_SORT = { sortKeys: ["statusChangedAt", "id"], direction: "desc" };

/** Selects tickets with their user and, for a vendor's ticket, that user's vendor. */
export function selectSupportTickets(database) {
  return selectTickets(database)
    .innerJoin("users", "users.id", "tickets.userId")
    .leftJoin("vendors", (join) => join.onRef("vendors.id", "=", "users.vendorId").on("tickets.role", "=", "vendor"))
    .select(["users.name as userName", "users.phone as userPhone", "users.deletedAt as userDeletedAt"])
    .select(["vendors.id as userVendorId", "vendors.name as userVendorName"]);
}

function countUnresolvedTickets(database) {
  return database
    .selectFrom("tickets")
    .select(sql`count(*) filter (where status = 'open')`.as("open"))
    .select(sql`count(*) filter (where status = 'waiting')`.as("waiting"))
    .where("status", "<>", "resolved")
    .executeTakeFirstOrThrow();
}

/** Lists a page of one status: tickets on active orders first, then the longest wait. Resolved ones are newest first. */
export async function listQueuedTickets({ database }, { status, cursor }) {
  const tickets = selectSupportTickets(database).where("tickets.status", "=", status);
  const sort = status === "resolved" ? RESOLVED_SORT : UNRESOLVED_SORT;
  const page = await fetchPage(database, tickets, { ...sort, cursor });
  return { ...page, counts: await countUnresolvedTickets(database) };
}

export function searchTickets({ database }, { query, cursor }) {
  const { phone, orderNumber } = parseSearchQuery(query);
  const tickets = selectSupportTickets(database).where((eb) =>
    phone ? eb("users.phone", "=", phone) : eb("orders.number", "=", orderNumber),
  );
  return fetchPage(database, tickets, { sortKeys: ["lastMessageAt", "id"], cursor });
}

function listTicketActions(ticket) {
  if (ticket.hasConflictOfInterest) return [];
  const conditions = {
    reply: !ticket.userDeletedAt,
    resolve: ticket.status !== "resolved",
    issueVoucher: ticket.role === "customer" && !ticket.userDeletedAt && ticket.voucherLimitKobo > 0,
  };
  return Object.keys(conditions).filter((action) => conditions[action]);
}

export async function getSupportTicket(context, { ticketId, actor }) {
  const row = await selectSupportTickets(context.database)
    .select(["orders.customerId", "orders.riderId", "orders.vendorId"])
    .where("tickets.id", "=", ticketId)
    .executeTakeFirstOrThrow(() => createNotFoundError("ticket"));
  const ticket = {
    ...row,
    partnerId: row.role === "rider" ? row.userId : row.userVendorId,
    hasConflictOfInterest: isTicketParty(actor, row),
    voucherLimitKobo: await getVoucherLimitKobo(context, { orderId: row.orderId, ticketId }),
  };
  return { ...ticket, allowedActions: listTicketActions(ticket) };
}
