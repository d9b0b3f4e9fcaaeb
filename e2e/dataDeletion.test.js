import { createUser } from "@kawo/server/test/accountFixtures.js";
import { createOrderFixture } from "@kawo/server/test/orderFixtures.js";
import { answerDialog, getButton, getLabelled, openOrder, openTab, tapButton } from "./test/actions.js";
import { expect, test } from "./test/fixtures.js";

async function openDataDeletion(page) {
  await openTab(page, "Account");
  await tapButton(page, "Delete my data");
}

test("a confirmed request signs the user out 14 days later", async ({ server, openApp }) => {
  const page = await openApp(await createUser(server));
  await openDataDeletion(page);
  await tapButton(page, "Request deletion");
  await answerDialog(page, "Delete my data");
  await getButton(page, "Withdraw request").waitFor();
  await server.advanceClock({ days: 14 });
  await expect(getButton(page, "Continue with Google")).toBeVisible();
});

test("a user without a phone number requests deletion", async ({ server, openApp }) => {
  const page = await openApp(await createUser(server, { phone: null }));
  await tapButton(page, "Not joining? Delete my data");
  await tapButton(page, "Request deletion");
  await answerDialog(page, "Delete my data");
  await getButton(page, "Withdraw request").waitFor();
  await tapButton(page, "Back");
  await expect(getButton(page, "See your deletion request")).toBeVisible();
});

test("a user withdraws their request", async ({ server, openApp }) => {
  const user = await createUser(server);
  await user.post("/me/deletion");
  const page = await openApp(user);
  await openDataDeletion(page);
  await tapButton(page, "Withdraw request");
  await getButton(page, "Request deletion").waitFor();
  expect((await user.get("/me")).deletionRequestedAt).toBeNull();
});

test("a customer opens an order whose vendor and rider were deleted", async ({ server, openApp }) => {
  const { customer, vendor, rider, order } = await createOrderFixture(server, { stage: "delivered" });
  await Promise.all([vendor.owner.post("/me/deletion"), rider.post("/me/deletion")]);
  await server.advanceClock({ days: 30 });
  const page = await openApp(customer);
  await openOrder(page, order);
  await expect(getLabelled(page, "Total ₦5,262.50")).toBeVisible();
});
