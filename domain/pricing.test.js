import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { selectLargestDiscount } from "./discounts.js";
import {
  calculateOrderTotals,
  calculateRiderPayKobo,
  calculateVendorEarnings,
  findCashRestriction,
  findOnlineRestriction,
} from "./pricing.js";

describe("calculateOrderTotals", () => {
  test.each([
    [12_000_00, null, { serviceFeeKobo: 500_00, totalKobo: 13_300_00 }],
    [4_250_00, null, { serviceFeeKobo: 212_50, totalKobo: 5_262_50 }],
    [1_024_35, null, { serviceFeeKobo: 51_21, totalKobo: 1_875_56 }],
    [300_00, { type: "fixed", value: 2_000_00 }, { discountKobo: 300_00, totalKobo: 815_00 }],
    [9_500_00, { type: "fixed", value: 2_000_00 }, { discountKobo: 2_000_00, totalKobo: 8_775_00 }],
    [4_000_00, { type: "percent", value: 100 }, { serviceFeeKobo: 200_00, totalKobo: 1_000_00 }],
    [4_000_00, { type: "freeDelivery", value: 0 }, { discountKobo: 800_00, totalKobo: 4_200_00 }],
  ])("subtotalKobo %i with discount %j gives %j", (subtotalKobo, discount, expected) => {
    expect(calculateOrderTotals({ subtotalKobo, deliveryFeeKobo: 800_00, discount })).toMatchObject(expected);
  });

  const amountArbitrary = fc.integer({ min: 0, max: 10 ** 10 });
  const orderArbitrary = fc.record({
    subtotalKobo: amountArbitrary,
    deliveryFeeKobo: amountArbitrary,
    discount: fc.oneof(
      fc.record({ type: fc.constant("percent"), value: fc.integer({ min: 1, max: 100 }) }),
      fc.record({ type: fc.constantFrom("fixed", "freeDelivery"), value: amountArbitrary }),
    ),
  });

  test("totalKobo is a non-negative integer", () => {
    fc.assert(
      fc.property(orderArbitrary, (order) => {
        expect(calculateOrderTotals(order).totalKobo).toSatisfy((total) => Number.isSafeInteger(total) && total >= 0);
      }),
      { seed: 1 },
    );
  });

  test("a lower subtotal never gives a higher total", () => {
    fc.assert(
      fc.property(orderArbitrary, amountArbitrary, (order, extraKobo) => {
        const largerTotals = calculateOrderTotals({ ...order, subtotalKobo: order.subtotalKobo + extraKobo });
        expect(calculateOrderTotals(order).totalKobo).toBeLessThanOrEqual(largerTotals.totalKobo);
      }),
      { seed: 1 },
    );
  });
});

describe("selectLargestDiscount", () => {
  const amounts = { subtotalKobo: 5_000_00, deliveryFeeKobo: 0 };
  const tenPercent = { type: "percent", value: 10 };

  test("returns the discount worth the most kobo", () => {
    expect(selectLargestDiscount([tenPercent, { type: "fixed", value: 501_00 }], amounts).type).toBe("fixed");
  });

  test("returns the earlier discount on a tie", () => {
    expect(selectLargestDiscount([tenPercent, { type: "fixed", value: 500_00 }], amounts).type).toBe("percent");
  });

  test("returns null when no discount is worth anything", () => {
    expect(selectLargestDiscount([{ type: "freeDelivery", value: 0 }], amounts)).toBeNull();
  });
});

test.each([
  [{ totalKobo: 50_000_00 }, null],
  [{ totalKobo: 50_000_01 }, "Cash is for totals up to ₦50,000.00."],
  [{ openCashOrderCount: 3 }, "You already have 3 cash orders on the way."],
  [{ isCashDisabled: true }, "Cash is switched off for your account. Contact support to restore it."],
])("findCashRestriction with %j returns %j", (overrides, expected) => {
  const order = { totalKobo: 1_000_00, openCashOrderCount: 2, isCashDisabled: false, ...overrides };

  expect(findCashRestriction(order)).toBe(expected);
});

test.each([
  [100_00, null],
  [99_99, "Card or transfer is for totals from ₦100.00."],
])("findOnlineRestriction with totalKobo %i returns %j", (totalKobo, expected) => {
  expect(findOnlineRestriction({ totalKobo })).toBe(expected);
});

test.each([
  ["promotion-1", { promotionKobo: 2_000_00, commissionKobo: 1_200_00, earningsKobo: 6_800_00 }],
  [null, { promotionKobo: 0, commissionKobo: 1_500_00, earningsKobo: 8_500_00 }],
])("calculateVendorEarnings with promotionId %j returns %j", (promotionId, expected) => {
  const order = { subtotalKobo: 10_000_00, discountKobo: 2_000_00, commissionPercent: 15, promotionId };

  expect(calculateVendorEarnings(order)).toEqual(expected);
});

test.each([
  [500, 800_00],
  [3000, 950_00],
  [11_667, 2_250_05],
])("calculateRiderPayKobo for %i metres returns %i", (distanceMeters, expected) => {
  const rates = { baseKobo: 500_00, perKilometerKobo: 150_00, minimumKobo: 800_00 };

  expect(calculateRiderPayKobo(distanceMeters, rates)).toBe(expected);
});
