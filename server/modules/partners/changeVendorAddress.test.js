import { expect } from "vitest";
import { createRider, createSupportAgent, createVendor, POINTS } from "../../test/accountFixtures.js";
import { createOrderFixture } from "../../test/orderFixtures.js";
import { test as serverTest } from "../../test/serverTest.js";

const ABUJA = { lat: 9.079, lng: 7.47 };

const test = serverTest.extend({
  agent: async ({ server }, provide) => provide(await createSupportAgent(server)),
  vendor: async ({ server }, provide) => provide(await createVendor(server)),
});

function requestChange(agent, partner, point = POINTS.home) {
  const body = { ...point, addressLine: "3 Market Road", reason: "The shop moved" };
  return agent.request("POST", `/support/partners/${partner.id}/address`, body);
}

test("a later order is collected from the new address", async ({ server, agent, vendor }) => {
  await requestChange(agent, vendor);
  const { order } = await createOrderFixture(server, { vendor });
  expect(order.vendor).toMatchObject({ ...POINTS.home, addressLine: "3 Market Road" });
});

test("the change is in the audit log", async ({ agent, vendor }) => {
  await requestChange(agent, vendor);
  const { rows } = await agent.get(`/support/partners/${vendor.id}/audit-log`);
  expect(rows).toMatchObject([{ action: "changed_address", reason: "The shop moved" }]);
});

test("refuses while the vendor has an open order", async ({ server, agent, vendor }) => {
  await createOrderFixture(server, { vendor });
  expect(await requestChange(agent, vendor)).toMatchObject({ statusCode: 409, body: { code: "has_open_orders" } });
});

test("refuses a point more than 25 km from one of the vendor's zones", async ({ agent, vendor }) => {
  const response = await requestChange(agent, vendor, ABUJA);
  expect(response).toMatchObject({ statusCode: 409, body: { code: "zone_out_of_range" } });
});

test("refuses a rider", async ({ server, agent }) => {
  const response = await requestChange(agent, await createRider(server));
  expect(response).toMatchObject({ statusCode: 409, body: { code: "action_not_allowed" } });
});
