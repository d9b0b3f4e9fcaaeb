import { getButton, getText, openTab, signIn } from "../test/actions.js";
import { test } from "../test/fixtures.js";
import { saveScreenshot, seedDemo } from "../test/screenshots.js";

const TABS_BY_ROLE = {
  customer: ["Home", "Orders", "Rewards"],
  vendor: ["Orders", "Catalogue", "Store"],
  rider: ["Jobs", "Earnings"],
  support: ["Tickets", "Orders", "Partners"],
};
const DATA_URL_PATTERN = /:\d+\/(addresses|orders|rewards|rider|support|tickets|vendors?)\b/;
const SERVER_ERROR = { status: 500, json: { code: "internal_error", message: "Something went wrong on our side." } };

async function saveErrorAndOfflineStates(page, name) {
  await getButton(page, "Try again").waitFor();
  await saveScreenshot(page, `state-${name}-error`);
  await page.context().setOffline(true);
  await getText(page, "No connection").waitFor();
  await saveScreenshot(page, `state-${name}-offline`);
  await page.context().setOffline(false);
}

for (const [role, tabNames] of Object.entries(TABS_BY_ROLE)) {
  test(`${role} error and offline states`, async ({ server, openApp }) => {
    const { customer, vendor, rider, agent } = await seedDemo(server);
    const page = await openApp();
    await page.route(DATA_URL_PATTERN, (route) => route.fulfill(SERVER_ERROR));
    await signIn(page, { customer, vendor: vendor.owner, rider, support: agent }[role].email);

    for (const tabName of tabNames) {
      await openTab(page, tabName);
      await saveErrorAndOfflineStates(page, `${role}-${tabName.toLowerCase()}`);
    }
  });
}
