// Screens below the top one stay in the page, hidden from assistive technology. These locators skip them.
const EXPOSED_ELEMENTS = ':not([aria-hidden="true"] *)';

/** Finds a button by its whole label, or by a pattern. */
export function getButton(scope, name) {
  return scope.getByRole("button", { name, exact: true });
}

export function getField(scope, name) {
  return scope.getByRole("textbox", { name, exact: true });
}

/** Finds an element on the top screen by its whole text, or by a pattern. */
export function getText(page, text) {
  return page.getByText(text, { exact: true }).and(page.locator(EXPOSED_ELEMENTS));
}

/** Finds an element on the top screen by its accessibility label, such as "Total ₦13,300.00". */
export function getLabelled(page, label) {
  return page.getByLabel(label, { exact: true }).and(page.locator(EXPOSED_ELEMENTS));
}

export function tapButton(scope, name) {
  return getButton(scope, name).click();
}

export function openTab(page, name) {
  return page.getByRole("tab", { name }).click();
}

export function answerDialog(page, buttonName) {
  return tapButton(page.getByRole("alertdialog"), buttonName);
}

export async function signIn(page, email) {
  await tapButton(page, "Continue with Google");
  await getField(page, "Email").fill(email);
  await tapButton(page, "Continue");
}

/** From Home, adds one of a vendor fixture's item to the cart. */
export async function addItemToCart(page, vendor) {
  await tapButton(page, new RegExp(`^${vendor.name}`));
  await tapButton(page, new RegExp(`^${vendor.item.name}`));
  await tapButton(page, /^Add to cart/);
}

/** From Home, reaches Checkout with one of a vendor fixture's item. */
export async function openCheckout(page, vendor) {
  await addItemToCart(page, vendor);
  await tapButton(page, /^View cart/);
  await tapButton(page, /^Checkout/);
}

/** From any customer tab, opens an order. */
export async function openOrder(page, order) {
  await openTab(page, "Orders");
  await tapButton(page, new RegExp(`#${order.number}`));
}

/** Taps "Pay", "Decline" or "Abandon" on the fake Paystack's checkout page. */
export function answerCheckout(page, buttonName) {
  return page.frameLocator('iframe[title="Payment"]').getByRole("button", { name: buttonName }).click();
}

/** In the pin picker, searches for `area` and confirms its centre. */
export async function confirmPinAt(page, area) {
  await page.getByRole("searchbox").fill(area);
  await getButton(page, new RegExp(`^${area}`))
    .first()
    .click();
  await tapButton(page, "Confirm this spot");
}

/** In the address editor, saves an address at the centre of `area`. */
export async function saveNewAddress(page, { area, label }) {
  await confirmPinAt(page, area);
  await getField(page, "House number and street").fill(`1 Market Road, ${area}`);
  await getField(page, "Label").fill(label);
  await tapButton(page, "Save address");
}
