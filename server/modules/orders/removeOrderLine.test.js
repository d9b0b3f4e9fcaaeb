import { insertPromotion } from "@kawo/dev/seed/insertRecords.js";
import { expect } from "vitest";
import { createVendor } from "../../test/accountFixtures.js";
import {
  advanceOrder,
  createOrderFixture,
  createOrderWithDrink,
  getLedgerBalances,
  getOrder,
} from "../../test/orderFixtures.js";
import { test } from "../../test/serverTest.js";

/** A ₦10,000 subtotal with an ₦800 fee and "₦2,000 off from ₦10,000". Its second line costs ₦500. */
async function createDiscountedOrder(server, paymentMethod) {
  const vendor = await createVendor(server, { item: { priceKobo: 9_500_00 } });
  await insertPromotion(server, { vendorId: vendor.id, type: "fixed", value: 2_000_00, minSubtotalKobo: 10_000_00 });
  return createOrderWithDrink(server, { vendor, paymentMethod, stage: "accepted" });
}

function removeLastLine({ vendor, order }) {
  return vendor.owner.request("POST", `/vendor/orders/${order.id}/remove-line`, { lineId: order.lines.at(-1).id });
}

test("lowers the cash due and keeps the discount below its minimum", async ({ server }) => {
  const fixture = await createDiscountedOrder(server, "cash");
  await removeLastLine(fixture);
  expect(await getOrder(fixture)).toMatchObject({ totalKobo: 8_775_00, discountKobo: 2_000_00, refunds: [] });
});

test("refunds the difference of an online payment once", async ({ server }) => {
  const fixture = await createDiscountedOrder(server, "online");
  await Promise.all([removeLastLine(fixture), removeLastLine(fixture)]);
  expect(await getOrder(fixture)).toMatchObject({ paymentStatus: "paid", refunds: [{ amountKobo: 525_00 }] });
});

test("leaves no prepayment in the ledger after delivery", async ({ server }) => {
  const fixture = await createDiscountedOrder(server, "online");
  await removeLastLine(fixture);
  await server.runQueuedJobs();
  await advanceOrder(server, fixture, "delivered");
  expect(await getLedgerBalances(server)).toEqual({
    paystack: 8_535_50,
    gateway_fees: 239_50,
    vendor_payable: -6_375_00,
    rider_payable: -800_00,
    platform_revenue: -1_600_00,
  });
});

test("removing the only line cancels the order", async ({ server }) => {
  const fixture = await createOrderFixture(server, { stage: "accepted", paymentMethod: "online" });
  await removeLastLine(fixture);
  expect(await getOrder(fixture)).toMatchObject({ status: "cancelled", paymentStatus: "refunded" });
});

test("returns 409 after pickup", async ({ server }) => {
  const fixture = await createOrderFixture(server, { stage: "picked_up" });
  expect(await removeLastLine(fixture)).toMatchObject({ statusCode: 409 });
});
