import { sql } from "kysely";

/** Excludes other writers of places until `transaction` ends. Readers continue to see the committed rows. */
export async function lockPlaces(transaction) {
  await sql`LOCK TABLE places IN SHARE ROW EXCLUSIVE MODE`.execute(transaction);
}
