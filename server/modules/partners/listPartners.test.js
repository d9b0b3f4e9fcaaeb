import { DEMO_RIDER_APPLICATION, DEMO_VENDOR_APPLICATION } from "@kawo/dev/seed/seedApplications.js";
import { expect } from "vitest";
import { createRider, createSupportAgent, createUser, createVendor } from "../../test/accountFixtures.js";
import { test } from "../../test/serverTest.js";
import { createRiderWithBalance, createVendorWithBalance } from "./test/balanceFixtures.js";

async function getPartnerPage(server, query) {
  return (await createSupportAgent(server)).get("/support/partners", query);
}

const listNames = (page) => page.rows.map((partner) => partner.name);

test("applications of both types are listed oldest first", async ({ server }) => {
  const user = await createUser(server);
  await user.post("/applications/rider", DEMO_RIDER_APPLICATION);
  await user.post("/applications/vendor", DEMO_VENDOR_APPLICATION);
  await createVendor(server);
  expect(await getPartnerPage(server, { list: "application" })).toMatchObject({
    applicationCount: 2,
    rows: [{ name: "Amaka Obi" }, { name: "Tejuosho Care Pharmacy" }],
  });
});

test("a rider's row has their balance and cash held", async ({ server }) => {
  await createRiderWithBalance(server, { balanceKobo: 800_00, cashHeldKobo: 5_000_00 });
  const { rows } = await getPartnerPage(server, { list: "rider" });
  expect(rows).toMatchObject([{ balanceKobo: 800_00, cashHeldKobo: 5_000_00 }]);
});

test.for([
  ["all", ["Ajah Grill", "Bode Mart", "Cole Books"]],
  ["unsettled", ["Bode Mart"]],
  ["suspended", ["Cole Books"]],
])("the filter %s lists %j", async ([filter, expectedNames], { server }) => {
  await createVendor(server, { name: "Cole Books", status: "suspended" });
  await createVendorWithBalance(server, { name: "Bode Mart", balanceKobo: 100_00 });
  await createVendor(server, { name: "Ajah Grill" });
  expect(listNames(await getPartnerPage(server, { list: "vendor", filter }))).toEqual(expectedNames);
});

test.for([
  ["ojo femi", ["Fẹ́mi Òjó"]],
  ["0801 234 5678", ["Fẹ́mi Òjó"]],
  ["kja-482-ql", ["Fẹ́mi Òjó"]],
  ["tunde", []],
  ["%", []],
])("searching riders for %s finds %j", async ([query, expectedNames], { server }) => {
  await createRider(server, { name: "Fẹ́mi Òjó", phone: "+2348012345678" });
  expect(listNames(await getPartnerPage(server, { list: "rider", query }))).toEqual(expectedNames);
});

test("two pages list each of 21 riders with one name once", async ({ server }) => {
  await Promise.all(Array.from({ length: 21 }, () => createRider(server)));
  const firstPage = await getPartnerPage(server, { list: "rider" });
  const secondPage = await getPartnerPage(server, { list: "rider", cursor: firstPage.nextCursor });
  expect(secondPage.rows).toHaveLength(1);
  expect(firstPage.rows).not.toContainEqual(secondPage.rows[0]);
});
