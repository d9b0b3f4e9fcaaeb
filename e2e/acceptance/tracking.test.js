import { createOnlineRider, POINTS } from "@kawo/server/test/accountFixtures.js";
import { createOrderFixture } from "@kawo/server/test/orderFixtures.js";
import { openOrder } from "../test/actions.js";
import { expect, test } from "../test/fixtures.js";

test("acceptance 7: a new rider position moves the marker and updates the ETA", async ({ server, openApp }) => {
  const rider = await createOnlineRider(server, { point: POINTS.surulere });
  const { customer, order } = await createOrderFixture(server, { rider, stage: "assigned" });
  await rider.socket.emitWithAck("location", { ...POINTS.surulere, recordedAt: new Date(Date.now() - 300_000) });

  const page = await openApp(customer);
  await openOrder(page, order);
  const marker = page.getByRole("img", { name: "Rider" });
  await expect(marker).toBeVisible();
  const firstEta = await page.getByRole("timer").innerText();

  async function getPixelsFromVendor() {
    const riderBox = await marker.boundingBox();
    const vendorBox = await page.getByRole("img", { name: order.vendor.name }).boundingBox();
    return Math.hypot(riderBox.x - vendorBox.x, riderBox.y - vendorBox.y);
  }
  await expect.poll(getPixelsFromVendor).toBeGreaterThan(100);

  await rider.socket.emitWithAck("location", { ...POINTS.vendor, recordedAt: new Date() });
  await expect.poll(getPixelsFromVendor, { timeout: 15_000 }).toBeLessThan(2);
  await expect(page.getByRole("timer")).not.toHaveText(firstEta);
});
