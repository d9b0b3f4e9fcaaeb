import { expect } from "vitest";
import { createUser, POINTS } from "../test/accountFixtures.js";
import { createOrderBody, createOrderFixture, createParties, getOrder } from "../test/orderFixtures.js";
import { test } from "../test/serverTest.js";

/** Sends one request twice, as an app does after a lost response, and returns the second response. */
async function postTwice(user, url, body) {
  await user.request("POST", url, body, { "idempotency-key": "repeated-key" });
  return user.request("POST", url, body, { "idempotency-key": "repeated-key" });
}

test("a repeated request adds one address", async ({ server }) => {
  const user = await createUser(server);
  await postTwice(user, "/addresses", { ...POINTS.home, label: "Home", line: "14 Hughes Avenue" });
  expect(await user.get("/addresses")).toHaveLength(1);
});

test("a repeated request adds prep time once", async ({ server }) => {
  const fixture = await createOrderFixture(server, { stage: "accepted" });
  await postTwice(fixture.vendor.owner, `/vendor/orders/${fixture.order.id}/add-prep-time`, { minutes: 10 });
  expect(await getOrder(fixture)).toMatchObject({ prepMinutes: 30 });
});

test("a repeated Delivered request succeeds", async ({ server }) => {
  const { rider, order } = await createOrderFixture(server, { stage: "picked_up", paymentMethod: "online" });
  const response = await postTwice(rider, `/rider/jobs/${order.id}/deliver`, { deliveryCode: order.deliveryCode });
  expect(response.statusCode).toBe(204);
});

test("creating an order requires a key", async ({ server }) => {
  const parties = await createParties(server);
  const response = await server.app.inject({
    method: "POST",
    url: "/orders",
    payload: await createOrderBody(parties),
    headers: { authorization: `Bearer ${parties.customer.token}` },
  });
  expect([response.statusCode, response.json().message]).toEqual([400, "Send an Idempotency-Key header."]);
});
