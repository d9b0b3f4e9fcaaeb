import { createSupportAgent, createUser } from "@kawo/server/test/accountFixtures.js";
import { createOrderFixture } from "@kawo/server/test/orderFixtures.js";
import { answerDialog, getField, getText, openOrder, tapButton } from "./test/actions.js";
import { expect, test } from "./test/fixtures.js";
import { applyAsRider, applyAsVendor, approveApplication } from "./test/partnerActions.js";

test("an approved vendor application gives the applicant's open app the vendor role", async ({ server, openApp }) => {
  const applicantPage = await openApp(await createUser(server));
  await applyAsVendor(applicantPage, { name: "Mama Nkechi Kitchen" });
  await approveApplication(await openApp(await createSupportAgent(server)), "Mama Nkechi Kitchen");

  await applicantPage.getByRole("radio", { name: "Vendor" }).click();
  await expect(applicantPage.getByRole("tab", { name: "Catalogue" })).toBeVisible();
});

test("an approved rider application gives the applicant's open app the rider role", async ({ server, openApp }) => {
  const applicantPage = await openApp(await createUser(server, { name: "Tunde Afolabi" }));
  await applyAsRider(applicantPage);
  await approveApplication(await openApp(await createSupportAgent(server)), "Tunde Afolabi");

  await applicantPage.getByRole("radio", { name: "Rider" }).click();
  await applicantPage.getByRole("switch", { name: "Online" }).click();
  await expect(getText(applicantPage, "You are online")).toBeVisible();
});

test("a complaint ends in a partial refund that the customer sees", async ({ server, openApp }) => {
  const { customer, order } = await createOrderFixture(server, { stage: "delivered", paymentMethod: "online" });
  const agentPage = await openApp(await createSupportAgent(server));
  const customerPage = await openApp(customer);

  await test.step("the customer complains", async () => {
    await openOrder(customerPage, order);
    await tapButton(customerPage, "Get Help");
    await getField(customerPage, "Message").fill("The dodo was missing");
    await tapButton(customerPage, "Send");
  });

  await test.step("the agent replies", async () => {
    await tapButton(agentPage, /The dodo was missing/);
    await getField(agentPage, "Message").fill("Sorry. I will refund it now.");
    await tapButton(agentPage, "Send");
    await expect(getText(customerPage, "Sorry. I will refund it now.")).toBeVisible();
    await tapButton(customerPage, "Back");
  });

  await test.step("the agent refunds part of the order", async () => {
    await tapButton(agentPage, /^Order #/);
    await tapButton(agentPage, "Issue a refund");
    await getField(agentPage, "Amount").fill("700");
    await agentPage.getByRole("radio", { name: /^Iya Bisi Kitchen/ }).click();
    await getField(agentPage, "Reason").fill("Missing dodo");
    await tapButton(agentPage, "Refund");
    await answerDialog(agentPage, "Confirm");
  });

  await expect(getText(customerPage, "Refunded ₦700.00")).toBeVisible();
  await server.runQueuedJobs();
  expect(server.fakePaystack.listRefunds()).toMatchObject([{ amount: 700_00 }]);
});
