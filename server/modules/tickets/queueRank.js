const ACTIVE_ORDER_RANK = 0;
const DEFAULT_RANK = 1;

/** Tickets on active orders sort first. The rank is stored, so that the queue is read in index order. */
export function getQueueRank(order) {
  return order && !order.endedAt ? ACTIVE_ORDER_RANK : DEFAULT_RANK;
}

export async function updateQueueRanks({ database }, order) {
  await database
    .updateTable("tickets")
    .set({ queueRank: getQueueRank(order) })
    .where("orderId", "=", order.id)
    .execute();
}
