import { sql } from "kysely";
import { RequestError } from "../../http/errors.js";

/** One bank transfer settles one payout, remittance or refund. */
export async function checkBankReferenceUnused({ database }, bankReference) {
  // No row lock covers two agents who record one reference for different partners or orders.
  await sql`select pg_advisory_xact_lock(hashtextextended(${bankReference}, 0))`.execute(database);
  const entry = await database
    .selectFrom("ledgerEntries")
    .select("kind")
    .where("account", "=", "bank")
    .where("bankReference", "=", bankReference)
    .executeTakeFirst();
  if (entry) {
    throw new RequestError(409, "bank_reference_used", `That bank reference is already recorded for a ${entry.kind}.`);
  }
}
