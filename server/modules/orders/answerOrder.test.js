import { addMinutes } from "date-fns/addMinutes";
import { expect } from "vitest";
import { createOrderFixture, getOrder } from "../../test/orderFixtures.js";
import { test } from "../../test/serverTest.js";

function requestAccept({ vendor, order }, prepMinutes = 20) {
  return vendor.owner.request("POST", `/vendor/orders/${order.id}/accept`, { prepMinutes });
}

test("accepting sends order:status to the customer", async ({ server }) => {
  const fixture = await createOrderFixture(server);
  const socket = await fixture.customer.connectSocket();
  await requestAccept(fixture);
  await expect
    .poll(() => socket.listPayloads("order:status"))
    .toContainEqual({ orderId: fixture.order.id, status: "accepted" });
});

test.for([4, 91, 7.5])("refuses a prep time of %d minutes", async (prepMinutes, { server }) => {
  const response = await requestAccept(await createOrderFixture(server), prepMinutes);
  expect(response).toMatchObject({ statusCode: 400, body: { message: "Enter a whole number from 5 to 90." } });
});

test("rejecting shows the reason to the customer", async ({ server }) => {
  const fixture = await createOrderFixture(server);
  await fixture.vendor.owner.post(`/vendor/orders/${fixture.order.id}/reject`, { reason: "No gas" });
  expect(await getOrder(fixture)).toMatchObject({ status: "rejected", statusReason: "No gas" });
});

test("of a concurrent cancel and accept, one wins and the other gets 409 with the real status", async ({ server }) => {
  const fixture = await createOrderFixture(server);
  const responses = await Promise.all([
    fixture.customer.request("POST", `/orders/${fixture.order.id}/cancel`),
    requestAccept(fixture),
  ]);
  const { status } = await getOrder(fixture);
  expect(responses.sort((a, b) => a.statusCode - b.statusCode)).toMatchObject([
    { statusCode: 204 },
    { statusCode: 409, body: { details: { status } } },
  ]);
});

test("the customer cannot cancel an accepted order", async ({ server }) => {
  const { customer, order } = await createOrderFixture(server, { stage: "accepted" });
  expect(await customer.request("POST", `/orders/${order.id}/cancel`)).toMatchObject({
    statusCode: 409,
    body: { message: "This order has been accepted by the vendor." },
  });
});

test.for([
  [299, "placed"],
  [300, "rejected"],
])("after %i unanswered seconds the order is %s", async ([seconds, expectedStatus], { server }) => {
  const fixture = await createOrderFixture(server);
  await server.advanceClock({ seconds });
  expect(await getOrder(fixture)).toMatchObject({ status: expectedStatus });
});

test("the acceptance deadline survives a restart", async ({ server }) => {
  const fixture = await createOrderFixture(server);
  await server.restart();
  await server.advanceClock({ minutes: 5 });
  expect(await getOrder(fixture)).toMatchObject({ status: "rejected" });
});

test("refuses a late accept before the periodic task has run", async ({ server }) => {
  const fixture = await createOrderFixture(server);
  server.clock.setTime(addMinutes(server.clock.now(), 5));
  expect(await requestAccept(fixture)).toMatchObject({ statusCode: 409, body: { code: "deadline_passed" } });
});

test("two timeouts in a row close the shop", async ({ server }) => {
  const { vendor } = await createOrderFixture(server);
  await createOrderFixture(server, { vendor });
  await server.advanceClock({ minutes: 5 });
  expect(await vendor.owner.get("/vendor/store")).toMatchObject({ isOpen: false, isClosedByTimeouts: true });
});

test("an accepted order between two timeouts keeps the shop open", async ({ server }) => {
  const { vendor } = await createOrderFixture(server);
  await server.advanceClock({ minutes: 5 });
  await createOrderFixture(server, { vendor, stage: "accepted" });
  await createOrderFixture(server, { vendor });
  await server.advanceClock({ minutes: 5 });
  expect(await vendor.owner.get("/vendor/store")).toMatchObject({ isOpen: true });
});

test("the vendor's order has no delivery code or address", async ({ server }) => {
  const { vendor, order } = await createOrderFixture(server);
  const vendorOrder = await vendor.owner.get(`/vendor/orders/${order.id}`);
  expect(JSON.stringify(vendorOrder)).not.toMatch(/deliveryCode|Hughes/);
});
