import { insertAddress } from "@kawo/dev/seed/insertRecords.js";
import { expect } from "vitest";
import { createVendor, POINTS } from "../../test/accountFixtures.js";
import { createOrderFixture } from "../../test/orderFixtures.js";
import { test } from "../../test/serverTest.js";

const sendReview = ({ customer, order }, review) => customer.request("POST", `/orders/${order.id}/review`, review);

test("a vendor's rating is the mean of its reviews", async ({ server }) => {
  const first = await createOrderFixture(server, { stage: "delivered" });
  const { vendor, rider, customer } = first;
  const second = await createOrderFixture(server, { vendor, rider, stage: "delivered" });
  await sendReview(first, { rating: 5 });
  await sendReview(second, { rating: 4 });
  expect(await customer.get(`/vendors/${vendor.id}`, POINTS.home)).toMatchObject({ rating: 4.5, ratingCount: 2 });
});

test("lists a review under the customer's first name", async ({ server }) => {
  const fixture = await createOrderFixture(server, { stage: "delivered" });
  await sendReview(fixture, { rating: 5, comment: "Still hot" });
  const { rows } = await fixture.customer.get(`/vendors/${fixture.vendor.id}/reviews`);
  expect(rows).toMatchObject([{ firstName: "Amaka", rating: 5, comment: "Still hot" }]);
});

test("refuses a second review of an order", async ({ server }) => {
  const fixture = await createOrderFixture(server, { stage: "delivered" });
  await sendReview(fixture, { rating: 5 });
  expect(await sendReview(fixture, { rating: 1 })).toMatchObject({ statusCode: 409 });
});

test("refuses a review before delivery", async ({ server }) => {
  expect(await sendReview(await createOrderFixture(server), { rating: 5 })).toMatchObject({ statusCode: 409 });
});

test("refuses a review of the customer's own shop", async ({ server }) => {
  const vendor = await createVendor(server);
  const address = await insertAddress(server, {
    ...POINTS.home,
    userId: vendor.owner.id,
    label: "Home",
    line: "1 Road",
  });
  const fixture = await createOrderFixture(server, {
    vendor,
    customer: { ...vendor.owner, address },
    stage: "delivered",
  });
  expect(await sendReview(fixture, { rating: 5 })).toMatchObject({ statusCode: 403 });
});
