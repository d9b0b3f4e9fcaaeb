import { setTimeout as sleep } from "node:timers/promises";
import { sql } from "kysely";
import { runInTransaction } from "../../database/runInTransaction.js";

const RETRY_DELAY_MS = 100;

/** Calls `work(transaction)` as the catalogue's only writer, which keeps names unique and sort orders consistent. */
export async function changeCatalogue(context, vendorId, work) {
  const outcome = await runInTransaction(context, async (transaction) => {
    // A lock on the vendor's row would block its orders for the duration of an import.
    const lockName = `catalogue:${vendorId}`;
    const lockQuery = sql`select pg_try_advisory_xact_lock(hashtextextended(${lockName}, 0)) as is_acquired`;
    const [{ isAcquired }] = (await lockQuery.execute(transaction.database)).rows;
    return isAcquired ? { result: await work(transaction) } : null;
  });
  if (outcome) return outcome.result;

  // Waiting inside PostgreSQL would hold a connection that every other user needs.
  await sleep(RETRY_DELAY_MS);
  return changeCatalogue(context, vendorId, work);
}
