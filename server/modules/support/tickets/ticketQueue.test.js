import { expect } from "vitest";
import { createCustomer, createSupportAgent, createVendor } from "../../../test/accountFixtures.js";
import { listRows } from "../../../test/orderFixtures.js";
import { test } from "../../../test/serverTest.js";
import { createSupportFixture, createTicket, grantSupportRole, requestOrderAction } from "../test/supportFixtures.js";

const VOUCHER = { amountKobo: 3_000_00, reason: "Late delivery" };

/** Opens two general questions, then `ticketId` on an active order. */
async function createQueue(server) {
  const customer = await createCustomer(server, { phone: "+2348012345678" });
  const fixture = await createSupportFixture(server, { stage: "placed", customer });
  await createTicket(await createCustomer(server), { body: "Older" });
  await createTicket(await createCustomer(server), { body: "Newer" });
  return { ...fixture, ticketId: await createTicket(customer, { orderId: fixture.order.id, body: "On the order" }) };
}

async function listPreviews(agent, path, query) {
  const { rows } = await agent.get(path, query);
  return rows.map((ticket) => ticket.preview);
}

test("lists tickets on active orders first, then the longest wait", async ({ server }) => {
  const { agent } = await createQueue(server);
  expect(await listPreviews(agent, "/support/tickets")).toEqual(["On the order", "Older", "Newer"]);
});

test("a ticket sorts by its wait once its order has ended", async ({ server }) => {
  const { agent, customer, order } = await createQueue(server);
  await customer.post(`/orders/${order.id}/cancel`);
  expect(await listPreviews(agent, "/support/tickets")).toEqual(["Older", "Newer", "On the order"]);
});

test("counts open and waiting tickets", async ({ server }) => {
  const { agent, ticketId } = await createQueue(server);
  await agent.post(`/support/tickets/${ticketId}/messages`, { body: "Checking" });
  expect(await agent.get("/support/tickets")).toMatchObject({ counts: { open: 2, waiting: 1 } });
});

test("filters by status", async ({ server }) => {
  const { agent, ticketId } = await createQueue(server);
  await agent.post(`/support/tickets/${ticketId}/resolve`, { reason: "Answered" });
  expect(await listPreviews(agent, "/support/tickets", { status: "resolved" })).toEqual(["On the order"]);
});

test("finds tickets by phone number", async ({ server }) => {
  const { agent } = await createQueue(server);
  expect(await listPreviews(agent, "/support/tickets/search", { query: "0801 234 5678" })).toEqual(["On the order"]);
});

test("finds tickets by order number", async ({ server }) => {
  const { agent, order } = await createQueue(server);
  expect(await listPreviews(agent, "/support/tickets/search", { query: order.number })).toEqual(["On the order"]);
});

test.for([
  ["messages", { body: "Hello Amaka" }, { action: "replied_to_ticket", reason: "Help with an order" }],
  ["resolve", { reason: "Answered" }, { action: "resolved_ticket", reason: "Answered" }],
  ["issue-voucher", VOUCHER, { action: "issued_voucher", reason: "Late delivery", amountKobo: 3_000_00 }],
])("audits POST %s", async ([path, body, expectedEntry], { server }) => {
  const { agent, ticketId } = await createQueue(server);
  await agent.post(`/support/tickets/${ticketId}/${path}`, body);
  expect(await listRows(server, "auditEntries")).toMatchObject([{ ...expectedEntry, agentId: agent.id, ticketId }]);
});

test("a voucher from a ticket goes to its customer", async ({ server }) => {
  const { agent, customer, ticketId } = await createQueue(server);
  await agent.post(`/support/tickets/${ticketId}/issue-voucher`, VOUCHER);
  expect(await listRows(server, "vouchers")).toMatchObject([{ userId: customer.id, type: "fixed", value: 3_000_00 }]);
});

test("concurrent vouchers from an order and its ticket stay within ₦5,000", async ({ server }) => {
  const fixture = await createQueue(server);
  await Promise.all([
    fixture.agent.request("POST", `/support/tickets/${fixture.ticketId}/issue-voucher`, VOUCHER),
    requestOrderAction(fixture, "issue-voucher", VOUCHER),
  ]);
  expect(await listRows(server, "vouchers")).toHaveLength(1);
});

test("a vendor's ticket allows no voucher", async ({ server }) => {
  const { owner } = await createVendor(server);
  const ticketId = await createTicket(owner, { role: "vendor" });
  const agent = await createSupportAgent(server);
  expect(await agent.get(`/support/tickets/${ticketId}`)).toMatchObject({ allowedActions: ["reply", "resolve"] });
});

test.for(["messages", "resolve", "issue-voucher"])(
  "refuses POST %s on the agent's own ticket",
  async (path, { server }) => {
    const agent = await createSupportAgent(server);
    const ticketId = await createTicket(agent);
    const response = await agent.request("POST", `/support/tickets/${ticketId}/${path}`, { ...VOUCHER, body: "Hello" });
    expect(response).toMatchObject({ statusCode: 403, body: { code: "conflict_of_interest" } });
  },
);

test("an agent has no actions on a complaint about their vendor's order", async ({ server }) => {
  const { vendor, ticketId } = await createQueue(server);
  await grantSupportRole(server, vendor.owner);
  expect(await vendor.owner.get(`/support/tickets/${ticketId}`)).toMatchObject({ allowedActions: [] });
});

test("an agent has no actions on a ticket from the vendor that they work for", async ({ server }) => {
  const vendor = await createVendor(server);
  const agent = await createSupportAgent(server, { vendorId: vendor.id, roles: ["customer", "vendor", "support"] });
  const ticketId = await createTicket(vendor.owner, { role: "vendor" });
  expect(await agent.get(`/support/tickets/${ticketId}`)).toMatchObject({ allowedActions: [] });
});

test("returns 403 to a user without the support role", async ({ server }) => {
  const customer = await createCustomer(server);
  expect(await customer.request("GET", "/support/tickets")).toMatchObject({ statusCode: 403 });
});
