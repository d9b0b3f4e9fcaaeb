import { createCustomer, createUser, createVendor } from "@kawo/server/test/accountFixtures.js";
import { createOrderFixture, createOrderWithDrink } from "@kawo/server/test/orderFixtures.js";
import {
  addItemToCart,
  answerDialog,
  getButton,
  getLabelled,
  getText,
  openCheckout,
  openTab,
  saveNewAddress,
  tapButton,
} from "../test/actions.js";
import { expect, test } from "../test/fixtures.js";

test("acceptance 2: Home lists a vendor only for an address inside its zone", async ({ server, openApp }) => {
  await createVendor(server);
  const page = await openApp(await createUser(server));
  await tapButton(page, "Add your address");
  await saveNewAddress(page, { area: "Yaba", label: "Home" });
  await expect(getButton(page, /^Iya Bisi Kitchen/)).toBeVisible();

  await tapButton(page, /^Deliver to Home/);
  await tapButton(page, "Add an address");
  await saveNewAddress(page, { area: "Lekki Phase 1", label: "Work" });
  await expect(getText(page, "Not yet in your area")).toBeVisible();
});

test("acceptance 3: an item from another vendor offers to clear the cart", async ({ server, openApp }) => {
  const firstVendor = await createVendor(server);
  const secondVendor = await createVendor(server, {
    name: "Mallam Suya Spot",
    item: { name: "Suya", priceKobo: 2_000_00 },
  });
  const page = await openApp(await createCustomer(server));
  await addItemToCart(page, firstVendor);
  await tapButton(page, "Back");

  await addItemToCart(page, secondVendor);
  await answerDialog(page, "Clear cart and add");
  await expect(getButton(page, "View cart · 1 item, ₦2,000.00")).toBeVisible();
});

test("acceptance 4: ₦12,000 with an ₦800 fee totals ₦13,300", async ({ server, openApp }) => {
  const vendor = await createVendor(server, { item: { priceKobo: 12_000_00 } });
  const page = await openApp(await createCustomer(server));
  await openCheckout(page, vendor);
  await expect(getLabelled(page, "Service fee ₦500.00")).toBeVisible();
  await expect(getLabelled(page, "Total ₦13,300.00")).toBeVisible();
});

test("acceptance 5: cash is disabled, with a reason, for a ₦60,000 total", async ({ server, openApp }) => {
  const vendor = await createVendor(server, { item: { priceKobo: 58_700_00 } });
  const page = await openApp(await createCustomer(server));
  await openCheckout(page, vendor);
  await expect(getLabelled(page, "Total ₦60,000.00")).toBeVisible();
  await expect(page.getByRole("radio", { name: /^Cash/ })).toBeDisabled();
  await expect(getText(page, "Cash is for totals up to ₦50,000.00.")).toBeVisible();
});

test("acceptance 9: Reorder refills the cart and lists the item that is out of stock", async ({ server, openApp }) => {
  const vendor = await createVendor(server);
  const { customer, drink } = await createOrderWithDrink(server, { vendor, stage: "delivered" });
  await server.database.updateTable("items").set({ inStock: false }).where("id", "=", drink.id).execute();

  const page = await openApp(customer);
  await openTab(page, "Orders");
  await tapButton(page, "Reorder");
  await expect(page.getByRole("alertdialog")).toContainText("Zobo: out of stock");
  await answerDialog(page, "OK");
  await expect(getText(page, "Party jollof rice")).toBeVisible();
  await expect(getLabelled(page, "Subtotal ₦4,250.00")).toBeVisible();
});

test("acceptance 11: offline, cached orders show and Place Order is disabled", async ({ server, openApp }) => {
  const { customer, vendor, order } = await createOrderFixture(server, { stage: "delivered" });
  const page = await openApp(customer);
  await openCheckout(page, vendor);
  await expect(getButton(page, /^Place Order/)).toBeEnabled();

  await page.context().setOffline(true);
  await expect(getText(page, /^You're offline/)).toBeVisible();
  await expect(getButton(page, /^Place Order/)).toBeDisabled();

  for (const screenTitle of ["Checkout", "Cart", vendor.name]) {
    await expect(page.getByRole("heading", { name: screenTitle })).toBeVisible();
    await tapButton(page, "Back");
  }
  await openTab(page, "Orders");
  await expect(getButton(page, new RegExp(`#${order.number}`))).toBeVisible();
});
