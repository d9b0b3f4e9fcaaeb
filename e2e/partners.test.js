import { DEMO_RIDER_APPLICATION, DEMO_VENDOR_APPLICATION } from "@kawo/dev/seed/seedApplications.js";
import { createRider, createSupportAgent, createUser, createVendor } from "@kawo/server/test/accountFixtures.js";
import { createOrderFixture } from "@kawo/server/test/orderFixtures.js";
import { answerDialog, confirmPinAt, getButton, getField, getLabelled, getText, tapButton } from "./test/actions.js";
import { expect, test } from "./test/fixtures.js";
import { applyAsRider, openApplication, openPartner } from "./test/partnerActions.js";

async function recordTransfer(agentPage, bankReference) {
  await getField(agentPage, "Bank reference").fill(bankReference);
  await tapButton(agentPage, "Record transfer");
  await answerDialog(agentPage, "Record");
}

test("an applicant reads why they were rejected", async ({ server, openApp }) => {
  const page = await openApp(await createUser(server));
  await applyAsRider(page);
  const agentPage = await openApp(await createSupportAgent(server));
  await openPartner(agentPage, { list: "New", name: "Amaka Obi" });
  await tapButton(agentPage, "Reject");
  await getField(agentPage, "Reason").fill("The licence has expired.");
  await tapButton(agentPage, "Reject application");

  await tapButton(page, /^Apply as a rider.*Not approved/);
  await expect(page.getByRole("alert").filter({ hasText: "apply again" })).toContainText("The licence has expired.");
});

test("a rejected applicant corrects one field and applies again", async ({ server, openApp }) => {
  const applicant = await createUser(server);
  await applicant.post("/applications/rider", DEMO_RIDER_APPLICATION);
  await (await createSupportAgent(server)).post(`/support/partners/${applicant.id}/reject`, { reason: "Wrong plate" });

  const page = await openApp(applicant);
  await openApplication(page, "rider");
  await getField(page, "Plate number").fill("epe901xa");
  await tapButton(page, "Send application");
  await getButton(page, "Done").waitFor();
  expect((await applicant.get("/applications")).rider).toMatchObject({ status: "pending", plateNumber: "EPE 901 XA" });
});

test("leaving a half-filled application asks first", async ({ server, openApp }) => {
  const page = await openApp(await createUser(server));
  await openApplication(page, "vendor");
  await getField(page, "Shop name").fill("Ngozi's Pot");
  await tapButton(page, "Back");
  await expect(page.getByRole("alertdialog", { name: "Discard your changes?" })).toBeVisible();
});

test("an agent opens the vendor whose name an application matches", async ({ server, openApp }) => {
  await createVendor(server);
  await (
    await createUser(server)
  ).post("/applications/vendor", { ...DEMO_VENDOR_APPLICATION, name: "Iya Bisi's Kitchen" });
  const agentPage = await openApp(await createSupportAgent(server));
  await openPartner(agentPage, { list: "New", name: "Iya Bisi's Kitchen" });
  await tapButton(agentPage, /^The name matches another vendor/);
  await expect(getText(agentPage, "Bisi Adeyemi")).toBeVisible();
});

test("a suspension reaches the rider's open app", async ({ server, openApp }) => {
  const riderPage = await openApp(await createRider(server));
  const agentPage = await openApp(await createSupportAgent(server));
  await openPartner(agentPage, { list: "Riders", name: "Tunde Afolabi" });
  await tapButton(agentPage, "Suspend");
  await agentPage.getByRole("radio", { name: "Repeated complaints" }).click();
  await tapButton(agentPage, "Suspend now");
  await expect(getText(riderPage, "Your rider account is suspended")).toBeVisible();
});

test("a partial payout lowers the vendor's balance", async ({ server, openApp }) => {
  await createOrderFixture(server, { stage: "delivered" });
  const agentPage = await openApp(await createSupportAgent(server));
  await openPartner(agentPage, { list: "Vendors", name: "Iya Bisi Kitchen" });
  await tapButton(agentPage, "Record a payout");
  await getField(agentPage, "Amount").fill("3,000");
  await recordTransfer(agentPage, "nip-0001");
  await expect(getLabelled(agentPage, "Kawo owes ₦612.50")).toBeVisible();
});

test("a remittance clears the cash that a rider holds", async ({ server, openApp }) => {
  await createOrderFixture(server, { stage: "delivered" });
  const agentPage = await openApp(await createSupportAgent(server));
  await openPartner(agentPage, { list: "Riders", name: "Tunde Afolabi" });
  await tapButton(agentPage, "Record a remittance");
  await recordTransfer(agentPage, "nip-0002");
  await expect(getLabelled(agentPage, "Cash held ₦0.00")).toBeVisible();
});

test("support changes a vendor's address", async ({ server, openApp }) => {
  await createVendor(server);
  const agentPage = await openApp(await createSupportAgent(server));
  await openPartner(agentPage, { list: "Vendors", name: "Iya Bisi Kitchen" });
  await tapButton(agentPage, "Change address");
  await tapButton(agentPage, /Move the pin$/);
  await tapButton(agentPage, /Search for another place$/);
  await confirmPinAt(agentPage, "Surulere");
  await getField(agentPage, "Number and street").fill("3 Adeniran Ogunsanya Street");
  await getField(agentPage, "Reason").fill("The shop moved");
  await tapButton(agentPage, "Save address");
  await expect(getText(agentPage, "Active · Restaurant · Surulere, Lagos")).toBeVisible();
});

test("support changes a vendor's bank account", async ({ server, openApp }) => {
  await createVendor(server);
  const agentPage = await openApp(await createSupportAgent(server));
  await openPartner(agentPage, { list: "Vendors", name: "Iya Bisi Kitchen" });
  await tapButton(agentPage, "Change bank account");
  await getField(agentPage, "Account number").fill("009 988 7766");
  await getField(agentPage, "Reason").fill("The owner asked by phone");
  await tapButton(agentPage, "Save account");
  await answerDialog(agentPage, "Confirm");
  await expect(getText(agentPage, /^Zenith Bank · 0099887766/)).toBeVisible();
});
