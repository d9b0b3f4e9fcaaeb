import { createOrderFixture } from "@kawo/server/test/orderFixtures.js";
import { getButton, getField, openTab, tapButton } from "../test/actions.js";
import { test } from "../test/fixtures.js";
import { saveScreenshot, seedDemo } from "../test/screenshots.js";

test("rider", async ({ server, openApp }) => {
  const { customer, vendor, rider } = await seedDemo(server);
  const page = await openApp(rider);
  await getButton(page, "Update my position").waitFor();
  await saveScreenshot(page, "rider-waiting");

  const { order } = await createOrderFixture(server, { customer, vendor, stage: "ready" });
  await server.runPeriodicTasks();
  await getButton(page, "Accept").waitFor();
  await saveScreenshot(page, "rider-offer");
  await tapButton(page, "Accept");
  await getButton(page, "Picked Up").waitFor();
  await saveScreenshot(page, "rider-pickup");
  await tapButton(page, "Picked Up");
  await getField(page, "Delivery code").fill(order.deliveryCode);
  await page.getByRole("checkbox").click();
  await saveScreenshot(page, "rider-handover");
  await tapButton(page, "Delivered");

  await page.getByRole("switch", { name: "Online" }).click();
  await saveScreenshot(page, "rider-offline");
  await openTab(page, "Earnings");
  await saveScreenshot(page, "rider-earnings");
  await openTab(page, "Account");
  await saveScreenshot(page, "rider-account");
  await tapButton(page, "Battery settings");
  await saveScreenshot(page, "rider-battery");
});
