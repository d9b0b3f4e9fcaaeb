import { createSupportAgent } from "../../../test/accountFixtures.js";
import { advanceOrder, createOrderFixture } from "../../../test/orderFixtures.js";

/**
 * Gives `parties`, which is `{ customer, vendor, rider }`, a delivered, a failed and a rejected order, with tickets.
 * Everybody types `text` into every free-text field, and the rider reports a position at `point`.
 */
export async function createUserHistory(server, parties, { text, point }) {
  const { customer, vendor, rider } = parties;
  const agent = await createSupportAgent(server);

  const rejected = await createOrderFixture(server, parties);
  await vendor.owner.post(`/vendor/orders/${rejected.order.id}/reject`, { reason: text });
  const failed = await createOrderFixture(server, { ...parties, stage: "picked_up" });
  await rider.post(`/rider/jobs/${failed.order.id}/fail`, { reason: text });

  const delivered = await createOrderFixture(server, {
    ...parties,
    stage: "picked_up",
    paymentMethod: "online",
    deliveryNote: text,
  });
  await rider.post("/rider/location", { ...point, recordedAt: server.clock.now() });
  await advanceOrder(server, delivered, "delivered");
  await customer.post(`/orders/${delivered.order.id}/review`, { rating: 4, comment: text });

  for (const [role, user] of Object.entries({ customer, rider, vendor: vendor.owner })) {
    await user.post("/tickets", { role, orderId: delivered.order.id, body: text });
    const { ticketId } = await user.get("/tickets/unresolved", { orderId: delivered.order.id });
    await agent.post(`/support/tickets/${ticketId}/messages`, { body: text });
  }
  const refund = { amountKobo: 100_00, bearer: "platform", reason: text };
  await agent.post(`/support/orders/${delivered.order.id}/refund`, refund);
  return { agent, order: delivered.order };
}
