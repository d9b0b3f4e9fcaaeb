import { DELETION_DEADLINE_DAYS } from "@kawo/domain";
import { addMessage } from "../tickets/addMessage.js";
import { publishTicketChange } from "../tickets/publishTicketChange.js";
import { createTicketColumns } from "../tickets/ticketRows.js";
import { listDeletionBlockers } from "./deletionBlockers.js";

const DELAY_TICKET = { role: "customer", subject: "Data deletion is delayed", isSystemAlert: true };

const BLOCKER_DESCRIPTIONS = {
  order: "an order that isn't finished",
  refund: "a refund that hasn't reached you",
  balance: "a balance that isn't settled",
};

function describeDelay(blockers) {
  const causes = new Intl.ListFormat("en-GB").format(blockers.map((blocker) => BLOCKER_DESCRIPTIONS[blocker]));
  return (
    `Your deletion is waiting for ${causes}. ` +
    `An agent will help, and your data will be deleted within ${DELETION_DEADLINE_DAYS} days of your request.`
  );
}

/** Tells a locked user and support what delays the deletion. */
export async function reportDeletionDelay(transaction, { id: userId }) {
  const { database, clock } = transaction;
  const now = clock.now();
  await database.updateTable("users").set({ deletionDelayedAt: now }).where("id", "=", userId).execute();

  const ticket = await database
    .insertInto("tickets")
    .values({ ...createTicketColumns(null, now), ...DELAY_TICKET, userId })
    .returningAll()
    .executeTakeFirstOrThrow();
  const body = describeDelay(await listDeletionBlockers(transaction, userId));
  await addMessage(transaction, ticket, { senderType: "system", body });
}

/** Resolves a deleted user's tickets, unless support still has money to settle for them. */
export async function resolveUserTickets(transaction, userId) {
  const blockers = await listDeletionBlockers(transaction, userId);
  if (blockers.length > 0) return;
  const tickets = await transaction.database
    .updateTable("tickets")
    .set({ status: "resolved", statusChangedAt: transaction.clock.now() })
    .where("userId", "=", userId)
    .where("status", "<>", "resolved")
    .returningAll()
    .execute();
  for (const ticket of tickets) await publishTicketChange(transaction, ticket);
}
