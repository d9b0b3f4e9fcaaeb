import { createCustomer, createRider, createVendor } from "@kawo/server/test/accountFixtures.js";
import { getButton, getField, getLabelled, getText, openCheckout, openTab, tapButton } from "./test/actions.js";
import { expect, test } from "./test/fixtures.js";

test("a cash order goes from checkout to the door through three browser contexts", async ({ server, openApp }) => {
  const vendor = await createVendor(server);
  const vendorPage = await openApp(vendor.owner);
  const riderPage = await openApp(await createRider(server));
  const customerPage = await openApp(await createCustomer(server));

  await test.step("the rider goes online", async () => {
    await riderPage.getByRole("switch", { name: "Online" }).click();
    await expect(getText(riderPage, "You are online")).toBeVisible();
  });

  await test.step("the customer orders", async () => {
    await openCheckout(customerPage, vendor);
    await customerPage.getByRole("radio", { name: /^Cash/ }).click();
    await tapButton(customerPage, "Place Order, ₦5,262.50");
    await expect(getText(customerPage, "Waiting for the vendor")).toBeVisible();
  });

  await test.step("the vendor prepares the order", async () => {
    await expect(vendorPage.locator("body")).toHaveAttribute("data-alert-sound", "playing");
    await tapButton(vendorPage, "Accept");
    await openTab(vendorPage, "Preparing 1");
    await tapButton(vendorPage, "Start preparing");
    await tapButton(vendorPage, "Mark ready");
    await expect(getText(customerPage, "Ready for pickup")).toBeVisible();
  });

  await test.step("the rider picks it up", async () => {
    await server.runPeriodicTasks();
    await tapButton(riderPage, "Accept");
    await tapButton(riderPage, "Picked Up");
    await expect(customerPage.getByRole("img", { name: "Rider" })).toBeVisible();
  });

  await test.step("the rider delivers with the customer's code and the cash", async () => {
    const deliveryCode = await getLabelled(customerPage, /^Delivery code/).innerText();
    await getField(riderPage, "Delivery code").fill(deliveryCode.replace(/\D/g, ""));
    await expect(getButton(riderPage, "Delivered")).toBeDisabled();
    await riderPage.getByRole("checkbox", { name: "I collected ₦5,262.50 in cash" }).click();
    await tapButton(riderPage, "Delivered");
  });

  await expect(getText(customerPage, "Paid in cash")).toBeVisible();
  await expect(getText(riderPage, "Waiting for a job")).toBeVisible();
});
