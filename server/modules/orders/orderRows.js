import { createNotFoundError } from "../../http/errors.js";
import { restrictToActor } from "./actors.js";

/** Locks an order that `actor` may see. Every change to an order starts here, before any other row is locked. */
export function lockOrder({ database }, orderId, actor) {
  return restrictToActor(database.selectFrom("orders"), actor)
    .selectAll()
    .where("id", "=", orderId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError("order"));
}

/** Changes a locked order and returns the new row. Only `transitionOrder` passes a `status`. */
export function updateOrder({ database }, orderId, changes) {
  return database.updateTable("orders").set(changes).where("id", "=", orderId).returningAll().executeTakeFirstOrThrow();
}

export async function addOrderEvent({ database, clock }, { orderId, type, actor, note }) {
  await database
    .insertInto("orderEvents")
    .values({ orderId, type, actorRole: actor.role, actorId: actor.userId, note, createdAt: clock.now() })
    .execute();
}
