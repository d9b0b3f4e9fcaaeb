import { insertVendor } from "@kawo/dev/seed/insertRecords.js";
import { createCustomer, createUser, POINTS } from "@kawo/server/test/accountFixtures.js";
import { getButton, getField, getText, openCheckout, openTab, tapButton } from "./test/actions.js";
import { addCatalogueItem } from "./test/catalogueActions.js";
import { expect, test } from "./test/fixtures.js";

// Screen positions around the shop's marker, which is in the middle of the visible map.
const CORNER_POSITIONS = [
  [90, 220],
  [300, 220],
  [300, 440],
  [90, 440],
];

test("an empty approved vendor sets up through the screens and receives an order", async ({ server, openApp }) => {
  const owner = await createUser(server, { name: "Ngozi Eze" });
  const application = { ...POINTS.vendor, name: "Ngozi Foods", category: "restaurant", addressLine: "3 Sabo Road" };
  await insertVendor(server, { ...application, owner, zones: [] });
  const page = await openApp(owner);
  await tapButton(page, /^Finish setting up your shop/);

  await test.step("edit the profile", async () => {
    await tapButton(page, "Edit shop profile");
    await getField(page, "Shop name").fill("Mama Ngozi Buka");
    await getField(page, "Usual prep time (minutes)").fill("35");
    await tapButton(page, "Save profile");
  });

  await test.step("add an item", async () => {
    await tapButton(page, "Add your first item");
    await addCatalogueItem(page, { sectionName: "Soups", name: "Egusi soup", price: "4,000" });
    await openTab(page, "Store");
    await expect(getButton(page, "Add your first item, done")).toBeVisible();
  });

  await test.step("draw a zone", async () => {
    await tapButton(page, "Draw a delivery zone");
    await getField(page, "Zone name").fill("Yaba");
    await getField(page, "Delivery fee").fill("700");
    await getField(page, "Minimum order").fill("2,000");
    for (const [x, y] of CORNER_POSITIONS) await page.getByRole("application").click({ position: { x, y } });
    await tapButton(page, "Save zone");
  });

  await test.step("open for 24 hours on every day", async () => {
    await tapButton(page, "Set your opening hours");
    await page.getByRole("switch", { name: "Open on Monday" }).click();
    await tapButton(page, "Monday closes, 8:00 pm");
    await getField(page, "Monday closes").fill("08:00");
    await tapButton(page, "Done");
    await tapButton(page, "Copy to all days from Monday");
    await tapButton(page, "Save hours");
    await expect(getButton(page, "Edit shop profile")).toBeVisible();
    await expect(getText(page, "Finish setting up")).toBeHidden();
  });

  await test.step("create a promotion", async () => {
    await tapButton(page, /^Promotions/);
    await tapButton(page, "New promotion");
    await getField(page, "Percent off").fill("10");
    await tapButton(page, "Create promotion");
    await expect(getText(page, "Running")).toBeVisible();
    await tapButton(page, "Back");
    await openTab(page, "Orders");
  });

  await test.step("a customer inside the zone orders", async () => {
    const customerPage = await openApp(await createCustomer(server));
    await openCheckout(customerPage, { name: "Mama Ngozi Buka", item: { name: "Egusi soup" } });
    await customerPage.getByRole("radio", { name: /^Cash/ }).click();
    // ₦4,000 + ₦700 delivery + ₦200 service − ₦400 promotion.
    await tapButton(customerPage, "Place Order, ₦4,500.00");
  });

  await expect(getButton(page, "Accept")).toBeVisible();
});
