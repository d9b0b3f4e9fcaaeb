import { DEMO_RIDER_APPLICATION, DEMO_VENDOR_APPLICATION } from "@kawo/dev/seed/seedApplications.js";
import { expect } from "vitest";
import {
  createRider,
  createStaffMember,
  createSupportAgent,
  createUser,
  createVendor,
} from "../../test/accountFixtures.js";
import { listStatusCodes } from "../../test/listStatusCodes.js";
import { test } from "../../test/serverTest.js";

const APPLICATIONS = { vendor: DEMO_VENDOR_APPLICATION, rider: DEMO_RIDER_APPLICATION };
const withAccountNumber = (accountNumber) => ({
  bankAccount: { ...DEMO_RIDER_APPLICATION.bankAccount, accountNumber },
});

function sendApplication(user, type, overrides) {
  return user.request("POST", `/applications/${type}`, { ...APPLICATIONS[type], ...overrides });
}

test("an application is pending, with the area of its pin", async ({ server }) => {
  const user = await createUser(server);
  await sendApplication(user, "vendor", { lat: 6.5095, lng: 3.3711 });
  expect(await user.get("/applications")).toMatchObject({
    vendor: { status: "pending", area: expect.stringContaining("Yaba") },
    rider: null,
  });
});

test.for([
  ["vendor", { cacNumber: "rc 1234567" }, { cacNumber: "RC1234567" }],
  ["vendor", { cacNumber: "BN No. 234-5678" }, { cacNumber: "BN2345678" }],
  ["vendor", { cacNumber: "CAC/IT/NO 45678" }, { cacNumber: "IT45678" }],
  ["vendor", { cacNumber: " 1234567" }, { cacNumber: "1234567" }],
  ["vendor", { phone: "0801 234 5678" }, { phone: "+2348012345678" }],
  ["vendor", { category: "store", licenceNumber: "" }, { licenceNumber: null }],
  ["rider", { plateNumber: "kja-482ql" }, { plateNumber: "KJA 482 QL" }],
  ["rider", { plateNumber: "QL 48 KJA" }, { plateNumber: "QL 48 KJA" }],
  ["rider", withAccountNumber("012-345 6789"), withAccountNumber("0123456789")],
])("a %s application with %j is stored as %j", async ([type, input, expected], { server }) => {
  const user = await createUser(server);
  await sendApplication(user, type, input);
  expect((await user.get("/applications"))[type]).toMatchObject(expected);
});

test.for([
  ["vendor", { licenceNumber: " " }, "Enter your pharmacy's licence number."],
  ["vendor", { cacNumber: "pending" }, "Enter the number on your CAC certificate, such as RC 1234567."],
  ["vendor", { lat: 51.5 }, "Choose a spot in Nigeria."],
  ["rider", { plateNumber: "482" }, "Enter a plate number, such as KJA 482 QL."],
  ["rider", withAccountNumber("123456789"), "Enter the 10-digit account number."],
])("a %s application with %j is refused", async ([type, input, expectedMessage], { server }) => {
  const response = await sendApplication(await createUser(server), type, input);
  expect(response).toMatchObject({ statusCode: 400, body: { message: expectedMessage } });
});

test("of two concurrent applications by one user, one is refused", async ({ server }) => {
  const user = await createUser(server);
  const responses = await Promise.all([sendApplication(user, "vendor"), sendApplication(user, "vendor")]);
  expect(listStatusCodes(responses)).toEqual([204, 409]);
});

test("a shop's staff member cannot apply as a vendor", async ({ server }) => {
  const vendor = await createVendor(server);
  const staffMember = await createStaffMember(server, vendor);
  expect((await sendApplication(staffMember, "vendor")).body.code).toBe("already_in_shop");
});

test("a suspended rider cannot apply again", async ({ server }) => {
  const rider = await createRider(server);
  await (await createSupportAgent(server)).post(`/support/partners/${rider.id}/suspend`, { reason: "Complaints" });
  expect((await sendApplication(rider, "rider")).body.code).toBe("already_approved");
});

test("a user who requested deletion cannot apply", async ({ server }) => {
  const user = await createUser(server);
  await user.post("/me/deletion");
  expect((await sendApplication(user, "rider")).body.code).toBe("deletion_requested");
});
