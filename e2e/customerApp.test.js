import { createCustomer, createItem, createVendor, POINTS } from "@kawo/server/test/accountFixtures.js";
import { createOrderFixture } from "@kawo/server/test/orderFixtures.js";
import {
  addItemToCart,
  answerDialog,
  getButton,
  getField,
  getLabelled,
  getText,
  openOrder,
  openTab,
  saveNewAddress,
  signIn,
  tapButton,
} from "./test/actions.js";
import { expect, test } from "./test/fixtures.js";

async function openAddresses(page) {
  await openTab(page, "Account");
  await tapButton(page, "Addresses");
}

/** A swipe row responds to touch events only, which Playwright sends through the DevTools protocol. */
async function swipeLeft(page, locator) {
  const { x, y, width, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (offset) => [{ x: x + width - 20 - offset, y: y + height / 2 }];
  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: getTouchPoints(0) });
  for (let offset = 20; offset <= 160; offset += 20) {
    await session.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: getTouchPoints(offset) });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

test("swiping an address deletes it", async ({ server, openApp }) => {
  const page = await openApp(await createCustomer(server));
  await openAddresses(page);
  await swipeLeft(page, getButton(page, /^Home 14 Hughes/));
  await tapButton(page, "Delete Home");
  await answerDialog(page, "Delete");
  await expect(getText(page, "No addresses yet")).toBeVisible();
});

test("dragging the map moves an address's pin", async ({ server, openApp }) => {
  const customer = await createCustomer(server);
  const page = await openApp(customer);
  await openAddresses(page);
  await tapButton(page, /^Home 14 Hughes/);
  await tapButton(page, /Move the pin/);
  await expect(getButton(page, "Confirm this spot")).toBeEnabled();

  const map = page.getByRole("application", { name: "Map" });
  const reverseGeocode = page.waitForResponse("**/places/reverse?*");
  await map.dragTo(map, { sourcePosition: { x: 100, y: 250 }, targetPosition: { x: 100, y: 450 } });
  await reverseGeocode;
  await tapButton(page, "Confirm this spot");
  await tapButton(page, "Save address");
  await expect.poll(async () => (await customer.get("/addresses"))[0].lat).toBeGreaterThan(POINTS.home.lat + 0.001);
});

test("with location denied, an address can be added by search", async ({ server, openApp }) => {
  const page = await openApp(await createCustomer(server), { settings: { locationPermission: "denied" } });
  await openAddresses(page);
  await tapButton(page, "Add an address");
  await tapButton(page, "Use my location");
  await answerDialog(page, "Not now");
  await saveNewAddress(page, { area: "Ikoyi", label: "Work" });
  await expect(getButton(page, /^Work 1 Market Road, Ikoyi/)).toBeVisible();
});

test("leaving an edited address asks before discarding it", async ({ server, openApp }) => {
  const page = await openApp(await createCustomer(server));
  await openAddresses(page);
  await tapButton(page, /^Home 14 Hughes/);
  await getField(page, "Directions (optional)").fill("Green gate");
  await tapButton(page, "Back");
  await answerDialog(page, "Keep editing");
  await expect(getField(page, "Directions (optional)")).toHaveValue("Green gate");
});

test("an item found by search can be added to the cart", async ({ server, openApp }) => {
  await createVendor(server);
  const page = await openApp(await createCustomer(server));
  await tapButton(page, "Search");
  await page.getByRole("searchbox").fill("JOLLOF");
  await tapButton(page, /^Party jollof rice/);
  await tapButton(page, /^Add to cart/);
  await expect(getButton(page, "View cart · 1 item, ₦4,250.00")).toBeVisible();
});

test("scrolling a long section loads its next page", async ({ server, openApp }) => {
  const vendor = await createVendor(server);
  for (let sortOrder = 1; sortOrder <= 25; sortOrder += 1)
    await createItem(server, vendor, { name: `Item ${sortOrder}`, sortOrder });
  const page = await openApp(await createCustomer(server));
  await tapButton(page, /^Iya Bisi Kitchen/);
  await expect(async () => {
    await getButton(page, /^Item/).last().scrollIntoViewIfNeeded();
    await expect(getButton(page, /^Item 25/)).toBeVisible({ timeout: 500 });
  }).toPass();
});

test("the customer cancels before the vendor accepts", async ({ server, openApp }) => {
  const { customer, order } = await createOrderFixture(server);
  const page = await openApp(customer);
  await openOrder(page, order);
  await tapButton(page, "Cancel order");
  await answerDialog(page, "Cancel order");
  await expect(getText(page, "Cancelled")).toBeVisible();
});

test("a favourite order is reordered from Home in one tap", async ({ server, openApp }) => {
  const { customer, order } = await createOrderFixture(server, { stage: "delivered" });
  const page = await openApp(customer);
  await openOrder(page, order);
  await tapButton(page, "Save as a favourite");
  await tapButton(page, "Back");
  await openTab(page, "Home");
  await tapButton(page, "Reorder");
  await expect(getLabelled(page, "Total ₦5,262.50")).toBeVisible();
});

test("a rating appears in the vendor's reviews", async ({ server, openApp }) => {
  const { customer, order } = await createOrderFixture(server, { stage: "delivered" });
  const page = await openApp(customer);
  await openOrder(page, order);
  await page.getByRole("radio", { name: "4 stars" }).click();
  await getField(page, "Tell others more (optional)").fill("Still hot");
  await tapButton(page, "Send rating");
  await expect(getText(page, "Your rating")).toBeVisible();

  await tapButton(page, "Back");
  await openTab(page, "Home");
  await tapButton(page, /^Iya Bisi Kitchen/);
  await tapButton(page, "Reviews: 4.0 (1)");
  await expect(getText(page, "Still hot")).toBeVisible();
});

test("the next user sees none of the last one's orders, addresses or cart offline", async ({ server, openApp }) => {
  const { customer, vendor, order } = await createOrderFixture(server);
  const nextCustomer = await createCustomer(server, { name: "Ngozi Eze" });
  await nextCustomer.delete(`/addresses/${nextCustomer.address.id}`);
  const page = await openApp(customer);
  await addItemToCart(page, vendor);
  await tapButton(page, "Back");
  await openTab(page, "Account");
  await tapButton(page, "Sign out");
  await answerDialog(page, "Sign out");

  await page.route(/\/(orders|addresses)/, (route) => route.abort());
  await signIn(page, nextCustomer.email);
  await expect(getButton(page, "Cart, 0 items")).toBeVisible();
  await page.context().setOffline(true);
  await openTab(page, "Orders");
  await expect(getText(page, "No connection")).toBeVisible();

  const pageAndStorage = await page.evaluate(() => document.body.textContent + JSON.stringify(window.sessionStorage));
  expect(pageAndStorage).not.toMatch(new RegExp(`${order.number}|Hughes|jollof rice`));
});
