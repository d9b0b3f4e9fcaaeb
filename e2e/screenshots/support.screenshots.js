import { createTicket, requestOrderAction } from "@kawo/server/modules/support/test/supportFixtures.js";
import { createOrderFixture, listRows } from "@kawo/server/test/orderFixtures.js";
import { answerDialog, getButton, getField, getText, openOrder, openTab, tapButton } from "../test/actions.js";
import { test } from "../test/fixtures.js";
import { saveScreenshot, seedDemo } from "../test/screenshots.js";

async function saveSheetScreenshot(page, buttonName, name) {
  await tapButton(page, buttonName);
  await saveScreenshot(page, name);
  await tapButton(page, "Close");
}

async function createConversation(server, { customer, vendor, rider, agent }) {
  const { order } = await createOrderFixture(server, {
    customer,
    vendor,
    rider,
    stage: "delivered",
    paymentMethod: "online",
  });
  const ticketId = await createTicket(customer, { orderId: order.id, body: "The dodo was missing from my order" });
  await agent.post(`/support/tickets/${ticketId}/messages`, {
    body: "Sorry about that, Amaka. Was the bag sealed when it reached you?",
  });
  return ticketId;
}

test("a customer's tickets", async ({ server, openApp }) => {
  const demo = await seedDemo(server);
  const page = await openApp(demo.customer);
  await openTab(page, "Account");
  await tapButton(page, "Support");
  await saveScreenshot(page, "help-tickets-empty");
  await tapButton(page, "Ask a question");
  await saveScreenshot(page, "help-new-ticket");
  await getField(page, "Message").fill("Do you deliver to Ikeja?");
  await tapButton(page, "Send");
  await getText(page, "With our team").waitFor();
  await tapButton(page, "Back");

  await createConversation(server, demo);
  await saveScreenshot(page, "help-tickets");
  await tapButton(page, /^Order #/);
  await page.route("**/{messages,tickets}", (route) =>
    route.request().method() === "POST" ? route.abort() : route.continue(),
  );
  await getField(page, "Message").fill("Yes, it was sealed.");
  await tapButton(page, "Send");
  await saveScreenshot(page, "help-ticket");

  await tapButton(page, "Back");
  await tapButton(page, "Ask a question");
  await getField(page, "Message").fill("Can I pay with USSD?");
  await tapButton(page, "Send");
  await getButton(page, "Retry").waitFor();
  await tapButton(page, "Back");
  await saveScreenshot(page, "help-tickets-unsent");
});

test("the ticket queue", async ({ server, openApp }) => {
  const demo = await seedDemo(server);
  const ticketId = await createConversation(server, demo);
  await demo.customer.post(`/tickets/${ticketId}/messages`, { body: "Yes, it was sealed. Can I get my money back?" });
  await createOrderFixture(server, { vendor: demo.vendor, stage: "ready" });
  await server.advanceClock({ minutes: 10 });
  await createTicket(demo.rider, { role: "rider", body: "Where do I pay in my cash?" });
  await server.advanceClock({ minutes: 6 });
  await createTicket(demo.vendor.owner, { role: "vendor", body: "When is this week's payout?" });

  const page = await openApp(demo.agent);
  await getButton(page, /^Amaka Obi/).waitFor();
  await saveScreenshot(page, "support-tickets");
  await tapButton(page, /^Tunde Afolabi/);
  await saveScreenshot(page, "support-ticket-general");
  await tapButton(page, "Back");
  await tapButton(page, /^Amaka Obi/);
  await saveScreenshot(page, "support-ticket");
  await saveSheetScreenshot(page, "Resolve", "support-resolve");
  await saveSheetScreenshot(page, "Give a voucher", "support-voucher");
  await tapButton(page, /^Order #/);
  await saveScreenshot(page, "support-order");
  await tapButton(page, "Issue a refund");
  await getField(page, "Amount").fill("700");
  await page.getByRole("radio", { name: /^Iya Bisi/ }).click();
  await getField(page, "Reason").fill("Missing dodo");
  await saveScreenshot(page, "support-refund");
  await tapButton(page, "Refund");
  await saveScreenshot(page, "support-refund-confirmation");
  await answerDialog(page, "Confirm");
  await getText(page, "Refund from support").scrollIntoViewIfNeeded();
  await saveScreenshot(page, "support-order-payments");
  await getText(page, "Picked up").scrollIntoViewIfNeeded();
  await saveScreenshot(page, "support-order-timeline");
  await tapButton(page, /^Amaka Obi Customer/);
  await saveScreenshot(page, "support-customer-orders");
});

test("live orders", async ({ server, openApp }) => {
  const { customer, vendor, rider, agent } = await seedDemo(server);
  const { order } = await createOrderFixture(server, { customer, vendor, rider, stage: "assigned" });
  await server.advanceClock({ minutes: 41 });
  for (const stage of ["preparing", "placed"]) await createOrderFixture(server, { vendor, stage });

  const page = await openApp(agent);
  await openTab(page, "Orders");
  await saveScreenshot(page, "support-orders");
  await tapButton(page, "Search");
  await page.getByRole("searchbox").fill("0801");
  await saveScreenshot(page, "support-orders-search");
  await tapButton(page, "Close search");
  await openOrder(page, order);
  await saveScreenshot(page, "support-order-late");
  await saveSheetScreenshot(page, "Reassign the rider", "support-reassign");
  await saveSheetScreenshot(page, "Cancel this order", "support-cancel");

  await server.database.updateTable("orders").set({ wrongCodeCount: 5 }).where("id", "=", order.id).execute();
  await rider.post(`/rider/jobs/${order.id}/pick-up`);
  await saveSheetScreenshot(page, "Unlock the delivery code", "support-unlock-code");
  await saveSheetScreenshot(page, "Mark as delivered", "support-deliver");
  await saveSheetScreenshot(page, "Mark as not delivered", "support-fail-delivery");
  await requestOrderAction({ agent, order }, "fail", { isCashRefused: true });
  await saveSheetScreenshot(page, "Let the customer pay cash again", "support-restore-cash");
});

test("orders to settle", async ({ server, openApp }) => {
  const { customer, vendor, rider, agent } = await seedDemo(server);
  const options = { customer, vendor, rider, paymentMethod: "online" };
  const { order: refundedOrder } = await createOrderFixture(server, { ...options, stage: "delivered" });
  for (const amountKobo of [700_00, 300_00]) {
    await requestOrderAction({ agent, order: refundedOrder }, "refund", { amountKobo, bearer: "platform" });
  }
  await server.runQueuedJobs();
  const refunds = await listRows(server, "refunds");
  await server.fakePaystack.settleRefund(refunds[0].reference, "failed");
  await server.fakePaystack.settleRefund(refunds[1].reference, "needs-attention");
  const { order: failedOrder } = await createOrderFixture(server, { ...options, stage: "picked_up" });
  await rider.post(`/rider/jobs/${failedOrder.id}/fail`, { reason: "The customer isn't answering" });

  const page = await openApp(agent);
  await openTab(page, "Orders");
  await openTab(page, "To settle");
  await saveScreenshot(page, "support-orders-to-settle");
  await openOrder(page, failedOrder);
  await saveSheetScreenshot(page, "Decide who is paid", "support-settle-order");
  await server.fakePaystack.reportDispute(server.fakePaystack.listTransactions().at(-1).reference, {});
  await getText(page, "The bank is disputing this payment").waitFor();
  await saveScreenshot(page, "support-order-dispute");
  await tapButton(page, "Back");
  await openOrder(page, refundedOrder);
  await saveScreenshot(page, "support-order-refund-alerts");
  await tapButton(page, /^Resend/);
  await page.getByRole("radio", { name: "I paid it by bank transfer" }).click();
  await saveScreenshot(page, "support-failed-refund");
});
