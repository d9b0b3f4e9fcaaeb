import { insertPromotion } from "@kawo/dev/seed/insertRecords.js";
import { sumBy } from "@kawo/domain";
import { expect } from "vitest";
import { createItem, createVendor } from "../../test/accountFixtures.js";
import { advanceOrder, createOrderFixture } from "../../test/orderFixtures.js";
import { test } from "../../test/serverTest.js";

/** Orders one ₦4,250 rice and three drinks of ₦500 with a ₦100 option. */
async function createTwoLineOrder(server, stage) {
  const vendor = await createVendor(server);
  const choices = [{ id: "large", name: "Large", priceKobo: 100_00 }];
  const options = [{ id: "size", name: "Size", minCount: 0, maxCount: 1, choices }];
  const drink = await createItem(server, vendor, { name: "Zobo", priceKobo: 500_00, options });
  const lines = [
    { itemId: vendor.item.id, quantity: 1 },
    { itemId: drink.id, quantity: 3, choiceIds: ["large"] },
  ];
  return createOrderFixture(server, { vendor, lines, stage });
}

test("daily sales and best sellers add up to the statement's sales", async ({ server }) => {
  const { vendor, rider } = await createTwoLineOrder(server, "delivered");
  await insertPromotion(server, { vendorId: vendor.id, type: "percent", value: 20 });
  await createOrderFixture(server, { vendor, rider, stage: "delivered" });
  await createOrderFixture(server, { vendor, stage: "accepted" });

  const { days, bestSellers } = await vendor.owner.get("/vendor/store/sales");
  const statement = await vendor.owner.get("/vendor/statement");
  expect({
    daysKobo: sumBy(days, (day) => day.salesKobo),
    itemsKobo: sumBy(bestSellers, (item) => item.salesKobo),
    statementKobo: statement.salesKobo,
  }).toEqual({ daysKobo: 10_300_00, itemsKobo: 10_300_00, statementKobo: 10_300_00 });
});

test("a sale after 23:00 UTC counts towards the next Lagos day", async ({ server }) => {
  server.clock.setTime("2027-01-13T23:30:00Z");
  const { vendor } = await createOrderFixture(server, { stage: "delivered" });
  const { days } = await vendor.owner.get("/vendor/store/sales");
  expect(days.at(-1)).toEqual({ day: "2027-01-13T23:00:00.000Z", orderCount: 1, salesKobo: 4_250_00 });
});

test("ranks best sellers by quantity, deleted items included", async ({ server }) => {
  const { vendor } = await createTwoLineOrder(server, "delivered");
  await server.database.deleteFrom("items").where("name", "=", "Zobo").execute();
  const { bestSellers } = await vendor.owner.get("/vendor/store/sales");
  expect(bestSellers).toMatchObject([
    { name: "Zobo", soldCount: 3, salesKobo: 1_800_00 },
    { name: "Party jollof rice", soldCount: 1, salesKobo: 4_250_00 },
  ]);
});

test("best sellers omit a removed line", async ({ server }) => {
  const fixture = await createTwoLineOrder(server, "accepted");
  const { vendor, order } = fixture;
  await vendor.owner.post(`/vendor/orders/${order.id}/remove-line`, { lineId: order.lines[1].id });
  await advanceOrder(server, fixture, "delivered");
  const { bestSellers } = await vendor.owner.get("/vendor/store/sales");
  expect(bestSellers).toMatchObject([{ name: "Party jollof rice" }]);
});

test.for([
  [0, 0],
  [1, 1],
  [2, 0],
])("weekOffset %i has %i best sellers from a sale 7 days ago", async ([weekOffset, expectedCount], { server }) => {
  const { vendor } = await createOrderFixture(server, { stage: "delivered" });
  server.clock.setTime("2027-01-20T11:00:00Z");
  const { bestSellers } = await vendor.owner.get("/vendor/store/sales", { weekOffset });
  expect(bestSellers).toHaveLength(expectedCount);
});

test("omits another vendor's sales", async ({ server }) => {
  await createOrderFixture(server, { stage: "delivered" });
  const { owner } = await createVendor(server);
  expect(await owner.get("/vendor/store/sales")).toMatchObject({
    days: Array(7).fill({ salesKobo: 0 }),
    bestSellers: [],
  });
});
