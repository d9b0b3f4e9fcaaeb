import { createStaffMember, createVendor } from "@kawo/server/test/accountFixtures.js";
import { createOrderFixture } from "@kawo/server/test/orderFixtures.js";
import { answerDialog, openTab, tapButton } from "../test/actions.js";
import { test } from "../test/fixtures.js";
import { saveScreenshot, seedDemo } from "../test/screenshots.js";

test("store set-up", async ({ server, openApp }) => {
  const vendor = await createVendor(server, { zones: [], hours: null });
  const page = await openApp(vendor.owner);
  await page.getByText("Finish setting up your shop").waitFor();
  await saveScreenshot(page, "store-setup-banner");
  await openTab(page, "Store");
  await saveScreenshot(page, "store-checklist");
  await tapButton(page, "Draw a delivery zone");
  await saveScreenshot(page, "store-zone-new");
  await tapButton(page, "By distance");
  await saveScreenshot(page, "store-zone-distance");
  await tapButton(page, "Draw this zone");
  await saveScreenshot(page, "store-zone-suggested");
  await tapButton(page, "Undo");
  await tapButton(page, "Save zone");
  await saveScreenshot(page, "store-zone-errors");
});

test("store", async ({ server, openApp }) => {
  const { vendor, rider } = await seedDemo(server);
  const promotion = { type: "freeDelivery", code: "WELCOME", startDate: "2025-01-01" };
  await vendor.owner.post("/vendor/promotions", { ...promotion, maxUseCount: 100, maxUsesPerCustomer: 1 });
  await createStaffMember(server, vendor, { email: "kemi.bakare@kawo.test" });
  for (const quantity of [1, 3, 2]) {
    await server.advanceClock({ days: 1 });
    const lines = [{ itemId: vendor.item.id, quantity }];
    await createOrderFixture(server, { vendor, rider, lines, paymentMethod: "online", stage: "delivered" });
  }

  const page = await openApp(vendor.owner);
  await openTab(page, "Store");
  await saveScreenshot(page, "store");
  for (const [buttonName, screenshotName] of [
    ["Edit shop profile", "store-profile"],
    [/^Opening hours/, "store-hours"],
    [/^Sales/, "store-sales"],
    [/^Statement/, "store-statement"],
  ]) {
    await tapButton(page, buttonName);
    await saveScreenshot(page, screenshotName);
    await tapButton(page, "Back");
  }

  await tapButton(page, /^Delivery zones/);
  await saveScreenshot(page, "store-zones");
  await tapButton(page, /^Yaba and Ebute Metta/);
  await saveScreenshot(page, "store-zone-editor");
  await tapButton(page, "Back");
  await tapButton(page, "Back");

  await tapButton(page, /^Promotions/);
  await saveScreenshot(page, "store-promotions");
  await tapButton(page, "New promotion");
  await page.getByRole("checkbox", { name: "Run until I end it" }).click();
  await saveScreenshot(page, "store-promotion-new");
  await tapButton(page, "Back");
  await answerDialog(page, "Discard");
  await tapButton(page, "Back");

  await tapButton(page, /^Staff/);
  await saveScreenshot(page, "store-staff");
  await tapButton(page, "Add staff");
  await saveScreenshot(page, "store-staff-add");
});
