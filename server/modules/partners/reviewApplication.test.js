import { DEMO_RIDER_APPLICATION, DEMO_VENDOR_APPLICATION } from "@kawo/dev/seed/seedApplications.js";
import { expect } from "vitest";
import { createSupportAgent, createUser, createVendor } from "../../test/accountFixtures.js";
import { listStatusCodes } from "../../test/listStatusCodes.js";
import { test } from "../../test/serverTest.js";
import { grantRole } from "../accounts/changeRoles.js";

async function createVendorApplication(server, { applicant, ...overrides } = {}) {
  applicant ??= await createUser(server);
  await applicant.post("/applications/vendor", { ...DEMO_VENDOR_APPLICATION, ...overrides });
  const { vendor } = await applicant.get("/applications");
  return { applicant, agent: await createSupportAgent(server), path: `/support/partners/${vendor.id}` };
}

test("approval makes the applicant the shop's owner", async ({ server }) => {
  const { applicant, agent, path } = await createVendorApplication(server);
  await agent.post(`${path}/approve`);
  expect(await applicant.get("/me")).toMatchObject({ roles: ["customer", "vendor"], isVendorOwner: true });
});

test("approving a shop's owner as a rider keeps their shop", async ({ server }) => {
  const { owner } = await createVendor(server);
  await owner.post("/applications/rider", DEMO_RIDER_APPLICATION);
  await (await createSupportAgent(server)).post(`/support/partners/${owner.id}/approve`);
  expect(await owner.get("/me")).toMatchObject({ roles: ["customer", "vendor", "rider"], isVendorOwner: true });
});

test("a rejection notifies the applicant of its reason", async ({ server }) => {
  const { applicant, agent, path } = await createVendorApplication(server);
  const socket = await applicant.connectSocket();
  await agent.post(`${path}/reject`, { reason: "The licence has expired." });
  await expect.poll(() => socket.listPayloads("notification")).toMatchObject([{ body: "The licence has expired." }]);
});

test("the audit log keeps a rejection after the next application is approved", async ({ server }) => {
  const { applicant, agent, path } = await createVendorApplication(server);
  await agent.post(`${path}/reject`, { reason: "The licence has expired." });
  await applicant.post("/applications/vendor", DEMO_VENDOR_APPLICATION);
  await agent.post(`${path}/approve`);
  expect((await agent.get(`${path}/audit-log`)).rows).toMatchObject([
    { action: "approved_application", agentName: "Zainab Bello" },
    { action: "rejected_application", reason: "The licence has expired." },
  ]);
});

test("of a concurrent approval and rejection, one is refused", async ({ server }) => {
  const { agent, path } = await createVendorApplication(server);
  const responses = await Promise.all([
    agent.request("POST", `${path}/approve`),
    agent.request("POST", `${path}/reject`, { reason: "No licence" }),
  ]);
  expect(listStatusCodes(responses)).toEqual([204, 409]);
});

test.for(["approve", "reject"])("an agent cannot %s their own application", async (action, { server }) => {
  const { applicant, path } = await createVendorApplication(server, { applicant: await createSupportAgent(server) });
  const response = await applicant.request("POST", `${path}/${action}`, { reason: "Checked" });
  expect(response).toMatchObject({ statusCode: 403, body: { code: "conflict_of_interest" } });
});

test("a customer cannot approve an application", async ({ server }) => {
  const { path } = await createVendorApplication(server);
  const response = await (await createUser(server)).request("POST", `${path}/approve`);
  expect(response.statusCode).toBe(403);
});

test("approval is refused once the applicant works for another shop", async ({ server }) => {
  const { applicant, agent, path } = await createVendorApplication(server);
  await grantRole(server.context, { userId: applicant.id, role: "vendor", vendorId: (await createVendor(server)).id });
  expect((await agent.request("POST", `${path}/approve`)).body.code).toBe("already_in_shop");
});

test("approval is refused once the applicant has requested deletion", async ({ server }) => {
  const { applicant, agent, path } = await createVendorApplication(server);
  await applicant.post("/me/deletion");
  expect((await agent.request("POST", `${path}/approve`)).body.code).toBe("deletion_requested");
});

test.for([
  ["ÌYÁ BÍSÍ kitchen!", ["Iya Bisi Kitchen"]],
  ["Iya Bisi's Kitchen Ltd", ["Iya Bisi Kitchen"]],
  ["IyaBisi Kitchen", ["Iya Bisi Kitchen"]],
  ["Mama Tobi Kitchen", []],
])("an application named %s matches %j", async ([name, expectedNames], { server }) => {
  await createVendor(server);
  const { agent, path } = await createVendorApplication(server, { name });
  const { similarVendors } = await agent.get(path);
  expect(similarVendors.map((vendor) => vendor.name)).toEqual(expectedNames);
});
