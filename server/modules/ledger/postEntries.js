import { randomUUID } from "node:crypto";

/**
 * Appends one posting. `entries` are `{ account, amountKobo, partnerId?, kind? }`, with debits positive and credits
 * negative. The database refuses entries that do not sum to zero.
 */
export async function postEntries({ database, clock }, { entries, ...sharedColumns }) {
  const posting = { ...sharedColumns, postingId: randomUUID(), createdAt: clock.now() };
  const rows = entries.filter((entry) => entry.amountKobo !== 0).map((entry) => ({ ...posting, ...entry }));
  if (rows.length > 0) await database.insertInto("ledgerEntries").values(rows).execute();
}
