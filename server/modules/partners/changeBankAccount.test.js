import { expect } from "vitest";
import { createRider, createSupportAgent, createVendor } from "../../test/accountFixtures.js";
import { test } from "../../test/serverTest.js";

const bankAccount = { bankName: "Access Bank", accountNumber: "0099887766", accountName: "Iya Bisi Kitchen" };

function requestChange(agent, partner) {
  return agent.request("POST", `/support/partners/${partner.id}/bank-account`, { bankAccount, reason: "New bank" });
}

test("the change is in the audit log", async ({ server }) => {
  const [agent, vendor] = [await createSupportAgent(server), await createVendor(server)];
  await requestChange(agent, vendor);
  const { rows } = await agent.get(`/support/partners/${vendor.id}/audit-log`);
  expect(rows).toMatchObject([{ action: "changed_bank_account", reason: "New bank" }]);
});

test("an agent cannot change their own account", async ({ server }) => {
  const rider = await createRider(server, { roles: ["customer", "support"] });
  expect(await requestChange(rider, rider)).toMatchObject({ body: { code: "conflict_of_interest" } });
});

test("a closed partner gets no bank details again", async ({ server }) => {
  const vendor = await createVendor(server, { status: "closed" });
  expect(await requestChange(await createSupportAgent(server), vendor)).toMatchObject({ statusCode: 409 });
});
