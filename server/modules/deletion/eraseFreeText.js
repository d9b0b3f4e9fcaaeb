import { sql } from "kysely";

const ERASED_TEXT = "[erased]";

const redactText = (text, pattern) => sql`regexp_replace(${text}, ${pattern}, ${ERASED_TEXT}, 'gi')`;

/**
 * Lists the columns that people type into. `isOwn` selects the rows that are the user's own words or conversation,
 * and `isRelated` those in which other people may have written about the user.
 */
function listTextColumns({ userId, orderIds, partnerIds }) {
  const isOnOrder = sql`order_id = any(${orderIds})`;
  const isOnPartner = sql`vendor_id = any(${partnerIds})`;
  const isRelatedTicket = sql`(
    user_id = ${userId} or ${isOnOrder} or user_id in (select id from users where ${isOnPartner})
  )`;
  const isOnTicket = sql`ticket_id in (select id from tickets where ${isRelatedTicket})`;
  const isOnOwnTicket = sql`ticket_id in (select id from tickets where user_id = ${userId})`;
  const isOwnStatusReason = sql`exists (
    select from order_events where order_id = orders.id and type = orders.status and actor_id = ${userId}
  )`;
  const orders = { table: "orders", isRelated: sql`id = any(${orderIds})` };

  return [
    { ...orders, column: "deliveryNote", isOwn: sql`customer_id = ${userId}`, erasedValue: "" },
    { ...orders, column: "statusReason", isOwn: isOwnStatusReason },
    { table: "orderEvents", column: "note", isRelated: isOnOrder, isOwn: sql`actor_id = ${userId}` },
    {
      table: "orderLines",
      column: "nameSnapshot",
      isRelated: sql`order_id in (select id from orders where ${isOnPartner})`,
    },
    { table: "reviews", column: "comment", isRelated: isOnOrder, isOwn: sql`customer_id = ${userId}`, erasedValue: "" },
    {
      table: "messages",
      column: "body",
      isRelated: sql`(${isOnTicket} or sender_id = ${userId})`,
      isOwn: sql`sender_id = ${userId} or (${isOnOwnTicket} and sender_type = 'agent')`,
    },
    {
      table: "auditEntries",
      column: "reason",
      isRelated: sql`(${isOnOrder} or ${isOnTicket} or partner_id = any(${partnerIds}) or agent_id = ${userId})`,
    },
  ];
}

/** A vendor's orders hold JSON copies of its promo codes and option names, which its owner may have named. */
async function eraseCatalogueSnapshots(database, { partnerIds }, detailPattern) {
  const isOnPartner = sql`vendor_id = any(${partnerIds})`;
  await database
    .updateTable("orders")
    .set({ discount: sql`discount || '{"label": "Promo code"}'` })
    .where(isOnPartner)
    .where(sql`discount ->> 'source'`, "=", "code")
    .execute();

  const redactedName = redactText(sql`choice ->> 'name'`, detailPattern);
  const options = sql`(
    select jsonb_agg(choice || jsonb_build_object('name', ${redactedName})) from jsonb_array_elements(options) as choice
  )`;
  await database
    .updateTable("orderLines")
    .set({ options })
    .where("orderId", "in", database.selectFrom("orders").select("id").where(isOnPartner))
    .where(sql`options::text`, "~*", detailPattern)
    .execute();
}

/**
 * Erases what a user wrote, and their details in what others wrote about them. `subject` is
 * `{ userId, orderIds, partnerIds }`. Unrelated text changes only if it quotes the user's email or phone number,
 * so that text about a namesake stays intact.
 */
export async function eraseFreeText({ database }, subject, { contactPattern, detailPattern }) {
  for (const { table, column, isRelated, isOwn = sql`false`, erasedValue = ERASED_TEXT } of listTextColumns(subject)) {
    const redactedText = redactText(sql.ref(column), detailPattern);
    const newText = sql`case when ${isOwn} then ${erasedValue} else ${redactedText} end`;
    await database
      .updateTable(table)
      .set(column, newText)
      .where((eb) => eb.or([isRelated, eb(column, "~*", contactPattern)]))
      .where(column, "<>", newText)
      .execute();
  }
  await eraseCatalogueSnapshots(database, subject, detailPattern);
}
