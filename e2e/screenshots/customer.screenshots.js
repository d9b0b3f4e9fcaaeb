import { moveAlongRoute } from "@kawo/dev/simulator/moveAlongRoute.js";
import { POINTS } from "@kawo/server/test/accountFixtures.js";
import { advanceOrder, createOrderFixture } from "@kawo/server/test/orderFixtures.js";
import { answerCheckout, getField, getText, openOrder, openTab, signIn, tapButton } from "../test/actions.js";
import { test } from "../test/fixtures.js";
import { saveScreenshot, seedDemo } from "../test/screenshots.js";

test("new account", async ({ openApp }) => {
  const page = await openApp();
  await getText(page, "Kawo").waitFor();
  await saveScreenshot(page, "shared-sign-in");
  await signIn(page, "ngozi@kawo.test");
  await getField(page, "Full name").fill("Oluwadamilare Adebayo-Williams");
  await tapButton(page, "Create account");
  await saveScreenshot(page, "shared-welcome");
  await getField(page, "Phone number").fill("0801 234 5678");
  await tapButton(page, "Create account");
  for (const tabName of ["Orders", "Rewards", "Home"]) {
    await openTab(page, tabName);
    await saveScreenshot(page, `customer-${tabName.toLowerCase()}-empty`);
  }

  await tapButton(page, "Add your address");
  await saveScreenshot(page, "customer-address-start");
  await page.getByRole("searchbox").fill("surulere");
  await getText(page, "Surulere").first().waitFor();
  await saveScreenshot(page, "customer-address-search");
  await getText(page, "Surulere").first().click();
  await saveScreenshot(page, "customer-address-pin");
  await tapButton(page, "Confirm this spot");
  await getField(page, "House number and street").fill("22 Adeniran Ogunsanya Street, Surulere");
  await page.getByRole("radio", { name: "Home" }).click();
  await saveScreenshot(page, "customer-address-details");
  await tapButton(page, "Save address");
  await saveScreenshot(page, "customer-home-unserved");

  await openTab(page, "Account");
  await saveScreenshot(page, "shared-account");
  for (const [label, name] of [
    ["Addresses", "customer-addresses"],
    ["Edit profile", "shared-profile"],
    ["About Kawo", "shared-about"],
  ]) {
    await tapButton(page, label);
    await saveScreenshot(page, name);
    await tapButton(page, "Back");
  }
});

test("shopping", async ({ server, openApp }) => {
  const page = await openApp((await seedDemo(server)).customer);
  await getText(page, "Open near you").waitFor();
  await saveScreenshot(page, "customer-home");
  await tapButton(page, "Search");
  await page.getByRole("searchbox").fill("rice");
  await getText(page, "Iya Bisi Kitchen").waitFor();
  await saveScreenshot(page, "customer-search");
  await tapButton(page, /^Iya Bisi Kitchen/);
  await tapButton(page, /^Party jollof rice/);
  await page.getByRole("dialog").getByRole("radio").first().click();
  await saveScreenshot(page, "customer-options");
  await tapButton(page, /^Add to cart/);
  await saveScreenshot(page, "customer-vendor");
  await tapButton(page, /^View cart/);
  await tapButton(page, /^Use a voucher/);
  await page.getByRole("radio", { name: /off/ }).click();
  await saveScreenshot(page, "customer-cart");
  await tapButton(page, /^Checkout/);
  await saveScreenshot(page, "customer-checkout");
  await tapButton(page, /^Place Order/);
  await answerCheckout(page, "Decline");
  await saveScreenshot(page, "customer-payment-declined");
  await tapButton(page, "Switch to cash");
  await saveScreenshot(page, "customer-tracking-placed");
});

test("orders", async ({ server, openApp }) => {
  const { customer, vendor, rider } = await seedDemo(server);
  const lines = [{ itemId: vendor.item.id, quantity: 12 }];
  const fixture = await createOrderFixture(server, {
    customer,
    vendor,
    rider,
    lines,
    paymentMethod: "online",
    stage: "picked_up",
  });
  await rider.post("/rider/location", { ...POINTS.vendor, recordedAt: new Date(Date.now() - 60_000) });
  const tracking = await rider.get(`/orders/${fixture.order.id}/tracking`);
  await rider.post("/rider/location", { ...moveAlongRoute(tracking, 300), recordedAt: new Date() });

  const page = await openApp(customer);
  await openOrder(page, fixture.order);
  await saveScreenshot(page, "customer-tracking");
  await page.context().setOffline(true);
  await saveScreenshot(page, "customer-tracking-offline");
  await page.context().setOffline(false);

  await advanceOrder(server, fixture, "delivered");
  await getText(page, "Receipt").waitFor();
  await saveScreenshot(page, "customer-order-details");
  await tapButton(page, "Save as a favourite");
  await customer.post(`/orders/${fixture.order.id}/review`, { rating: 5, comment: "Still hot when it arrived." });
  await customer.post("/rewards/redeem", { rewardId: "voucher500" });
  await createOrderFixture(server, { customer, vendor });
  await tapButton(page, "Back");
  await saveScreenshot(page, "customer-orders");
  await openTab(page, "Rewards");
  await saveScreenshot(page, "customer-rewards");
  await openTab(page, "Home");
  await saveScreenshot(page, "customer-home-returning");
  await tapButton(page, /^Iya Bisi Kitchen/);
  await tapButton(page, /^Reviews/);
  await saveScreenshot(page, "customer-reviews");
});
