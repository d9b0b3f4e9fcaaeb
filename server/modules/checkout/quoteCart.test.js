import { insertPromotion } from "@kawo/dev/seed/insertRecords.js";
import { expect } from "vitest";
import { createCustomer, createItem, createVendor, POINTS } from "../../test/accountFixtures.js";
import { createCart, createOrderFixture, createParties } from "../../test/orderFixtures.js";
import { test } from "../../test/serverTest.js";
import { issueVoucher } from "../loyalty/vouchers.js";

const PROTEIN_OPTIONS = [
  {
    id: "protein",
    name: "Protein",
    minCount: 1,
    maxCount: 1,
    choices: [{ id: "turkey", name: "Turkey", priceKobo: 1_500_00 }],
  },
];

const getQuote = (parties, overrides) => parties.customer.post("/orders/quote", createCart(parties, overrides));

test("a ₦12,000 subtotal and an ₦800 fee total ₦13,300", async ({ server }) => {
  const parties = await createParties(server, { item: { priceKobo: 12_000_00 } });
  expect(await getQuote(parties)).toMatchObject({ serviceFeeKobo: 500_00, totalKobo: 13_300_00, problem: null });
});

test("adds the price of the chosen options", async ({ server }) => {
  const parties = await createParties(server, { item: { options: PROTEIN_OPTIONS } });
  const lines = [{ itemId: parties.vendor.item.id, quantity: 2, choiceIds: ["turkey"] }];
  expect(await getQuote(parties, { lines })).toMatchObject({ subtotalKobo: 11_500_00 });
});

test.for([
  [{ zone: { minOrderKobo: 5_000_00 } }, "Add ₦750.00 more to order from this vendor."],
  [{ isOpenOverride: false }, "Iya Bisi Kitchen is closed right now."],
  [POINTS.lekki, "Iya Bisi Kitchen doesn't deliver to this address."],
  [{ item: { inStock: false } }, "Remove the unavailable items to continue."],
  [{ item: { options: PROTEIN_OPTIONS } }, "Remove the unavailable items to continue."],
])("reports the problem for vendor %j", async ([vendorOptions, expectedProblem], { server }) => {
  const { problem } = await getQuote(await createParties(server, vendorOptions));
  expect(problem).toBe(expectedProblem);
});

test("does not price another vendor's item", async ({ server }) => {
  const parties = await createParties(server);
  const otherVendor = await createVendor(server);
  const { lines } = await getQuote(parties, { lines: [{ itemId: otherVendor.item.id, quantity: 1 }] });
  expect(lines).toMatchObject([{ problem: "No longer sold" }]);
});

test("restricts cash above ₦50,000", async ({ server }) => {
  const { cashRestriction } = await getQuote(await createParties(server, { item: { priceKobo: 58_700_00 } }));
  expect(cashRestriction).toBe("Cash is for totals up to ₦50,000.00.");
});

test("a voucher stops at the subtotal", async ({ server }) => {
  const parties = await createParties(server, { item: { priceKobo: 300_00 } });
  const voucher = await issueVoucher(server, { userId: parties.customer.id, type: "fixed", value: 2_000_00 });
  expect(await getQuote(parties, { voucherId: voucher.id })).toMatchObject({ discountKobo: 300_00, totalKobo: 815_00 });
});

test("ignores another customer's voucher", async ({ server }) => {
  const otherCustomer = await createCustomer(server);
  const voucher = await issueVoucher(server, { userId: otherCustomer.id, type: "fixed", value: 500_00 });
  expect(await getQuote(await createParties(server), { voucherId: voucher.id })).toMatchObject({ discountKobo: 0 });
});

test("a code ignores case and surrounding spaces", async ({ server }) => {
  const parties = await createParties(server);
  await insertPromotion(server, { vendorId: parties.vendor.id, code: "WELCOME", type: "fixed", value: 1_000_00 });
  expect(await getQuote(parties, { promoCode: " welcome " })).toMatchObject({
    discountKobo: 1_000_00,
    discount: { label: "Code WELCOME" },
  });
});

test("names the amount missing for a code's minimum", async ({ server }) => {
  const parties = await createParties(server);
  const promotion = { code: "BIG", type: "percent", value: 10, minSubtotalKobo: 5_000_00 };
  await insertPromotion(server, { ...promotion, vendorId: parties.vendor.id });
  const { promoCodeProblem } = await getQuote(parties, { promoCode: "BIG" });
  expect(promoCodeProblem).toBe("Add ₦750.00 more to use this code.");
});

test.for([{ active: false }, { startsAt: new Date("2027-02-01") }, { endsAt: new Date("2027-01-13") }])(
  "ignores a promotion with %j",
  async (columns, { server }) => {
    const parties = await createParties(server);
    await insertPromotion(server, { vendorId: parties.vendor.id, type: "percent", value: 10, ...columns });
    expect(await getQuote(parties)).toMatchObject({ discountKobo: 0 });
  },
);

test("a promotion beats a voucher of the same value", async ({ server }) => {
  const parties = await createParties(server);
  await insertPromotion(server, { vendorId: parties.vendor.id, type: "fixed", value: 500_00 });
  const voucher = await issueVoucher(server, { userId: parties.customer.id, type: "fixed", value: 500_00 });
  expect(await getQuote(parties, { voucherId: voucher.id })).toMatchObject({ discount: { source: "promotion" } });
});

test("reorder lists a line whose option was deleted as unavailable", async ({ server }) => {
  const vendor = await createVendor(server, { item: { options: PROTEIN_OPTIONS } });
  const lines = [{ itemId: vendor.item.id, quantity: 1, choiceIds: ["turkey"] }];
  const { customer, order } = await createOrderFixture(server, { vendor, lines });
  await server.database.updateTable("items").set({ options: "[]" }).execute();

  const reorder = await customer.get(`/orders/${order.id}/reorder`);
  expect(reorder.lines).toMatchObject([{ name: "Party jollof rice", problem: "Its options have changed" }]);
});

test("reorder names a deleted item and prices the others at today's price", async ({ server }) => {
  const vendor = await createVendor(server);
  const drink = await createItem(server, vendor, { name: "Zobo" });
  const lines = [vendor.item, drink].map((item) => ({ itemId: item.id, quantity: 1 }));
  const { customer, order } = await createOrderFixture(server, { vendor, lines });
  await server.database.deleteFrom("items").where("id", "=", drink.id).execute();
  await server.database.updateTable("items").set({ priceKobo: 5_000_00 }).execute();

  const reorder = await customer.get(`/orders/${order.id}/reorder`);
  expect(reorder.lines).toMatchObject([
    { unitPriceKobo: 5_000_00, problem: null },
    { name: "Zobo", problem: "No longer sold" },
  ]);
});
