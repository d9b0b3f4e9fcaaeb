import { createOrderFixture, getOrder } from "@kawo/server/test/orderFixtures.js";
import { answerDialog, getButton, getField, getLabelled, getText, openTab, tapButton } from "./test/actions.js";
import { expect, test } from "./test/fixtures.js";

test("a job resumes, with its location updates, when the app starts", async ({ server, openApp }) => {
  const { rider, customer, order } = await createOrderFixture(server, { stage: "picked_up" });
  const page = await openApp(rider);
  await expect(getText(page, "Deliver to Amaka")).toBeVisible();
  await expect.poll(async () => (await customer.get(`/orders/${order.id}/tracking`)).riderLocation).not.toBeNull();
});

test("releasing a job returns the rider to Jobs", async ({ server, openApp }) => {
  const fixture = await createOrderFixture(server, { stage: "assigned" });
  const page = await openApp(fixture.rider);
  await tapButton(page, "Release this job");
  await page.getByRole("radio", { name: "Vehicle trouble" }).click();
  await tapButton(page, "Release job");
  await expect(getText(page, "Waiting for a job")).toBeVisible();
  expect(await getOrder(fixture)).toMatchObject({ status: "ready", rider: null });
});

test("a rider who cannot deliver ends the job with a reason", async ({ server, openApp }) => {
  const fixture = await createOrderFixture(server, { stage: "picked_up" });
  const page = await openApp(fixture.rider);
  await tapButton(page, "I can't complete this delivery");
  await getField(page, "Reason").fill("The estate is locked");
  await tapButton(page, "End the job");
  await expect
    .poll(() => getOrder(fixture))
    .toMatchObject({ status: "failed_delivery", statusReason: "The estate is locked" });
});

test("five wrong codes show the lock", async ({ server, openApp }) => {
  const { rider, order } = await createOrderFixture(server, { stage: "picked_up", paymentMethod: "online" });
  const page = await openApp(rider);
  await getField(page, "Delivery code").fill(order.deliveryCode === "0000" ? "0001" : "0000");
  for (let entryCount = 0; entryCount < 5; entryCount += 1) {
    await tapButton(page, "Delivered");
    await answerDialog(page, "OK");
  }
  await expect(getText(page, "The code is locked")).toBeVisible();
});

test("a call with no proxy number offers Get Help", async ({ server, openApp }) => {
  const { rider } = await createOrderFixture(server, { stage: "assigned" });
  const page = await openApp(rider);
  await tapButton(page, "Call customer");
  await expect(getButton(page.getByRole("alertdialog"), "Get Help")).toBeVisible();
});

test("Earnings shows the pay and the cash held", async ({ server, openApp }) => {
  const { rider } = await createOrderFixture(server, { stage: "delivered" });
  const page = await openApp(rider);
  await openTab(page, "Earnings");
  await expect(getLabelled(page, "Unpaid earnings ₦800.00")).toBeVisible();
  await expect(getLabelled(page, "Cash you hold ₦5,262.50")).toBeVisible();
});
