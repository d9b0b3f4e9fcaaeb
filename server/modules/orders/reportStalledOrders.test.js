import { expect } from "vitest";
import { createOrderFixture, getOrder, listRows } from "../../test/orderFixtures.js";
import { test } from "../../test/serverTest.js";

const STALLS = [
  ["ready", 10, "No rider after 10 minutes"],
  ["preparing", 40, "Pickup is 20 minutes late"],
  ["picked_up", 90, "Not delivered after 90 minutes"],
];

test.for(STALLS)("a %s order opens a ticket after %i minutes", async ([stage, minutes, subject], { server }) => {
  const { customer } = await createOrderFixture(server, { stage });
  await server.advanceClock({ minutes });
  expect(await listRows(server, "tickets")).toMatchObject([{ userId: customer.id, subject }]);
});

test.for(STALLS)("a %s order opens no ticket before %i minutes", async ([stage, minutes], { server }) => {
  await createOrderFixture(server, { stage });
  await server.advanceClock({ minutes: minutes - 1 });
  expect(await listRows(server, "tickets")).toEqual([]);
});

test("reports a stall once", async ({ server }) => {
  await createOrderFixture(server, { stage: "ready" });
  await server.advanceClock({ minutes: 10 });
  await server.advanceClock({ minutes: 1 });
  expect(await listRows(server, "messages")).toHaveLength(1);
});

test("added prep time postpones the pickup ticket", async ({ server }) => {
  const { vendor, order } = await createOrderFixture(server, { stage: "preparing" });
  await vendor.owner.post(`/vendor/orders/${order.id}/add-prep-time`, { minutes: 10 });
  await server.advanceClock({ minutes: 45 });
  expect(await listRows(server, "tickets")).toEqual([]);
});

test("cancels and refunds an order with no rider 30 minutes after ready", async ({ server }) => {
  const fixture = await createOrderFixture(server, { stage: "ready", paymentMethod: "online" });
  await server.advanceClock({ minutes: 30 });
  expect(await getOrder(fixture)).toMatchObject({ status: "cancelled", paymentStatus: "refunded" });
});

test("keeps a ready order that has a rider", async ({ server }) => {
  const fixture = await createOrderFixture(server, { stage: "assigned" });
  await server.advanceClock({ minutes: 30 });
  expect(await getOrder(fixture)).toMatchObject({ status: "ready" });
});
