import { insertPromotion } from "@kawo/dev/seed/insertRecords.js";
import { sumBy } from "@kawo/domain";
import { expect } from "vitest";
import { createCustomer, createOnlineRider, createVendor } from "../../test/accountFixtures.js";
import { createOrderFixture, getLedgerBalances } from "../../test/orderFixtures.js";
import { test } from "../../test/serverTest.js";
import { issueVoucher } from "../loyalty/vouchers.js";
import { postEntries } from "./postEntries.js";

test("a delivered cash order divides the rider's cash", async ({ server }) => {
  await createOrderFixture(server, { stage: "delivered" });
  expect(await getLedgerBalances(server)).toEqual({
    rider_cash: 5_262_50,
    vendor_payable: -3_612_50,
    rider_payable: -800_00,
    platform_revenue: -850_00,
  });
});

test("the platform funds a voucher", async ({ server }) => {
  const customer = await createCustomer(server);
  const voucher = await issueVoucher(server, { userId: customer.id, type: "fixed", value: 2_000_00 });
  await createOrderFixture(server, { customer, voucherId: voucher.id, stage: "delivered" });
  expect(await getLedgerBalances(server)).toMatchObject({ vendor_payable: -3_612_50, platform_losses: 1_150_00 });
});

test("the statement takes the vendor's promotion and commission off its sales", async ({ server }) => {
  const vendor = await createVendor(server, { item: { priceKobo: 10_000_00 } });
  await insertPromotion(server, { vendorId: vendor.id, type: "percent", value: 20 });
  await createOrderFixture(server, { vendor, stage: "delivered" });
  expect(await vendor.owner.get("/vendor/statement")).toMatchObject({
    salesKobo: 10_000_00,
    promotionsKobo: 2_000_00,
    commissionKobo: 1_200_00,
    balanceKobo: 6_800_00,
  });
});

test("jobs paying ₦800, ₦950 and ₦2,250 show ₦4,000 everywhere when Delivered is repeated", async ({ server }) => {
  const rider = await createOnlineRider(server);
  for (const riderPayKobo of [800_00, 950_00, 2_250_00]) {
    const { order } = await createOrderFixture(server, { rider, stage: "picked_up" });
    await server.database.updateTable("orders").set({ riderPayKobo }).where("id", "=", order.id).execute();
    const handover = { deliveryCode: order.deliveryCode, cashCollectedKobo: order.totalKobo };
    await Promise.all([1, 2].map(() => rider.request("POST", `/rider/jobs/${order.id}/deliver`, handover)));
  }

  const earnings = await rider.get("/rider/earnings");
  const jobs = await rider.get("/rider/jobs");
  expect({
    balanceKobo: earnings.balanceKobo,
    todayKobo: earnings.days.at(-1).earningsKobo,
    jobsKobo: sumBy(jobs.rows, (job) => job.earnedKobo),
  }).toEqual({ balanceKobo: 4_000_00, todayKobo: 4_000_00, jobsKobo: 4_000_00 });
});

test("a job after 23:00 UTC counts towards the next Lagos day", async ({ server }) => {
  server.clock.setTime("2027-01-13T23:30:00Z");
  const { rider } = await createOrderFixture(server, { stage: "delivered" });
  const { days } = await rider.get("/rider/earnings");
  expect(days.at(-1)).toEqual({ day: "2027-01-13T23:00:00.000Z", jobCount: 1, earningsKobo: 800_00 });
});

test("the database refuses a posting that does not sum to zero", async ({ server }) => {
  const posting = { kind: "payment", entries: [{ account: "bank", amountKobo: 1 }] };
  await expect(postEntries(server, posting)).rejects.toThrow("must sum to zero");
});

test("the database refuses to delete entries", async ({ server }) => {
  await expect(server.database.deleteFrom("ledgerEntries").execute()).rejects.toThrow("append-only");
});
