import { sql } from "kysely";
import { runInTransaction } from "../../database/runInTransaction.js";

/** Calls `work(transaction)` as the catalogue's only writer, which keeps names unique and sort orders consistent. */
export function changeCatalogue(context, vendorId, work) {
  return runInTransaction(context, async (transaction) => {
    // A lock on the vendor's row would block its orders for the duration of an import.
    const lockName = `catalogue:${vendorId}`;
    await sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(transaction.database);
    return work(transaction);
  });
}
