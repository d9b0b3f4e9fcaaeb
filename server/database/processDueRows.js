import { runInTransaction } from "./runInTransaction.js";

const BATCH_SIZE = 200;

/**
 * Calls `processRow(transaction, row)` for each row of `selectDueRows(database)`, one transaction per row.
 * A row is locked and selected again first, so one that another process holds or has handled is skipped.
 */
export async function processDueRows(context, selectDueRows, processRow) {
  const dueRows = await selectDueRows(context.database).select("id").limit(BATCH_SIZE).execute();
  const errors = [];
  for (const { id } of dueRows) {
    await runInTransaction(context, async (transaction) => {
      const row = await selectDueRows(transaction.database)
        .selectAll()
        .where("id", "=", id)
        .forNoKeyUpdate()
        .skipLocked()
        .executeTakeFirst();
      if (row) await processRow(transaction, row);
    }).catch((error) => errors.push(error));
  }
  // Thrown last, so that one failing row does not block the others.
  if (errors.length > 0) throw errors[0];
}
