import { expect } from "vitest";
import { createSupportAgent } from "../../test/accountFixtures.js";
import { listStatusCodes } from "../../test/listStatusCodes.js";
import { getLedgerBalances } from "../../test/orderFixtures.js";
import { test as serverTest } from "../../test/serverTest.js";
import { addCashHeld, createRiderWithBalance, createVendorWithBalance } from "./test/balanceFixtures.js";

const RIDER_BALANCE = { balanceKobo: 8_000_00, cashHeldKobo: 5_000_00 };

const test = serverTest.extend({
  agent: async ({ server }, provide) => provide(await createSupportAgent(server)),
  vendor: async ({ server }, provide) => provide(await createVendorWithBalance(server, { balanceKobo: 10_000_00 })),
  rider: async ({ server }, provide) => provide(await createRiderWithBalance(server, RIDER_BALANCE)),
});

function sendTransfer(agent, partner, { path = "payouts", amountKobo, bankReference = "NIP-0001", headers }) {
  return agent.request("POST", `/support/partners/${partner.id}/${path}`, { amountKobo, bankReference }, headers);
}

test("a payout shows on the vendor's statement", async ({ agent, vendor }) => {
  await sendTransfer(agent, vendor, { amountKobo: 6_000_00 });
  expect(await vendor.owner.get("/vendor/statement")).toMatchObject({ payoutsKobo: 6_000_00, balanceKobo: 4_000_00 });
});

test("a payout above the vendor's balance is refused", async ({ agent, vendor }) => {
  const response = await sendTransfer(agent, vendor, { amountKobo: 10_000_01 });
  expect(response.body.message).toBe("That is more than the ₦10,000.00 that Kawo owes.");
});

test("two concurrent payouts cannot exceed the balance", async ({ agent, vendor }) => {
  const responses = await Promise.all(
    ["NIP-0001", "NIP-0002"].map((bankReference) =>
      sendTransfer(agent, vendor, { amountKobo: 6_000_00, bankReference }),
    ),
  );
  expect(listStatusCodes(responses)).toEqual([204, 409]);
});

test("a payout repeated with one idempotency key is recorded once", async ({ server, agent, vendor }) => {
  const payout = { amountKobo: 1_000_00, headers: { "idempotency-key": "payout-key-1" } };
  const responses = await Promise.all([sendTransfer(agent, vendor, payout), sendTransfer(agent, vendor, payout)]);
  expect(listStatusCodes(responses)).toEqual([204, 204]);
  expect((await getLedgerBalances(server)).bank).toBe(-1_000_00);
});

test("one bank reference is recorded once, however it is typed", async ({ agent, vendor, rider }) => {
  const responses = await Promise.all([
    sendTransfer(agent, vendor, { amountKobo: 1_000_00, bankReference: "NIP0001" }),
    sendTransfer(agent, rider, { path: "remittances", amountKobo: 1_000_00, bankReference: " nip 0001" }),
  ]);
  expect(listStatusCodes(responses)).toEqual([204, 409]);
});

test("a rider's payout is limited to their earnings less the cash held", async ({ agent, rider }) => {
  const response = await sendTransfer(agent, rider, { amountKobo: 3_000_01 });
  expect(response.body.message).toBe("That is more than the ₦3,000.00 that Kawo owes.");
});

test("a rider's net payout clears both their earnings and the cash held", async ({ agent, rider }) => {
  await sendTransfer(agent, rider, { amountKobo: 3_000_00 });
  expect(await rider.get("/rider/earnings")).toMatchObject({ balanceKobo: 0, cashHeldKobo: 0 });
});

test("a payout sent before a new cash job leaves that job's cash held", async ({ server, agent, rider }) => {
  await addCashHeld(server, rider, 4_000_00);
  await sendTransfer(agent, rider, { amountKobo: 3_000_00 });
  expect(await rider.get("/rider/earnings")).toMatchObject({ balanceKobo: 0, cashHeldKobo: 4_000_00 });
});

test("a payout recorded after the rider settled counts as cash held", async ({ server, agent, rider }) => {
  await addCashHeld(server, rider, 4_000_00);
  await sendTransfer(agent, rider, { path: "remittances", amountKobo: 1_000_00 });
  await sendTransfer(agent, rider, { amountKobo: 3_000_00, bankReference: "NIP-0002" });
  expect(await rider.get("/rider/earnings")).toMatchObject({ balanceKobo: 0, cashHeldKobo: 3_000_00 });
});

test("recordPayout stays allowed after a cash job makes the net amount negative", async ({ server, agent, rider }) => {
  await addCashHeld(server, rider, 4_000_00);
  expect((await agent.get(`/support/partners/${rider.id}`)).allowedActions).toContain("recordPayout");
});

test("an earlier net amount is not paid a second time", async ({ server, agent, rider }) => {
  await addCashHeld(server, rider, 4_000_00);
  await sendTransfer(agent, rider, { amountKobo: 3_000_00 });
  const response = await sendTransfer(agent, rider, { amountKobo: 1, bankReference: "NIP-0002" });
  expect(response.body.code).toBe("amount_too_large");
});

test("a net amount from 24 hours ago is refused", async ({ server, agent, rider }) => {
  await addCashHeld(server, rider, 1_000_00);
  await server.advanceClock({ hours: 24 });
  const response = await sendTransfer(agent, rider, { amountKobo: 3_000_00 });
  expect(response.body.message).toBe("That is more than the ₦2,000.00 that Kawo owes.");
});

test("a remittance lowers the cash held and leaves the earnings", async ({ agent, rider }) => {
  await sendTransfer(agent, rider, { path: "remittances", amountKobo: 2_000_00 });
  expect(await rider.get("/rider/earnings")).toMatchObject({ balanceKobo: 8_000_00, cashHeldKobo: 3_000_00 });
});

test("a remittance of exactly the net amount leaves no earnings and no cash held", async ({ server, agent }) => {
  const rider = await createRiderWithBalance(server, { balanceKobo: 2_000_00, cashHeldKobo: 5_000_00 });
  await sendTransfer(agent, rider, { path: "remittances", amountKobo: 3_000_00 });
  expect(await rider.get("/rider/earnings")).toMatchObject({ balanceKobo: 0, cashHeldKobo: 0 });
});

test("a remittance above the cash held is refused", async ({ agent, rider }) => {
  const response = await sendTransfer(agent, rider, { path: "remittances", amountKobo: 5_000_01 });
  expect(response.body.message).toBe("That is more than the ₦5,000.00 of cash held.");
});

test("transfers are listed with the amount that passed through the bank", async ({ agent, rider }) => {
  await sendTransfer(agent, rider, { path: "remittances", amountKobo: 2_000_00 });
  await sendTransfer(agent, rider, { amountKobo: 4_500_00, bankReference: "NIP-0002" });
  expect((await agent.get(`/support/partners/${rider.id}/transfers`)).rows).toMatchObject([
    { kind: "payout", amountKobo: 4_500_00, bankReference: "NIP-0002" },
    { kind: "remittance", amountKobo: 2_000_00, bankReference: "NIP-0001" },
  ]);
});

test("a payout is in the partner's audit log", async ({ agent, vendor }) => {
  await sendTransfer(agent, vendor, { amountKobo: 6_000_00 });
  expect((await agent.get(`/support/partners/${vendor.id}/audit-log`)).rows).toMatchObject([
    { action: "recorded_payout", amountKobo: 6_000_00, reason: "Bank reference NIP-0001" },
  ]);
});

test.for(["payouts", "remittances"])("an agent who rides cannot record their own %s", async (path, { server }) => {
  const rider = await createRiderWithBalance(server, { ...RIDER_BALANCE, roles: ["customer", "support"] });
  const response = await sendTransfer(rider, rider, { path, amountKobo: 1_000_00 });
  expect(response).toMatchObject({ statusCode: 403, body: { code: "conflict_of_interest" } });
});
