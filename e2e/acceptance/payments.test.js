import { createCustomer, createVendor } from "@kawo/server/test/accountFixtures.js";
import { createOrderFixture } from "@kawo/server/test/orderFixtures.js";
import { answerCheckout, getButton, getLabelled, getText, openCheckout, openTab, tapButton } from "../test/actions.js";
import { expect, test } from "../test/fixtures.js";

async function placeOnlineOrder(server, openApp) {
  const vendor = await createVendor(server);
  const page = await openApp(await createCustomer(server));
  await openCheckout(page, vendor);
  await tapButton(page, "Place Order, ₦5,262.50");
  return page;
}

test("acceptance 6: an order unanswered for 5 minutes is rejected and refunded", async ({ server, openApp }) => {
  const page = await placeOnlineOrder(server, openApp);
  await answerCheckout(page, "Pay");
  await expect(getText(page, "Waiting for the vendor")).toBeVisible();

  await server.advanceClock({ minutes: 5 });
  await expect(getText(page, "Rejected")).toBeVisible();
  await expect(getText(page, "Refunded ₦5,262.50")).toBeVisible();
});

test("acceptance 8: a delivered ₦4,250 subtotal adds 42 points", async ({ server, openApp }) => {
  const { customer } = await createOrderFixture(server, { stage: "delivered" });
  const page = await openApp(customer);
  await openTab(page, "Rewards");
  await expect(getLabelled(page, "Balance: 42 points")).toBeVisible();
  await expect(getText(page, "+42")).toBeVisible();
});

test("acceptance 10: after a refusal the customer can retry or switch to cash", async ({ server, openApp }) => {
  const page = await placeOnlineOrder(server, openApp);
  await answerCheckout(page, "Decline");
  await expect(getText(page, "Your payment was declined")).toBeVisible();
  await expect(getText(page, "Waiting for payment")).toBeVisible();
  await expect(getButton(page, "Try again, ₦5,262.50")).toBeEnabled();

  await tapButton(page, "Switch to cash");
  await expect(getText(page, "Cash due")).toBeVisible();
});
