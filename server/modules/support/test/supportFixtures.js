import { createSupportAgent } from "../../../test/accountFixtures.js";
import { createOrderFixture, listRows } from "../../../test/orderFixtures.js";
import { createGrantChanges } from "../../accounts/changeRoles.js";

/** Returns an order fixture with an `agent`. By default the order was paid online and is delivered. */
export async function createSupportFixture(server, options) {
  const fixture = await createOrderFixture(server, { stage: "delivered", paymentMethod: "online", ...options });
  return { ...fixture, agent: await createSupportAgent(server) };
}

/** Returns a cancelled order's fixture with the `refundId` to which Paystack gave `paystackStatus`. */
export async function createBlockedRefund(server, paystackStatus = "failed") {
  const fixture = await createSupportFixture(server, { stage: "placed" });
  await fixture.customer.post(`/orders/${fixture.order.id}/cancel`);
  await server.runQueuedJobs();
  const [refund] = await listRows(server, "refunds");
  await server.fakePaystack.settleRefund(refund.reference, paystackStatus);
  return { ...fixture, refundId: refund.id };
}

/** Sends the agent's action on the fixture's order, and returns the response even when it is a refusal. */
export function requestOrderAction({ agent, order }, path, body, headers) {
  return agent.request("POST", `/support/orders/${order.id}/${path}`, { reason: "Agreed by phone", ...body }, headers);
}

export function getSupportOrder({ agent, order }) {
  return agent.get(`/support/orders/${order.id}`);
}

/** Opens a ticket as `user` and returns its id. */
export async function createTicket(user, fields) {
  const { ticketId } = await user.post("/tickets", { role: "customer", body: "The rice was missing", ...fields });
  return ticketId;
}

export async function grantSupportRole({ database }, user) {
  await database.updateTable("users").set(createGrantChanges("support")).where("id", "=", user.id).execute();
}
