import { getUserRoom } from "@kawo/server/realtime/createRealtime.js";
import { createVendor } from "@kawo/server/test/accountFixtures.js";
import { createOrderFixture, createOrderWithDrink, getOrder } from "@kawo/server/test/orderFixtures.js";
import { answerDialog, getText, openTab, tapButton } from "./test/actions.js";
import { expect, test } from "./test/fixtures.js";

test("an order that arrived while the socket was down appears and sounds the alert", async ({ server, openApp }) => {
  const vendor = await createVendor(server);
  const page = await openApp(vendor.owner);
  const { sockets } = server.context.realtime.io.sockets;
  await expect.poll(() => sockets.size).toBe(1);
  await expect(getText(page, "No new orders")).toBeVisible();

  // A dead connection receives nothing, and is closed only later.
  const [socket] = sockets.values();
  await socket.leave(getUserRoom(vendor.owner.id));
  const { order } = await createOrderFixture(server, { vendor });
  await server.advanceClock({ seconds: 60 });
  socket.conn.close();

  await expect(getText(page, `#${order.number}`)).toBeVisible();
  await expect(page.locator("body")).toHaveAttribute("data-alert-sound", "playing");
});

test("rejecting with a reason stops the alert", async ({ server, openApp }) => {
  const fixture = await createOrderFixture(server);
  const page = await openApp(fixture.vendor.owner);
  await tapButton(page, "Reject");
  await page.getByRole("radio", { name: "Out of stock" }).click();
  await tapButton(page, "Reject order");
  await expect(page.locator("body")).toHaveAttribute("data-alert-sound", "stopped");
  expect(await getOrder(fixture)).toMatchObject({ status: "rejected", statusReason: "Out of stock" });
});

test("removing an unavailable line refunds the customer", async ({ server, openApp }) => {
  const vendor = await createVendor(server);
  const fixture = await createOrderWithDrink(server, { vendor, paymentMethod: "online" });
  const page = await openApp(vendor.owner);
  await tapButton(page, /^More for order/);
  await tapButton(page, "Remove Zobo");
  await answerDialog(page, "Remove item");
  await expect(getText(page, "Unavailable")).toBeVisible();
  expect(await getOrder(fixture)).toMatchObject({ refundedKobo: 525_00 });
});

test("the screen says why two timeouts closed the shop", async ({ server, openApp }) => {
  const { vendor } = await createOrderFixture(server);
  await createOrderFixture(server, { vendor });
  const page = await openApp(vendor.owner);
  await server.advanceClock({ minutes: 5 });
  await expect(getText(page, "We closed your shop")).toBeVisible();
  await expect(page.getByRole("switch", { name: "Taking orders" })).not.toBeChecked();
});

test("the role switcher turns a vendor's app into a customer's", async ({ server, openApp }) => {
  const vendor = await createVendor(server);
  const page = await openApp(vendor.owner);
  await openTab(page, "Account");
  await page.getByRole("radio", { name: "Customer" }).click();
  await expect(page.getByRole("tab", { name: "Home" })).toHaveAttribute("aria-selected", "true");
});
