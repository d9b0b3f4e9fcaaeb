import { insertPromotion } from "@kawo/dev/seed/insertRecords.js";
import { createCustomer, createItem, createVendor } from "@kawo/server/test/accountFixtures.js";
import { createOrderFixture, listRows } from "@kawo/server/test/orderFixtures.js";
import {
  addItemToCart,
  answerCheckout,
  answerDialog,
  getButton,
  getField,
  getLabelled,
  getText,
  openCheckout,
  openOrder,
  openTab,
  tapButton,
} from "./test/actions.js";
import { expect, test } from "./test/fixtures.js";

const chooseCash = (page) => page.getByRole("radio", { name: /^Cash/ }).click();

test("Place Order is disabled until the total is visible at 320 × 568", async ({ server, openApp }) => {
  const vendor = await createVendor(server);
  const page = await openApp(await createCustomer(server), { viewport: { width: 320, height: 568 } });
  let releaseQuote;
  const quoteRelease = new Promise((resolve) => (releaseQuote = resolve));
  await page.route("**/orders/quote", (route) => quoteRelease.then(() => route.continue()));

  await openCheckout(page, vendor);
  await expect(getButton(page, "Place Order")).toBeDisabled();

  releaseQuote();
  await expect(getButton(page, "Place Order, ₦5,262.50")).toBeEnabled();
  await expect(getButton(page, "Place Order, ₦5,262.50")).toBeInViewport({ ratio: 1 });
});

test("a price that changed after checkout opened must be reconfirmed", async ({ server, openApp }) => {
  const vendor = await createVendor(server);
  const page = await openApp(await createCustomer(server));
  await openCheckout(page, vendor);
  await chooseCash(page);
  await page.route("**/orders", async (route) => {
    await server.database.updateTable("items").set({ priceKobo: 5_000_00 }).execute();
    await route.continue();
  });

  await tapButton(page, "Place Order, ₦5,262.50");
  await answerDialog(page, "Order for ₦6,050.00");
  await expect.poll(() => listRows(server, "orders")).toMatchObject([{ totalKobo: 6_050_00 }]);
});

test("retrying after a lost response creates one order", async ({ server, openApp }) => {
  const vendor = await createVendor(server);
  const page = await openApp(await createCustomer(server));
  await openCheckout(page, vendor);
  await chooseCash(page);
  await page.route("**/orders", (route) => route.fetch().then(() => route.abort()), { times: 1 });

  await tapButton(page, "Place Order, ₦5,262.50");
  await answerDialog(page, "Try again");
  await expect(getText(page, "Waiting for the vendor")).toBeVisible();
  expect(await listRows(server, "orders")).toHaveLength(1);
});

test("a required option adds its price to the line", async ({ server, openApp }) => {
  const choices = [{ id: "turkey", name: "Turkey", priceKobo: 1_500_00 }];
  await createVendor(server, {
    item: { options: [{ id: "protein", name: "Protein", minCount: 1, maxCount: 1, choices }] },
  });
  const page = await openApp(await createCustomer(server));
  await tapButton(page, /^Iya Bisi Kitchen/);
  await tapButton(page, /^Party jollof rice/);
  await expect(getButton(page, /^Add to cart/)).toBeDisabled();

  await page.getByRole("radio", { name: /^Turkey/ }).click();
  await expect(getButton(page, "Add to cart, ₦5,750.00")).toBeEnabled();
});

test("the cart names the amount missing for the zone's minimum", async ({ server, openApp }) => {
  const vendor = await createVendor(server, { zone: { minOrderKobo: 5_000_00 } });
  const page = await openApp(await createCustomer(server));
  await addItemToCart(page, vendor);
  await tapButton(page, /^View cart/);
  await expect(getText(page, "Add ₦750.00 more to order from this vendor.")).toBeVisible();
  await expect(getButton(page, /^Checkout/)).toBeDisabled();
});

test("a promo code lowers the total", async ({ server, openApp }) => {
  const vendor = await createVendor(server);
  await insertPromotion(server, { vendorId: vendor.id, code: "WELCOME", type: "fixed", value: 1_000_00 });
  const page = await openApp(await createCustomer(server));
  await addItemToCart(page, vendor);
  await tapButton(page, /^View cart/);
  await getField(page, "Promo code").fill("welcome");
  await tapButton(page, "Apply");
  await expect(getLabelled(page, "Total ₦4,262.50")).toBeVisible();
});

test("points buy a voucher that the cart applies", async ({ server, openApp }) => {
  const vendor = await createVendor(server, { item: { priceKobo: 50_000_00 } });
  const { customer } = await createOrderFixture(server, { vendor, paymentMethod: "online", stage: "delivered" });
  const page = await openApp(customer);
  await openTab(page, "Rewards");
  await tapButton(page, "₦500.00 off, 500 points");
  await answerDialog(page, "Get voucher");

  await openTab(page, "Home");
  await addItemToCart(page, vendor);
  await tapButton(page, /^View cart/);
  await tapButton(page, /^Use a voucher/);
  await page.getByRole("radio", { name: /^₦500.00 off/ }).click();
  await expect(getLabelled(page, "Voucher −₦500.00")).toBeVisible();
});

test("after a restart, a deleted item is named and removable and the rest can be ordered", async ({
  server,
  openApp,
}) => {
  const vendor = await createVendor(server);
  const drink = await createItem(server, vendor, { name: "Zobo" });
  const page = await openApp(await createCustomer(server));
  await addItemToCart(page, vendor);
  await tapButton(page, /^Zobo/);
  await tapButton(page, /^Add to cart/);
  await server.database.deleteFrom("items").where("id", "=", drink.id).execute();

  await page.reload();
  await tapButton(page, "Cart, 2 items");
  await expect(getText(page, "No longer sold")).toBeVisible();
  await tapButton(page, "Remove Zobo");
  await expect(getButton(page, "Checkout, ₦5,262.50")).toBeEnabled();
});

test("an unpaid order can be paid later from Orders", async ({ server, openApp }) => {
  const { customer, order } = await createOrderFixture(server, { paymentMethod: "online", stage: "pending_payment" });
  const page = await openApp(customer);
  await openOrder(page, order);
  await tapButton(page, /^Pay now/);
  await answerCheckout(page, "Pay");
  await expect(getText(page, "Paid")).toBeVisible();
});

test("with Paystack down, the customer is told and can pay cash", async ({ server, openApp }) => {
  const vendor = await createVendor(server);
  const page = await openApp(await createCustomer(server));
  server.fakePaystack.failRequests({ failure: 500 });
  await openCheckout(page, vendor);
  await tapButton(page, "Place Order, ₦5,262.50");
  await expect(page.getByRole("alertdialog")).toContainText("Card and transfer payments aren't working right now.");

  await answerDialog(page, "OK");
  await tapButton(page, "Switch to cash");
  await expect(getText(page, "Cash due")).toBeVisible();
});
