import { DEMO_VENDOR_APPLICATION } from "@kawo/dev/seed/seedApplications.js";
import { createOrderFixture } from "@kawo/server/test/orderFixtures.js";
import { answerDialog, getButton, getField, getText, openTab, tapButton } from "../test/actions.js";
import { test } from "../test/fixtures.js";
import { applyAsRider, openApplication, openPartner } from "../test/partnerActions.js";
import { saveScreenshot, seedDemo } from "../test/screenshots.js";

test("applications", async ({ server, openApp }) => {
  const { customer, agent } = await seedDemo(server);
  const page = await openApp(customer);
  await openApplication(page, "vendor");
  await saveScreenshot(page, "application-vendor");
  await tapButton(page, "Send application");
  await getField(page, "Account name").scrollIntoViewIfNeeded();
  await saveScreenshot(page, "application-vendor-errors");
  await tapButton(page, "Back");

  await applyAsRider(page);
  await saveScreenshot(page, "application-account");
  await openApplication(page, "rider");
  await saveScreenshot(page, "application-pending");
  await agent.post(`/support/partners/${customer.id}/reject`, { reason: "The account name doesn't match" });
  await getButton(page, "Send application").waitFor();
  await saveScreenshot(page, "application-rider-rejected");
});

test("application review", async ({ server, openApp }) => {
  const { customer, agent } = await seedDemo(server);
  await customer.post("/applications/vendor", { ...DEMO_VENDOR_APPLICATION, name: "Alagomeji Pharmacy Ltd" });
  const page = await openApp(agent);
  await openTab(page, "Partners");
  await saveScreenshot(page, "partners-applications");
  await openPartner(page, { list: "New", name: "Alagomeji Pharmacy Ltd" });
  await saveScreenshot(page, "partners-application");
  await tapButton(page, "Reject");
  await saveScreenshot(page, "partners-reject");
});

test("settlement", async ({ server, openApp }) => {
  const { vendor, rider, agent } = await seedDemo(server);
  const { order } = await createOrderFixture(server, { vendor, rider, stage: "delivered" });
  const remittance = { amountKobo: order.totalKobo - 300_00, bankReference: "000015270108113045000482910337" };
  await agent.post(`/support/partners/${rider.id}/remittances`, remittance);
  const page = await openApp(agent);
  await openPartner(page, { list: "Riders", name: rider.name });
  await saveScreenshot(page, "partners-rider");

  const sheetButtons = { payout: "Record a payout", remittance: "Record a remittance", suspend: "Suspend" };
  for (const [name, label] of Object.entries(sheetButtons)) {
    await tapButton(page, label);
    await saveScreenshot(page, `partners-${name}`);
    await tapButton(page, "Close");
  }
  await getText(page, /^Cash remittance/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, "partners-transfers");
  await tapButton(page, "Back");
  await page.getByRole("radio", { name: "To settle" }).click();
  await saveScreenshot(page, "partners-riders");
  await openTab(page, "Vendors");
  await page.getByRole("radio", { name: "All" }).click();
  await saveScreenshot(page, "partners-vendors");
  await tapButton(page, /^Iya Bisi Kitchen/);
  await tapButton(page, "Change address");
  await saveScreenshot(page, "partners-address");
});

test("data deletion", async ({ server, openApp }) => {
  const { vendor } = await createOrderFixture(server, { stage: "delivered" });
  const page = await openApp(vendor.owner);
  await openTab(page, "Account");
  await tapButton(page, "Delete my data");
  await saveScreenshot(page, "deletion");
  await tapButton(page, "Request deletion");
  await saveScreenshot(page, "deletion-dialog");
  await answerDialog(page, "Delete my data");
  await saveScreenshot(page, "deletion-requested");
  await tapButton(page, "Back");
  await getButton(page, /^You asked us/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, "deletion-account");
});
