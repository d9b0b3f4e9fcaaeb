import { expect } from "vitest";
import { createCustomer, createSupportAgent } from "../../../test/accountFixtures.js";
import { createOrderFixture } from "../../../test/orderFixtures.js";
import { test } from "../../../test/serverTest.js";
import { createSupportFixture, getSupportOrder } from "../test/supportFixtures.js";

test("lists a late order before an older one that is on time", async ({ server }) => {
  const { agent } = await createSupportFixture(server, { stage: "preparing" });
  await createOrderFixture(server, { stage: "ready" });
  await server.advanceClock({ minutes: 10 });
  expect(await agent.get("/support/orders")).toMatchObject({
    rows: [{ lateReason: "No rider after 10 minutes" }, { lateReason: null }],
  });
});

test("leaves an ended order out of the live list", async ({ server }) => {
  const { agent } = await createSupportFixture(server);
  expect(await agent.get("/support/orders")).toMatchObject({ rows: [], counts: { live: 0 } });
});

test("the 21st live order is on the second page", async ({ server }) => {
  const { agent, vendor } = await createSupportFixture(server, { stage: "placed" });
  for (let index = 0; index < 20; index += 1) await createOrderFixture(server, { vendor });
  const { nextCursor } = await agent.get("/support/orders");
  const { rows } = await agent.get("/support/orders", { cursor: nextCursor });
  expect(rows).toHaveLength(1);
});

test.for([
  ["its number in lower case", ({ order }) => ` #${order.number.toLowerCase()}`],
  ["its customer's phone number", () => "0801 234 5678"],
  ["its rider's phone number", ({ rider }) => rider.phone],
])("finds an order by %s", async ([, createQuery], { server }) => {
  const customer = await createCustomer(server, { phone: "+2348012345678" });
  const fixture = await createSupportFixture(server, { stage: "assigned", customer });
  await createOrderFixture(server);
  const { rows } = await fixture.agent.get("/support/orders/search", { query: createQuery(fixture) });
  expect(rows).toMatchObject([{ id: fixture.order.id }]);
});

test.for(["", "%", "0709 999 9999"])("finds nothing for the query '%s'", async (query, { server }) => {
  await createOrderFixture(server);
  const agent = await createSupportAgent(server);
  expect(await agent.get("/support/orders/search", { query })).toMatchObject({ rows: [] });
});

test("lists one customer's orders, newest first", async ({ server }) => {
  const { agent, customer } = await createSupportFixture(server);
  await createOrderFixture(server, { customer });
  await createOrderFixture(server);
  const { rows } = await agent.get(`/support/customers/${customer.id}/orders`);
  expect(rows).toMatchObject([{ status: "placed" }, { status: "delivered" }]);
});

test("an order has its full timeline", async ({ server }) => {
  const { events } = await getSupportOrder(await createSupportFixture(server));
  expect(events.map((event) => event.type)).toEqual([
    "pending_payment",
    "placed",
    "accepted",
    "preparing",
    "ready",
    "rider_assigned",
    "picked_up",
    "delivered",
  ]);
});

test("an order has no delivery code", async ({ server }) => {
  const order = await getSupportOrder(await createSupportFixture(server, { stage: "picked_up" }));
  expect(JSON.stringify(order)).not.toContain("deliveryCode");
});
