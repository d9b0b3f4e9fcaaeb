import { insertPromotion } from "@kawo/dev/seed/insertRecords.js";
import { expect } from "vitest";
import { createCustomer, createSquareVertices, createVendor, POINTS } from "../../test/accountFixtures.js";
import { listStatusCodes } from "../../test/listStatusCodes.js";
import { createOrderBody, createOrderFixture, createParties, listRows } from "../../test/orderFixtures.js";
import { test } from "../../test/serverTest.js";
import { issueVoucher } from "../loyalty/vouchers.js";

const FIXED_KEY = { "idempotency-key": "checkout-0001" };

test("a cash order starts as placed, with a number and a delivery code", async ({ server }) => {
  const { order } = await createOrderFixture(server);
  expect(order).toMatchObject({
    status: "placed",
    paymentStatus: "cash_due",
    totalKobo: 5_262_50,
    number: expect.stringMatching(/^[A-Z2-9]{6}$/),
    deliveryCode: expect.stringMatching(/^\d{4}$/),
  });
});

test("sends order:new to the vendor", async ({ server }) => {
  const vendor = await createVendor(server);
  const socket = await vendor.owner.connectSocket();
  const { order } = await createOrderFixture(server, { vendor });
  await expect.poll(() => socket.listPayloads("order:new")).toEqual([{ orderId: order.id }]);
});

test("two requests with one idempotency key create one order", async ({ server }) => {
  const parties = await createParties(server);
  const body = await createOrderBody(parties);
  const responses = await Promise.all([1, 2].map(() => parties.customer.request("POST", "/orders", body, FIXED_KEY)));

  const [order, ...otherOrders] = await listRows(server, "orders");
  expect(otherOrders).toEqual([]);
  expect(responses.map((response) => response.body.id)).toEqual([order.id, order.id]);
});

test("returns 409 with the first order's id when a key is reused for another cart", async ({ server }) => {
  const parties = await createParties(server);
  const body = await createOrderBody(parties);
  const first = await parties.customer.request("POST", "/orders", body, FIXED_KEY);
  const second = await parties.customer.request("POST", "/orders", { ...body, deliveryNote: "Call" }, FIXED_KEY);
  expect(second).toMatchObject({ statusCode: 409, body: { details: { resourceId: first.body.id } } });
});

test("returns 409 with the new total for an address in a zone with a higher fee", async ({ server }) => {
  const zones = [
    { name: "Near", deliveryFeeKobo: 500_00, minOrderKobo: 0, vertices: createSquareVertices(POINTS.vendor, 0.01) },
    { name: "Far", deliveryFeeKobo: 1_500_00, minOrderKobo: 0, vertices: createSquareVertices(POINTS.vendor, 0.05) },
  ];
  const parties = await createParties(server, { zones });
  const body = await createOrderBody(parties);
  const farAddress = await parties.customer.post("/addresses", { ...POINTS.surulere, label: "Work", line: "1 Road" });

  expect(await parties.customer.request("POST", "/orders", { ...body, addressId: farAddress.id })).toMatchObject({
    statusCode: 409,
    body: { code: "total_changed", details: { quote: { totalKobo: 5_962_50 } } },
  });
});

test("returns 409 when an item went out of stock after the quote", async ({ server }) => {
  const parties = await createParties(server);
  const body = await createOrderBody(parties);
  await server.database.updateTable("items").set({ inStock: false }).execute();
  const response = await parties.customer.request("POST", "/orders", body);
  expect(response).toMatchObject({ statusCode: 409, body: { code: "cart_not_orderable" } });
});

test("applies only the largest discount and leaves the voucher unspent", async ({ server }) => {
  const parties = await createParties(server, { item: { priceKobo: 4_000_00 } });
  const vendorId = parties.vendor.id;
  await insertPromotion(server, { vendorId, type: "percent", value: 100 });
  await insertPromotion(server, { vendorId, type: "percent", value: 15, code: "SAVE15" });
  const voucher = await issueVoucher(server, { userId: parties.customer.id, type: "fixed", value: 500_00 });

  const { order } = await createOrderFixture(server, { ...parties, promoCode: "SAVE15", voucherId: voucher.id });
  expect(order.discountKobo).toBe(4_000_00);
  expect(await listRows(server, "vouchers")).toMatchObject([{ usedOrderId: null }]);
});

test("one of two concurrent orders with one voucher gets 409", async ({ server }) => {
  const parties = await createParties(server);
  const voucher = await issueVoucher(server, { userId: parties.customer.id, type: "fixed", value: 500_00 });
  const body = await createOrderBody(parties, { voucherId: voucher.id });
  const responses = await Promise.all([1, 2].map(() => parties.customer.request("POST", "/orders", body)));
  expect(listStatusCodes(responses)).toEqual([200, 409]);
});

test("a code's last use goes to one of two concurrent customers", async ({ server }) => {
  const vendor = await createVendor(server);
  await insertPromotion(server, { vendorId: vendor.id, code: "ONE", type: "fixed", value: 500_00, maxUseCount: 1 });
  const customers = [await createCustomer(server), await createCustomer(server)];
  const bodies = await Promise.all(
    customers.map((customer) => createOrderBody({ customer, vendor }, { promoCode: "ONE" })),
  );

  const responses = await Promise.all(
    customers.map((customer, index) => customer.request("POST", "/orders", bodies[index])),
  );
  expect(listStatusCodes(responses)).toEqual([200, 409]);
});

test("a per-customer limit stops a second use of a code", async ({ server }) => {
  const parties = await createParties(server);
  const promotion = { code: "ONCE", type: "fixed", value: 500_00, maxUsesPerCustomer: 1 };
  await insertPromotion(server, { ...promotion, vendorId: parties.vendor.id });
  await createOrderFixture(server, { ...parties, promoCode: "ONCE" });

  const { order } = await createOrderFixture(server, { ...parties, promoCode: "ONCE" });
  expect(order.discountKobo).toBe(0);
});

test("cancelling releases a code's use", async ({ server }) => {
  const parties = await createParties(server);
  await insertPromotion(server, {
    vendorId: parties.vendor.id,
    code: "ONE",
    type: "fixed",
    value: 500_00,
    maxUseCount: 1,
  });
  const first = await createOrderFixture(server, { ...parties, promoCode: "ONE" });
  await parties.customer.post(`/orders/${first.order.id}/cancel`);

  const { order } = await createOrderFixture(server, { ...parties, promoCode: "ONE" });
  expect(order.discountKobo).toBe(500_00);
});

test("cancelling releases the voucher", async ({ server }) => {
  const customer = await createCustomer(server);
  const voucher = await issueVoucher(server, { userId: customer.id, type: "fixed", value: 500_00 });
  const { order } = await createOrderFixture(server, { customer, voucherId: voucher.id });
  await customer.post(`/orders/${order.id}/cancel`);
  expect(await customer.get("/rewards")).toMatchObject({ vouchers: [{ id: voucher.id }] });
});

test("allows three of four concurrent cash orders", async ({ server }) => {
  const parties = await createParties(server);
  const body = await createOrderBody(parties);
  const responses = await Promise.all([1, 2, 3, 4].map(() => parties.customer.request("POST", "/orders", body)));
  expect(listStatusCodes(responses)).toEqual([200, 200, 200, 409]);
});

test("a customer's unpaid orders hold one use of a limited code", async ({ server }) => {
  const parties = await createParties(server);
  await insertPromotion(server, {
    vendorId: parties.vendor.id,
    code: "FIVE",
    type: "fixed",
    value: 500_00,
    maxUseCount: 5,
  });
  const options = { ...parties, promoCode: "FIVE", paymentMethod: "online", stage: "pending_payment" };
  await createOrderFixture(server, options);

  const { order } = await createOrderFixture(server, options);
  expect(order.discountKobo).toBe(0);
});
