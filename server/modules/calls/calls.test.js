import { expect } from "vitest";
import { createCustomer } from "../../test/accountFixtures.js";
import { createTestClient } from "../../test/createTestClient.js";
import { advanceOrder, createOrderFixture, getOrder } from "../../test/orderFixtures.js";
import { createServerTest } from "../../test/serverTest.js";

const PROXY_NUMBERS = ["+2342010000001", "+2342010000002"];
const PBX_SECRET = "0123456789abcdef0123456789abcdef";

const test = createServerTest({ environment: { CALL_PROXY_NUMBERS: PROXY_NUMBERS.join(), PBX_SECRET } });

const requestCall = (user, order) => user.request("POST", `/orders/${order.id}/call`);

function lookUpCallee(server, { caller, proxy = PROXY_NUMBERS[0], secret = PBX_SECRET }) {
  return createTestClient(server).request("POST", "/pbx/lookup", new URLSearchParams({ caller, proxy }).toString(), {
    "content-type": "application/x-www-form-urlencoded",
    authorization: `Basic ${btoa(`pbx:${secret}`)}`,
  });
}

async function createCallFixture(server, options) {
  const fixture = await createOrderFixture(server, { stage: "assigned", ...options });
  return { ...fixture, response: await requestCall(fixture.customer, fixture.order) };
}

test.for([
  ["customer", "rider"],
  ["rider", "customer"],
])("connects the %s to the %s", async ([callerRole, calleeRole], { server }) => {
  const fixture = await createCallFixture(server);
  const { body } = await lookUpCallee(server, { caller: fixture[callerRole].phone });
  expect(body).toBe(fixture[calleeRole].phone);
});

test("matches numbers in national format", async ({ server }) => {
  const { customer, rider } = await createCallFixture(server);
  const { body } = await lookUpCallee(server, { caller: customer.phone.replace("+234", "0"), proxy: "02010000001" });
  expect(body).toBe(rider.phone);
});

test("connects a withheld number to nobody", async ({ server }) => {
  await createCallFixture(server);
  expect(await lookUpCallee(server, { caller: "anonymous" })).toMatchObject({ statusCode: 200, body: "" });
});

test("connects nobody after the order ends", async ({ server }) => {
  const fixture = await createCallFixture(server);
  await advanceOrder(server, fixture, "delivered");
  expect(await lookUpCallee(server, { caller: fixture.customer.phone })).toMatchObject({ body: "" });
});

test("gives a customer's second order another proxy number", async ({ server }) => {
  const { customer } = await createCallFixture(server);
  const { response } = await createCallFixture(server, { customer });
  expect(response.body).toEqual({ proxyNumber: PROXY_NUMBERS[1] });
});

test("returns 409 when no proxy number is free", async ({ server }) => {
  const { customer } = await createCallFixture(server);
  await createCallFixture(server, { customer });
  const { response } = await createCallFixture(server, { customer });
  expect(response).toMatchObject({ statusCode: 409, body: { code: "call_unavailable" } });
});

test("returns 401 for a wrong PBX secret", async ({ server }) => {
  const { customer } = await createCallFixture(server);
  expect(await lookUpCallee(server, { caller: customer.phone, secret: "wrong" })).toMatchObject({ statusCode: 401 });
});

test("the customer never receives the rider's number", async ({ server }) => {
  const fixture = await createCallFixture(server);
  const tracking = await fixture.customer.get(`/orders/${fixture.order.id}/tracking`);
  const responses = [fixture.response.body, await getOrder(fixture), tracking];
  expect(JSON.stringify(responses)).not.toContain(fixture.rider.phone.slice(4));
});

test("a customer who is also an agent does not see the rider's number on their own order", async ({ server }) => {
  const customer = await createCustomer(server, { roles: ["customer", "support"] });
  const { order } = await createCallFixture(server, { customer });
  expect(await customer.get(`/support/orders/${order.id}`)).toMatchObject({ rider: { phone: null } });
});

test("the rider never receives the customer's number", async ({ server }) => {
  const { rider, customer, order } = await createCallFixture(server);
  const events = ["offer", "order:status", "eta", "notification"].map(rider.socket.listPayloads);
  const responses = [await rider.get("/rider/status"), (await requestCall(rider, order)).body, events];
  expect(JSON.stringify(responses)).not.toContain(customer.phone.slice(4));
});
