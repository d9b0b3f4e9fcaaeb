import { hash } from "node:crypto";
import { DAY_MS } from "@kawo/domain";
import { runInTransaction } from "../database/runInTransaction.js";
import { RequestError } from "./errors.js";

const KEY_LIFETIME_MS = 7 * DAY_MS;

/**
 * Runs `work(transaction)` once per user and Idempotency-Key. `work` may return the uuid of what it created,
 * and a repeated request gets the same uuid. A refused request stores nothing.
 * Without a key it is an ordinary transaction. A route requires one in its `headers` schema when a repeat would move
 * money twice. It is optional for a customer's, vendor's or rider's order action: the order's state refuses a repeat
 * of those that move money.
 */
export function runIdempotently(context, request, work) {
  const key = request.headers["idempotency-key"];
  if (!key) return runInTransaction(context, work);
  const identity = { userId: request.user.id, key: hash("sha256", key) };
  const requestHash = hash("sha256", JSON.stringify([request.url, request.body]));

  return runInTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    // A concurrent request with the same key waits here until the first one commits or rolls back.
    const { numInsertedOrUpdatedRows } = await database
      .insertInto("idempotencyKeys")
      .values({ ...identity, requestHash, createdAt: clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirst();

    if (numInsertedOrUpdatedRows === 0n) {
      const firstRequest = await database
        .selectFrom("idempotencyKeys")
        .selectAll()
        .where((eb) => eb.and(identity))
        .executeTakeFirstOrThrow();
      if (firstRequest.requestHash === requestHash) return firstRequest.resourceId;
      throw new RequestError(409, "idempotency_key_reused", "Your earlier attempt already went through.", {
        resourceId: firstRequest.resourceId,
      });
    }

    const resourceId = (await work(transaction)) ?? null;
    await database
      .updateTable("idempotencyKeys")
      .set({ resourceId })
      .where((eb) => eb.and(identity))
      .execute();
    return resourceId;
  });
}

export async function deleteOldIdempotencyKeys({ database, clock }) {
  await database
    .deleteFrom("idempotencyKeys")
    .where("createdAt", "<", new Date(clock.now() - KEY_LIFETIME_MS))
    .execute();
}
