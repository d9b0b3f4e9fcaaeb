import { createSupportFixture, requestOrderAction } from "@kawo/server/modules/support/test/supportFixtures.js";
import { createCustomer } from "@kawo/server/test/accountFixtures.js";
import { createOrderFixture, getLedgerBalances, listRows } from "@kawo/server/test/orderFixtures.js";
import { answerDialog, getButton, getField, getText, openOrder, openTab, tapButton } from "./test/actions.js";
import { expect, test } from "./test/fixtures.js";

async function openSupportOrder(openApp, { agent, order }, listName = "Live") {
  const page = await openApp(agent);
  await openTab(page, "Orders");
  await openTab(page, listName);
  await openOrder(page, order);
  return page;
}

async function submitReason(page, submitLabel) {
  await getField(page, "Reason").fill("Agreed by phone");
  await tapButton(page, submitLabel);
}

test("a phone number finds a past order", async ({ server, openApp }) => {
  const customer = await createCustomer(server, { phone: "+2348012345678" });
  const { agent, order } = await createSupportFixture(server, { customer });
  const page = await openApp(agent);
  await openTab(page, "Orders");
  await tapButton(page, "Search");
  await page.getByRole("searchbox").fill("0801 234 5678");
  await expect(getText(page, `#${order.number}`)).toBeVisible();
});

test("a cancellation shows in the order's audit log", async ({ server, openApp }) => {
  const page = await openSupportOrder(openApp, await createSupportFixture(server, { stage: "preparing" }));
  await tapButton(page, "Cancel this order");
  await submitReason(page, "Cancel order");
  await tapButton(page, "Audit log");
  await expect(getText(page, "Cancelled order")).toBeVisible();
});

test("a reassigned rider's app leaves the job", async ({ server, openApp }) => {
  const fixture = await createSupportFixture(server, { stage: "assigned" });
  const riderPage = await openApp(fixture.rider);
  const page = await openSupportOrder(openApp, fixture);
  await tapButton(page, "Reassign the rider");
  await submitReason(page, "Find another rider");
  await expect(getText(riderPage, "Waiting for a job")).toBeVisible();
});

test("an agent delivers a cash order with the cash confirmation", async ({ server, openApp }) => {
  const fixture = await createSupportFixture(server, { stage: "picked_up", paymentMethod: "cash" });
  const page = await openSupportOrder(openApp, fixture);
  await tapButton(page, "Mark as delivered");
  await page.getByRole("checkbox", { name: "The rider collected ₦5,262.50 in cash" }).click();
  await submitReason(page, "Confirm delivery");
  await expect(getText(page, "Paid in cash")).toBeVisible();
});

test("an agent pays the rider and refunds the customer for a failed delivery", async ({ server, openApp }) => {
  const fixture = await createSupportFixture(server, { stage: "picked_up" });
  await requestOrderAction(fixture, "fail");
  const page = await openSupportOrder(openApp, fixture, "To settle");
  await tapButton(page, "Decide who is paid");
  await page.getByRole("checkbox", { name: /^Pay the rider/ }).click();
  await page.getByRole("checkbox", { name: "Refund all ₦5,262.50" }).click();
  await submitReason(page, "Settle order");
  await answerDialog(page, "Confirm");
  await expect
    .poll(() => getLedgerBalances(server))
    .toMatchObject({ refunds_payable: -5_262_50, rider_payable: -800_00, platform_losses: 800_00 });
});

test("an agent records the bank transfer for a failed refund", async ({ server, openApp }) => {
  const fixture = await createSupportFixture(server, { stage: "placed" });
  await requestOrderAction(fixture, "cancel");
  await server.runQueuedJobs();
  await server.fakePaystack.settleRefund(server.fakePaystack.listRefunds()[0].reference, "failed");
  const page = await openSupportOrder(openApp, fixture, "To settle");
  await tapButton(page, "Resend ₦5,262.50 refund");
  await page.getByRole("radio", { name: "I paid it by bank transfer" }).click();
  await getField(page, "Bank reference").fill("GTB-20417");
  await submitReason(page, "Record transfer");
  await answerDialog(page, "Confirm");
  await expect
    .poll(() => listRows(server, "refunds"))
    .toMatchObject([{ status: "processed", bankReference: "GTB-20417" }]);
});

test("an agent's own order offers no action", async ({ server, openApp }) => {
  const agent = await createCustomer(server, { roles: ["customer", "support"], activeRole: "support" });
  const { order } = await createOrderFixture(server, { customer: agent });
  const page = await openSupportOrder(openApp, { agent, order });
  await getText(page, "You are involved in this, so another agent must handle it.").waitFor();
  await expect(getButton(page, "Cancel this order")).toHaveCount(0);
});
