import { createOrderFixture } from "@kawo/server/test/orderFixtures.js";
import { getButton, openTab, tapButton } from "../test/actions.js";
import { test } from "../test/fixtures.js";
import { saveScreenshot, seedDemo } from "../test/screenshots.js";

test("vendor orders", async ({ server, openApp }) => {
  const { vendor, rider } = await seedDemo(server);
  await createOrderFixture(server, { vendor, rider, stage: "delivered" });
  const page = await openApp(vendor.owner);
  await getButton(page, "Past orders").waitFor();
  await saveScreenshot(page, "vendor-orders-empty");
  await tapButton(page, "Past orders");
  await saveScreenshot(page, "vendor-past-orders");
  await tapButton(page, "Back");

  for (const stage of ["assigned", "preparing", "accepted", "placed", "placed"]) {
    await createOrderFixture(server, { vendor, rider, stage, paymentMethod: "online" });
  }
  await saveScreenshot(page, "vendor-orders-new");
  await getButton(page, "Reject").first().click();
  await saveScreenshot(page, "vendor-reject");
  await tapButton(page, "Close");
  await openTab(page, "Preparing");
  await saveScreenshot(page, "vendor-orders-preparing");
  await openTab(page, "Ready");
  await tapButton(page, /^More for order/);
  await saveScreenshot(page, "vendor-order");
});
