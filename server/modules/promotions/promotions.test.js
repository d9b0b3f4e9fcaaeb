import { expect } from "vitest";
import { createCustomer, createVendor } from "../../test/accountFixtures.js";
import { listStatusCodes } from "../../test/listStatusCodes.js";
import { createCart, createOrderFixture } from "../../test/orderFixtures.js";
import { test } from "../../test/serverTest.js";

// The test clock starts on 13 January 2027.
const PROMOTION = { type: "percent", value: 10, code: "JOLLOF", startDate: "2027-01-13" };

const requestCreation = (owner, terms) => owner.request("POST", "/vendor/promotions", { ...PROMOTION, ...terms });

async function createPromotionFixture(server, terms) {
  const vendor = await createVendor(server);
  const { id } = await vendor.owner.post("/vendor/promotions", { ...PROMOTION, ...terms });
  return { vendor, owner: vendor.owner, url: `/vendor/promotions/${id}` };
}

async function quoteDiscountKobo(server, vendor) {
  const customer = await createCustomer(server);
  const quote = await customer.post("/orders/quote", createCart({ customer, vendor }, { promoCode: "JOLLOF" }));
  return quote.discountKobo;
}

async function listPromotions(owner, query) {
  const { rows } = await owner.get("/vendor/promotions", query);
  return rows;
}

test.for([
  [{ code: " jollof " }, 425_00],
  [{ code: "" }, 425_00],
  [{ type: "fixed", value: 1_000_00 }, 1_000_00],
  [{ type: "freeDelivery", value: 0 }, 800_00],
  [{ minSubtotalKobo: 5_000_00 }, 0],
])("a promotion with %j takes %i kobo off ₦4,250", async ([terms, expectedKobo], { server }) => {
  const { vendor } = await createPromotionFixture(server, terms);
  expect(await quoteDiscountKobo(server, vendor)).toBe(expectedKobo);
});

test.for([
  [{ value: 101 }, "Enter a whole number from 1 to 100."],
  [{ type: "fixed", value: 0 }, "Enter at least ₦1.00."],
  [{ code: "TWO WORDS" }, "Use at least 3 letters or digits, with no spaces."],
  [{ startDate: "2027-02-30" }, "Choose the first day."],
  [{ startDate: "2027-01-20", endDate: "2027-01-19" }, "The last day can't be before the first day."],
  [{ startDate: "2027-01-01", endDate: "2027-01-12" }, "The last day has already passed. Choose today or later."],
])("returns 400 for %j", async ([terms, message], { server }) => {
  const { owner } = await createVendor(server);
  expect(await requestCreation(owner, terms)).toMatchObject({ statusCode: 400, body: { message } });
});

test.for([
  ["2027-01-14T22:59:00Z", 0],
  ["2027-01-14T23:00:00Z", 425_00],
  ["2027-01-15T22:59:00Z", 425_00],
  ["2027-01-15T23:00:00Z", 0],
])("at %s a promotion for the Lagos day of 15 January gives %i kobo", async ([time, expectedKobo], { server }) => {
  const { vendor } = await createPromotionFixture(server, { startDate: "2027-01-15", endDate: "2027-01-15" });
  server.clock.setTime(time);
  expect(await quoteDiscountKobo(server, vendor)).toBe(expectedKobo);
});

test.for([
  [["pause"], 0],
  [["pause", "resume"], 425_00],
  [["end"], 0],
])("after %j the discount is %i kobo", async ([actions, expectedKobo], { server }) => {
  const { vendor, owner, url } = await createPromotionFixture(server);
  for (const action of actions) await owner.post(`${url}/${action}`);
  expect(await quoteDiscountKobo(server, vendor)).toBe(expectedKobo);
});

test("returns 409 when resuming an ended promotion", async ({ server }) => {
  const { owner, url } = await createPromotionFixture(server);
  await owner.post(`${url}/end`);
  expect(await owner.request("POST", `${url}/resume`)).toMatchObject({ statusCode: 409 });
});

test("lists an ended promotion under isEnded", async ({ server }) => {
  const { owner, url } = await createPromotionFixture(server);
  await requestCreation(owner, { code: "SUYA" });
  await owner.post(`${url}/end`);
  expect(await listPromotions(owner, { isEnded: true })).toMatchObject([{ code: "JOLLOF", status: "ended" }]);
});

test.for([
  ["pause", 409],
  ["end", 200],
])("reusing a code after %s returns %i", async ([action, statusCode], { server }) => {
  const { owner, url } = await createPromotionFixture(server);
  await owner.post(`${url}/${action}`);
  expect(await requestCreation(owner)).toMatchObject({ statusCode });
});

test("only one of two concurrent promotions gets a code", async ({ server }) => {
  const { owner } = await createVendor(server);
  const responses = await Promise.all([requestCreation(owner), requestCreation(owner)]);
  expect(listStatusCodes(responses)).toEqual([200, 409]);
});

test("returns 409 for the 51st unended promotion", async ({ server }) => {
  const { owner } = await createVendor(server);
  await Promise.all(Array.from({ length: 50 }, () => requestCreation(owner, { code: null })));
  expect(await requestCreation(owner)).toMatchObject({ statusCode: 409, body: { code: "too_many_promotions" } });
});

test("a promotion that reaches maxUseCount is used up", async ({ server }) => {
  const { vendor, owner } = await createPromotionFixture(server, { maxUseCount: 1 });
  await createOrderFixture(server, { vendor, promoCode: "JOLLOF" });
  expect(await listPromotions(owner)).toMatchObject([{ status: "used_up", useCount: 1 }]);
});

test("useCount omits a cancelled order", async ({ server }) => {
  const { vendor, owner } = await createPromotionFixture(server, { maxUseCount: 1 });
  const { customer, order } = await createOrderFixture(server, { vendor, promoCode: "JOLLOF" });
  await customer.post(`/orders/${order.id}/cancel`);
  expect(await listPromotions(owner)).toMatchObject([{ status: "running", useCount: 0 }]);
});

test("two vendors with the same code each list only their own promotion", async ({ server }) => {
  await createPromotionFixture(server);
  const { owner } = await createPromotionFixture(server, { value: 25 });
  expect(await listPromotions(owner)).toMatchObject([{ value: 25 }]);
});

test.for(["pause", "resume", "end"])("%s returns 404 for another vendor's promotion", async (action, { server }) => {
  const { url } = await createPromotionFixture(server);
  const { owner } = await createVendor(server);
  expect(await owner.request("POST", `${url}/${action}`)).toMatchObject({ statusCode: 404 });
});
