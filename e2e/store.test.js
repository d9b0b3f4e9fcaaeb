import path from "node:path";
import { insertPromotion } from "@kawo/dev/seed/insertRecords.js";
import { createStaffMember, createUser, createVendor } from "@kawo/server/test/accountFixtures.js";
import { createOrderFixture } from "@kawo/server/test/orderFixtures.js";
import { answerDialog, getButton, getField, getLabelled, getText, openTab, tapButton } from "./test/actions.js";
import { test as baseTest, expect } from "./test/fixtures.js";

const IMAGE_PATH = path.resolve(import.meta.dirname, "../mobile/assets/markers/vendor.png");

const test = baseTest.extend({
  vendor: async ({ server }, provide) => provide(await createVendor(server)),

  /** The owner's app, on the Store tab. */
  page: async ({ vendor, openApp }, provide) => {
    const page = await openApp(vendor.owner);
    await openTab(page, "Store");
    await provide(page);
  },
});

async function openZoneEditor(page) {
  await tapButton(page, /^Delivery zones/);
  await tapButton(page, /^Yaba/);
}

test("the profile saves an uploaded logo", async ({ page, vendor }) => {
  page.on("filechooser", (fileChooser) => fileChooser.setFiles(IMAGE_PATH));
  await tapButton(page, "Edit shop profile");
  await tapButton(page, "Choose a photo");
  await expect(getButton(page, "Remove photo")).toBeVisible();
  await tapButton(page, "Save profile");
  await expect.poll(() => vendor.owner.get("/vendor/store")).toMatchObject({ logoId: expect.any(String) });
});

test("Undo reverts a drag that made the edges cross", async ({ page }) => {
  await openZoneEditor(page);
  await page.getByRole("img", { name: "Corner 1" }).hover();
  await page.mouse.down();
  await page.mouse.move(380, 330, { steps: 5 });
  await page.mouse.up();
  await expect(getText(page, /edges cross/)).toBeVisible();
  await tapButton(page, "Undo");
  await expect(getText(page, /edges cross/)).toBeHidden();
});

test("a road distance replaces a zone's shape", async ({ page, vendor }) => {
  await openZoneEditor(page);
  await tapButton(page, "Clear all corners");
  await tapButton(page, "By distance");
  await tapButton(page, "Decrease distance");
  await tapButton(page, "Draw this zone");
  await tapButton(page, "Save zone");
  await expect(getText(page, "Zone saved")).toBeVisible();
  const suggestion = await vendor.owner.post("/vendor/zones/suggestion", { distanceKm: 2 });
  expect(await vendor.owner.get("/vendor/zones")).toMatchObject([suggestion]);
});

test("leaving a changed shape asks for confirmation", async ({ page }) => {
  await openZoneEditor(page);
  await tapButton(page, "Clear all corners");
  await tapButton(page, "Back");
  await expect(page.getByRole("alertdialog")).toContainText("Discard your changes?");
});

test("deleting the last zone restores the checklist", async ({ page }) => {
  await tapButton(page, /^Delivery zones/);
  await tapButton(page, "Delete Yaba");
  await answerDialog(page, "Delete");
  await tapButton(page, "Back");
  await expect(getButton(page, "Draw a delivery zone")).toBeVisible();
});

test('"Closed now" applies without saving the hours', async ({ page, vendor }) => {
  await tapButton(page, /^Opening hours/);
  await page.getByRole("switch", { name: "Closed now" }).click();
  await expect.poll(() => vendor.owner.get("/vendor/store")).toMatchObject({ isOpen: false });
});

test("the promotion form saves a code, Lagos dates and limits", async ({ page, vendor }) => {
  await tapButton(page, /^Promotions/);
  await tapButton(page, "New promotion");
  await page.getByRole("radio", { name: "Free delivery" }).click();
  await getField(page, "Code (optional)").fill("sallah");
  await tapButton(page, /^First day/);
  await getField(page, "First day").fill("2099-03-01");
  await tapButton(page, "Done");
  await page.getByRole("checkbox", { name: "Run until I end it" }).click();
  await getField(page, "Total uses").fill("50");
  await tapButton(page, "Create promotion");
  await expect(getText(page, "Starts on 1 March 2099 · Ends on 7 March 2099")).toBeVisible();
  const { rows } = await vendor.owner.get("/vendor/promotions");
  expect(rows).toMatchObject([{ type: "freeDelivery", code: "SALLAH", maxUseCount: 50 }]);
});

test("each promotion type keeps its own typed value", async ({ page }) => {
  await tapButton(page, /^Promotions/);
  await tapButton(page, "New promotion");
  await getField(page, "Percent off").fill("15");
  await page.getByRole("radio", { name: "₦ off" }).click();
  await expect(getField(page, "Amount off")).toHaveValue("");
  await page.getByRole("radio", { name: "% off" }).click();
  await expect(getField(page, "Percent off")).toHaveValue("15");
});

test("a running promotion is paused", async ({ server, page, vendor }) => {
  await insertPromotion(server, { vendorId: vendor.id, type: "percent", value: 10 });
  await tapButton(page, /^Promotions/);
  await tapButton(page, "Pause");
  await expect(getText(page, "Paused")).toBeVisible();
});

test("a paused promotion is resumed", async ({ server, page, vendor }) => {
  await insertPromotion(server, { vendorId: vendor.id, type: "percent", value: 10, active: false });
  await tapButton(page, /^Promotions/);
  await tapButton(page, "Resume");
  await expect(getText(page, "Running")).toBeVisible();
});

test("an ended promotion moves to the Ended tab", async ({ server, page, vendor }) => {
  await insertPromotion(server, { vendorId: vendor.id, type: "percent", value: 10 });
  await tapButton(page, /^Promotions/);
  await tapButton(page, "End");
  await answerDialog(page, "End now");
  await openTab(page, "Ended");
  await expect(getText(page, "Ended today")).toBeVisible();
});

test("Sales updates when an order is delivered", async ({ server, page, vendor }) => {
  await tapButton(page, /^Sales/);
  await expect(getText(page, "No sales in these 7 days")).toBeVisible();
  await createOrderFixture(server, { vendor, stage: "delivered" });
  await expect(getLabelled(page, "7-day total ₦4,250.00")).toBeVisible();
});

test("the owner adds a staff member by email", async ({ server, page }) => {
  const { email } = await createUser(server, { name: "Kemi Bakare" });
  await tapButton(page, /^Staff/);
  await tapButton(page, "Add staff");
  await getField(page, "Their email").fill(email);
  await tapButton(page, "Add to shop");
  await expect(getButton(page, "Remove Kemi Bakare")).toBeVisible();
});

test("a removed staff member's app switches to the customer role", async ({ server, page, vendor, openApp }) => {
  const staffPage = await openApp(await createStaffMember(server, vendor));
  await openTab(staffPage, "Store");
  await tapButton(page, /^Staff/);
  await tapButton(page, "Remove Kemi Bakare");
  await answerDialog(page, "Remove");
  await expect(staffPage.getByRole("tab", { name: "Home" })).toBeVisible();
});

test("the Store tab hides money and staff from a staff member", async ({ server, vendor, openApp }) => {
  const staffPage = await openApp(await createStaffMember(server, vendor));
  await openTab(staffPage, "Store");
  await expect(getButton(staffPage, /^Promotions/)).toBeVisible();
  await expect(getButton(staffPage, /^(Sales|Statement|Staff)/)).toHaveCount(0);
});

test("a staff member leaves the shop", async ({ server, vendor, openApp }) => {
  const staffPage = await openApp(await createStaffMember(server, vendor));
  await openTab(staffPage, "Store");
  await tapButton(staffPage, "Leave this shop");
  await answerDialog(staffPage, "Leave");
  await expect(staffPage.getByRole("tab", { name: "Home" })).toBeVisible();
});
