import { createTicket } from "@kawo/server/modules/support/test/supportFixtures.js";
import { createOrderFixture } from "@kawo/server/test/orderFixtures.js";
import { getButton, getText, openTab, signIn, tapButton } from "../test/actions.js";
import { test } from "../test/fixtures.js";
import { saveScreenshot, seedDemo } from "../test/screenshots.js";

const TABS_BY_ROLE = {
  customer: ["Home", "Orders", "Rewards"],
  vendor: ["Orders", "Catalogue", "Store"],
  rider: ["Jobs", "Earnings"],
  support: ["Tickets", "Orders", "Partners"],
};
/** For each screen that loads its own data: its tab, then the buttons that lead to it. */
const SCREEN_PATHS_BY_ROLE = {
  customer: {
    vendor: ["Home", /^Iya Bisi Kitchen/],
    cart: ["Home", /^Iya Bisi Kitchen/, /^Jollof family pack/, /^Add to cart/, /^View cart/],
    order: ["Orders", /#\w{6}/],
    tickets: ["Account", /^Support/],
    ticket: ["Account", /^Support/, /^General question/],
    deletion: ["Account", "Delete my data"],
  },
  vendor: {
    zones: ["Store", /^Delivery zones/],
    promotions: ["Store", /^Promotions/],
    staff: ["Store", /^Staff/],
    sales: ["Store", /^Sales/],
    statement: ["Store", /^Statement/],
    "past-orders": ["Store", /^Past orders/],
    order: ["Store", /^Past orders/, /#\w{6}/],
  },
  support: {
    ticket: ["Tickets", /^Amaka Obi/],
    "audit-log": ["Tickets", /^Amaka Obi/, "Audit log"],
    "customer-orders": ["Tickets", /^Amaka Obi/, "Order history"],
    order: ["Tickets", /^Amaka Obi/, "Order history", /#\w{6}/],
    partner: ["Partners", /Applied/],
  },
};
const DATA_URL_PATTERN = /:\d+\/(addresses|me\/deletion|orders|rewards|rider|support|tickets|vendors?)\b/;
const SERVER_ERROR = { status: 500, json: { code: "internal_error", message: "Something went wrong on our side." } };

function getRoleUser({ customer, vendor, rider, agent }, role) {
  return { customer, vendor: vendor.owner, rider, support: agent }[role];
}

async function saveErrorAndOfflineStates(page, name) {
  await getButton(page, /try again/i).waitFor();
  await saveScreenshot(page, `state-${name}-error`);
  await page.context().setOffline(true);
  await getText(page, /^You're offline/).waitFor();
  await saveScreenshot(page, `state-${name}-offline`);
  await page.context().setOffline(false);
}

for (const [role, tabNames] of Object.entries(TABS_BY_ROLE)) {
  test(`${role} error and offline states`, async ({ server, openApp }) => {
    const demo = await seedDemo(server);
    const page = await openApp();
    await page.route(DATA_URL_PATTERN, (route) => route.fulfill(SERVER_ERROR));
    await signIn(page, getRoleUser(demo, role).email);

    for (const tabName of tabNames) {
      await openTab(page, tabName);
      await saveErrorAndOfflineStates(page, `${role}-${tabName.toLowerCase()}`);
    }
  });
}

for (const [role, screenPaths] of Object.entries(SCREEN_PATHS_BY_ROLE)) {
  for (const [screenName, [tabName, ...buttonNames]] of Object.entries(screenPaths)) {
    test(`${role} ${screenName} error and offline states`, async ({ server, openApp }) => {
      const demo = await seedDemo(server);
      const { customer, vendor, rider } = demo;
      await createOrderFixture(server, { customer, vendor, rider, stage: "delivered" });
      await createTicket(customer);
      const page = await openApp(getRoleUser(demo, role));
      await openTab(page, tabName);
      for (const buttonName of buttonNames.slice(0, -1)) await tapButton(page, buttonName);

      const lastButton = getButton(page, buttonNames.at(-1)).first();
      await lastButton.waitFor();
      await page.route(DATA_URL_PATTERN, (route) => route.fulfill(SERVER_ERROR));
      await lastButton.click();
      await saveErrorAndOfflineStates(page, `${role}-${screenName}`);
    });
  }
}
