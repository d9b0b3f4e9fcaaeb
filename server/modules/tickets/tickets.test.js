import { expect } from "vitest";
import { createCustomer, createSupportAgent } from "../../test/accountFixtures.js";
import { createOrderFixture, listRows } from "../../test/orderFixtures.js";
import { test } from "../../test/serverTest.js";
import { createSupportFixture, createTicket } from "../support/test/supportFixtures.js";

async function createQuestion(server) {
  const customer = await createCustomer(server);
  return { customer, agent: await createSupportAgent(server), ticketId: await createTicket(customer) };
}

function sendReply({ agent, ticketId }, body = "We are checking") {
  return agent.post(`/support/tickets/${ticketId}/messages`, { body });
}

test.for(["customer", "vendor", "rider"])("a %s opens a ticket on their order", async (role, { server }) => {
  const { order, customer, vendor, rider } = await createOrderFixture(server, { stage: "assigned" });
  const user = { customer, vendor: vendor.owner, rider }[role];
  await createTicket(user, { role, orderId: order.id });
  expect(await user.get("/tickets")).toMatchObject({
    rows: [{ role, status: "open", orderNumber: order.number, preview: "The rice was missing" }],
  });
});

test("returns 404 for a ticket on another customer's order", async ({ server }) => {
  const { order } = await createOrderFixture(server);
  await expect(createTicket(await createCustomer(server), { orderId: order.id })).rejects.toThrow("returned 404");
});

test("returns 403 for a role that the user does not hold", async ({ server }) => {
  await expect(createTicket(await createCustomer(server), { role: "rider" })).rejects.toThrow("returned 403");
});

test.for([
  ["blank", "  "],
  ["2,001-character", "a".repeat(2001)],
])("returns 400 for a %s message", async ([, body], { server }) => {
  await expect(createTicket(await createCustomer(server), { body })).rejects.toThrow("returned 400");
});

test("two concurrent first messages on one order share a ticket", async ({ server }) => {
  const { customer, order } = await createOrderFixture(server);
  await Promise.all([1, 2].map(() => createTicket(customer, { orderId: order.id })));
  expect(await listRows(server, "tickets")).toHaveLength(1);
});

test("finds the unresolved ticket of an order", async ({ server }) => {
  const { customer, order } = await createOrderFixture(server);
  const ticketId = await createTicket(customer, { orderId: order.id });
  expect(await customer.get("/tickets/unresolved", { orderId: order.id })).toEqual({ ticketId });
});

test("refuses a fourth unanswered general question", async ({ server }) => {
  const customer = await createCustomer(server);
  await Promise.allSettled([1, 2, 3, 4].map(() => createTicket(customer)));
  expect(await listRows(server, "tickets")).toHaveLength(3);
});

test("stores a message once when its request is repeated", async ({ server }) => {
  const { customer, ticketId } = await createQuestion(server);
  const headers = { "idempotency-key": "repeated-key" };
  await Promise.all(
    [1, 2].map(() => customer.request("POST", `/tickets/${ticketId}/messages`, { body: "Hello" }, headers)),
  );
  expect(await customer.get(`/tickets/${ticketId}/messages`)).toMatchObject({
    rows: [{ body: "Hello", clientId: "repeated-key" }, { body: "The rice was missing" }],
  });
});

test.for([
  ["GET", ""],
  ["GET", "/messages"],
  ["POST", "/messages", { body: "Hello" }],
  ["POST", "/read"],
])("returns 404 for %s /tickets/:id%s from another user", async ([method, path, body], { server }) => {
  const { ticketId } = await createQuestion(server);
  const otherCustomer = await createCustomer(server);
  expect(await otherCustomer.request(method, `/tickets/${ticketId}${path}`, body)).toMatchObject({ statusCode: 404 });
});

test("an agent's reply sets the ticket to waiting", async ({ server }) => {
  const fixture = await createQuestion(server);
  await sendReply(fixture);
  expect(await fixture.customer.get(`/tickets/${fixture.ticketId}`)).toMatchObject({ status: "waiting" });
});

test("an agent's reply notifies the user", async ({ server }) => {
  const fixture = await createQuestion(server);
  const socket = await fixture.customer.connectSocket();
  await sendReply(fixture);
  await expect
    .poll(() => socket.listPayloads("notification"))
    .toEqual([{ role: "customer", ticketId: fixture.ticketId, title: "Kawo support", body: "We are checking" }]);
});

test("counts the replies since the ticket was last read", async ({ server }) => {
  const fixture = await createQuestion(server);
  await sendReply(fixture);
  await fixture.customer.post(`/tickets/${fixture.ticketId}/read`);
  await sendReply(fixture);
  await sendReply(fixture);
  expect(await fixture.customer.get("/tickets/unread-count")).toEqual({ unreadCount: 2 });
});

test("a user's message reopens a resolved ticket", async ({ server }) => {
  const { customer, agent, ticketId } = await createQuestion(server);
  await agent.post(`/support/tickets/${ticketId}/resolve`, { reason: "Answered" });
  await customer.post(`/tickets/${ticketId}/messages`, { body: "One more thing" });
  expect(await customer.get(`/tickets/${ticketId}`)).toMatchObject({ status: "open" });
});

test("a message to a resolved ticket goes to the order's newer ticket", async ({ server }) => {
  const { customer, agent, order } = await createSupportFixture(server, { stage: "placed" });
  const resolvedId = await createTicket(customer, { orderId: order.id });
  await agent.post(`/support/tickets/${resolvedId}/resolve`, { reason: "Answered" });
  const newerId = await createTicket(customer, { orderId: order.id });
  expect(await customer.post(`/tickets/${resolvedId}/messages`, { body: "Hello" })).toEqual({ ticketId: newerId });
});

test("the first message is on the second page after 30 replies", async ({ server }) => {
  const fixture = await createQuestion(server);
  for (let index = 0; index < 30; index += 1) await sendReply(fixture);
  const path = `/tickets/${fixture.ticketId}/messages`;
  const { nextCursor } = await fixture.customer.get(path);
  expect(await fixture.customer.get(path, { cursor: nextCursor })).toMatchObject({
    rows: [{ body: "The rice was missing" }],
  });
});
