import { createTicket } from "@kawo/server/modules/support/test/supportFixtures.js";
import { createCustomer, createSupportAgent } from "@kawo/server/test/accountFixtures.js";
import { createOrderFixture, listRows } from "@kawo/server/test/orderFixtures.js";
import { answerDialog, getButton, getField, getText, openOrder, openTab, tapButton } from "./test/actions.js";
import { expect, test } from "./test/fixtures.js";

/** Opens the Account tab of a customer who has one ticket. `sendReply(body)` answers it as an agent. */
async function openAccountWithTicket({ server, openApp }) {
  const customer = await createCustomer(server);
  const agent = await createSupportAgent(server);
  const ticketId = await createTicket(customer);
  const page = await openApp(customer);
  await openTab(page, "Account");
  return { page, sendReply: (body) => agent.post(`/support/tickets/${ticketId}/messages`, { body }) };
}

async function openConversation(page) {
  await tapButton(page, /^Support/);
  await tapButton(page, /^General question/);
  await getText(page, "Today").waitFor();
}

async function openNewQuestion(page) {
  await openTab(page, "Account");
  await tapButton(page, /^Support/);
  await getText(page, "No conversations yet").waitFor();
  await tapButton(page, "Ask a question");
}

async function sendMessage(page, body) {
  await getField(page, "Message").fill(body);
  await tapButton(page, "Send");
}

test("Get Help creates no ticket before the first message", async ({ server, openApp }) => {
  const { customer, order } = await createOrderFixture(server, { stage: "preparing" });
  const page = await openApp(customer);
  await openOrder(page, order);
  await tapButton(page, "Get Help");
  await getText(page, "How can we help?").waitFor();
  expect(await listRows(server, "tickets")).toEqual([]);
});

test("Get Help shows the unresolved ticket of the order", async ({ server, openApp }) => {
  const { customer, order } = await createOrderFixture(server, { stage: "ready" });
  await server.advanceClock({ minutes: 10 });
  const page = await openApp(customer);
  await openOrder(page, order);
  await tapButton(page, "Get Help");
  await expect(getText(page, /we haven't found a rider yet/)).toBeVisible();
});

test("a rider opens a ticket from their job", async ({ server, openApp }) => {
  const { rider, order } = await createOrderFixture(server, { stage: "picked_up" });
  const page = await openApp(rider);
  await tapButton(page, "Get Help");
  await sendMessage(page, "The gate is locked");
  await expect.poll(() => listRows(server, "tickets")).toMatchObject([{ role: "rider", orderId: order.id }]);
});

test("a reply counts as unread until its conversation is opened", async ({ server, openApp }) => {
  const { page, sendReply } = await openAccountWithTicket({ server, openApp });
  await sendReply("We are checking");
  await expect(getButton(page, "Support 1 new")).toBeVisible();

  await openConversation(page);
  await tapButton(page, "Back");
  await tapButton(page, "Back");
  await expect(getButton(page, "Support")).toBeVisible();
});

test("a reply's notification opens the conversation", async ({ server, openApp }) => {
  const { page, sendReply } = await openAccountWithTicket({ server, openApp });
  await sendReply("We are checking");
  await page.getByRole("status").click();
  await expect(getText(page, "The rice was missing")).toBeVisible();
});

test("a reply to the open conversation shows no toast", async ({ server, openApp }) => {
  const { page, sendReply } = await openAccountWithTicket({ server, openApp });
  await openConversation(page);
  await sendReply("We are checking");
  await getText(page, /^Zainab from Kawo/).waitFor();
  expect(await page.getByRole("status").count()).toBe(0);
});

test("retrying a message whose response was lost stores it once", async ({ server, openApp }) => {
  const { page } = await openAccountWithTicket({ server, openApp });
  await openConversation(page);
  await page.route("**/messages", async (route) => {
    await route.fetch();
    await route.abort();
  });
  await sendMessage(page, "Any news?");
  await Promise.all([page.waitForRequest((request) => request.method() === "POST"), tapButton(page, "Retry")]);
  await getButton(page, "Retry").waitFor();
  await page.unrouteAll({ behavior: "ignoreErrors" });

  expect(await listRows(server, "messages")).toMatchObject([{ body: "The rice was missing" }, { body: "Any news?" }]);
});

test("a failed message stays until its retry succeeds", async ({ server, openApp }) => {
  const { page } = await openAccountWithTicket({ server, openApp });
  await openConversation(page);
  await page.route("**/messages", (route) => route.abort(), { times: 1 });
  await sendMessage(page, "Any news?");
  await tapButton(page, "Retry");

  await expect(getText(page, /^\d+:\d\d [ap]m$/)).toHaveCount(2);
  await expect(getText(page, "Any news?")).toHaveCount(1);
});

test("an unsent message can be retried after a restart", async ({ server, openApp }) => {
  const { page } = await openAccountWithTicket({ server, openApp });
  await openConversation(page);
  await page.route("**/messages", (route) => route.abort(), { times: 1 });
  await sendMessage(page, "Any news?");
  await getButton(page, "Retry").waitFor();

  await page.reload();
  await openTab(page, "Account");
  await openConversation(page);
  await tapButton(page, "Retry");
  await expect.poll(() => listRows(server, "messages")).toContainEqual(expect.objectContaining({ body: "Any news?" }));
});

test("an unsent first message can be retried from the Support list", async ({ server, openApp }) => {
  const page = await openApp(await createCustomer(server));
  await openNewQuestion(page);
  await page.route("**/tickets", (route) => route.abort(), { times: 1 });
  await sendMessage(page, "Do you deliver to Epe?");
  await getButton(page, "Retry").waitFor();

  await tapButton(page, "Back");
  await tapButton(page, /Do you deliver to Epe\? Not sent$/);
  await tapButton(page, "Retry");
  await expect(getText(page, "With our team")).toBeVisible();
});

test("a conversation reopened during its first send shows the new ticket", async ({ server, openApp }) => {
  const page = await openApp(await createCustomer(server));
  await openNewQuestion(page);
  const heldRoutes = [];
  await page.route("**/tickets", (route) =>
    route.request().method() === "POST" ? heldRoutes.push(route) : route.continue(),
  );
  await sendMessage(page, "Do you deliver to Epe?");
  await expect.poll(() => heldRoutes.length).toBe(1);

  await tapButton(page, "Back");
  await tapButton(page, "Ask a question");
  await getField(page, "Message").waitFor();
  await heldRoutes[0].continue();
  await expect(getText(page, "With our team")).toBeVisible();
});

test("a ticket with no order has its own audit log", async ({ server, openApp }) => {
  await createTicket(await createCustomer(server));
  const page = await openApp(await createSupportAgent(server));
  await tapButton(page, /^Amaka Obi/);
  await sendMessage(page, "We are checking");
  await getText(page, /^Zainab from Kawo/).waitFor();
  await tapButton(page, "Audit log");
  await expect(getText(page, "Replied to ticket")).toBeVisible();
});

test("leaving a conversation asks before discarding a draft", async ({ server, openApp }) => {
  const { page } = await openAccountWithTicket({ server, openApp });
  await openConversation(page);
  await getField(page, "Message").fill("Any news?");
  await tapButton(page, "Back");
  await answerDialog(page, "Keep editing");
  await expect(getField(page, "Message")).toHaveValue("Any news?");
});

test("a resolved ticket leaves the open queue", async ({ server, openApp }) => {
  await createTicket(await createCustomer(server));
  const page = await openApp(await createSupportAgent(server));
  await tapButton(page, /^Amaka Obi/);
  await tapButton(page, "Resolve");
  await page.getByRole("radio", { name: "Answered" }).click();
  await tapButton(page, "Resolve ticket");
  await tapButton(page, "Back");
  await expect(getText(page, "No open tickets")).toBeVisible();
});

test("a voucher from a ticket is announced in its conversation", async ({ server, openApp }) => {
  await createTicket(await createCustomer(server));
  const page = await openApp(await createSupportAgent(server));
  await tapButton(page, /^Amaka Obi/);
  await tapButton(page, "Give a voucher");
  await getField(page, "Amount").fill("1,500");
  await getField(page, "Reason").fill("Missing rice");
  await tapButton(page, "Give voucher");
  await answerDialog(page, "Confirm");
  await expect(getText(page, "We've added a ₦1,500.00 voucher to your Rewards. Use it within 90 days.")).toBeVisible();
});
