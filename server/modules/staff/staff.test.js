import { expect } from "vitest";
import { createStaffMember, createUser, createVendor } from "../../test/accountFixtures.js";
import { listStatusCodes } from "../../test/listStatusCodes.js";
import { test } from "../../test/serverTest.js";
import { revokeRole } from "../accounts/changeRoles.js";

const requestAddition = (vendor, email) => vendor.owner.request("POST", "/vendor/staff", { email });

test("adds a user by email, ignoring case and spaces", async ({ server }) => {
  const vendor = await createVendor(server);
  const user = await createUser(server, { email: "kemi@kawo.test" });
  await requestAddition(vendor, " Kemi@Kawo.test ");
  expect(await user.get("/me")).toMatchObject({
    roles: ["customer", "vendor"],
    vendorId: vendor.id,
    isVendorOwner: false,
  });
});

test("lists only the vendor's own users, owner first", async ({ server }) => {
  const vendor = await createVendor(server);
  await createStaffMember(server, vendor, { name: "Ada Eze" });
  await createStaffMember(server, await createVendor(server));
  expect(await vendor.owner.get("/vendor/staff")).toMatchObject([{ name: "Bisi Adeyemi" }, { name: "Ada Eze" }]);
});

test.for([
  ["has another email", { email: "other@kawo.test" }],
  ["has not finished signing up", { phone: null }],
  ["has requested deletion", { deletionRequestedAt: new Date("2027-01-12") }],
  ["is a support agent", { roles: ["customer", "support"] }],
])("returns 404 when the only user %s", async ([, columns], { server }) => {
  await createUser(server, { email: "kemi@kawo.test", ...columns });
  const response = await requestAddition(await createVendor(server), "kemi@kawo.test");
  expect(response).toMatchObject({ statusCode: 404, body: { code: "account_not_found" } });
});

test("only one of two vendors that add a user concurrently succeeds", async ({ server }) => {
  const vendors = [await createVendor(server), await createVendor(server)];
  const { email } = await createUser(server);
  const responses = await Promise.all(vendors.map((vendor) => requestAddition(vendor, email)));
  expect(listStatusCodes(responses)).toEqual([204, 409]);
});

test("returns 409 for a user with a pending vendor application", async ({ server }) => {
  const { id, owner: applicant } = await createVendor(server);
  await revokeRole(server.context, { userId: applicant.id, role: "vendor" });
  await server.database.updateTable("vendors").set({ status: "pending" }).where("id", "=", id).execute();
  const response = await requestAddition(await createVendor(server), applicant.email);
  expect(response.body.message).toBe("They have applied to open a shop of their own.");
});

test("returns 409 for the 31st user of a vendor", async ({ server }) => {
  const vendor = await createVendor(server);
  const membership = { vendorId: vendor.id, roles: ["customer", "vendor"] };
  await Promise.all(Array.from({ length: 29 }, () => createUser(server, membership)));
  const { email } = await createUser(server);
  expect(await requestAddition(vendor, email)).toMatchObject({ statusCode: 409, body: { code: "too_many_staff" } });
});

test("a removed staff member's session loses access", async ({ server }) => {
  const vendor = await createVendor(server);
  const member = await createStaffMember(server, vendor);
  await vendor.owner.delete(`/vendor/staff/${member.id}`);
  expect(await member.request("GET", "/vendor/store")).toMatchObject({ statusCode: 403 });
});

test("a staff member who leaves becomes a customer", async ({ server }) => {
  const member = await createStaffMember(server, await createVendor(server));
  await member.post("/vendor/staff/leave");
  expect(await member.get("/me")).toMatchObject({ roles: ["customer"], activeRole: "customer", vendorId: null });
});

test("returns 409 when the owner leaves", async ({ server }) => {
  const { owner } = await createVendor(server);
  const response = await owner.request("POST", "/vendor/staff/leave");
  expect(response).toMatchObject({ statusCode: 409, body: { code: "owner_cannot_leave" } });
});

test("returns 404 when removing another vendor's staff member", async ({ server }) => {
  const member = await createStaffMember(server, await createVendor(server));
  const { owner } = await createVendor(server);
  expect(await owner.request("DELETE", `/vendor/staff/${member.id}`)).toMatchObject({ statusCode: 404 });
});

test.for([
  ["GET", "/vendor/store/sales"],
  ["GET", "/vendor/statement"],
  ["GET", "/vendor/staff"],
  ["POST", "/vendor/staff"],
  ["DELETE", "/vendor/staff/00000000-0000-4000-8000-000000000000"],
])("%s %s returns 403 to staff who are not the owner", async ([method, url], { server }) => {
  const member = await createStaffMember(server, await createVendor(server));
  expect(await member.request(method, url)).toMatchObject({ statusCode: 403 });
});
