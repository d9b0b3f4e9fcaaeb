import { DAY_MS, DELETION_DEADLINE_DAYS, DELETION_WITHDRAWAL_DAYS } from "@kawo/domain";
import { processDueRows } from "../../database/processDueRows.js";
import { runInTransaction } from "../../database/runInTransaction.js";
import { deleteAccount } from "./deleteAccount.js";
import { HAS_BLOCKER } from "./deletionBlockers.js";
import { reportDeletionDelay } from "./deletionTickets.js";

const BATCH_SIZE = 50;

const getCutoffTime = (now, dayCount) => new Date(now - dayCount * DAY_MS);

function selectDueUsers(database, now) {
  return database
    .selectFrom("users")
    .where("deletedAt", "is", null)
    .where("deletionRequestedAt", "<=", getCutoffTime(now, DELETION_WITHDRAWAL_DAYS));
}

function listDeletableUsers(database, now) {
  const deadlineCutoffTime = getCutoffTime(now, DELETION_DEADLINE_DAYS);
  return selectDueUsers(database, now)
    .select("id")
    .where((eb) => eb.or([eb("deletionRequestedAt", "<=", deadlineCutoffTime), eb.not(HAS_BLOCKER)]))
    .orderBy("deletionRequestedAt")
    .limit(BATCH_SIZE)
    .execute();
}

/** Deletes each account whose withdrawal period is over. One with a blocker gets a ticket and waits for the deadline. */
export async function completeDeletionRequests(context) {
  const now = context.clock.now();
  await processDueRows(
    context,
    (database) => selectDueUsers(database, now).where("deletionDelayedAt", "is", null).where(HAS_BLOCKER),
    reportDeletionDelay,
  );

  // processDueRows would lock the user before their orders.
  const errors = [];
  for (const { id } of await listDeletableUsers(context.database, now)) {
    await runInTransaction(context, (transaction) => deleteAccount(transaction, id)).catch((error) =>
      errors.push(error),
    );
  }
  if (errors.length > 0) throw errors[0];
}
