import { expect } from "vitest";
import { createVendor } from "../../../test/accountFixtures.js";
import { test } from "../../../test/serverTest.js";
import { addItem, previewCsv } from "../test/catalogueRequests.js";

test("exports UTF-8 with a byte-order mark", async ({ server }) => {
  const vendor = await createVendor(server);
  expect(await vendor.owner.get("/vendor/catalogue/export")).toBe(
    '\uFEFF"Section","Name","Description","Price","In stock","Kawo ID"\r\n' +
      `"Rice","Party jollof rice","","4250.00","Yes","${vendor.item.id}"\r\n`,
  );
});

test.for(["=1+1", "+1", "-1", "@SUM(A1)", "=1+1\nsecond line"])(
  "escapes the formula %j",
  async (description, { server }) => {
    const vendor = await createVendor(server, { item: { description } });
    expect(await vendor.owner.get("/vendor/catalogue/export")).toContain(`,"'${description}",`);
  },
);

test("importing an export changes nothing", async ({ server }) => {
  const vendor = await createVendor(server);
  const texts = [
    "=1+1",
    "'=1+1",
    "'Tis tea",
    '12" pizza, large; hot',
    "Ẹ̀fọ́ rírò 🌶",
    "Two\r\nlines",
    "007",
    "Name",
    "Total",
  ];
  for (const text of texts)
    await addItem(vendor, { name: text, description: text, priceKobo: 1_024_35, inStock: false });

  const preview = await previewCsv(vendor, await vendor.owner.get("/vendor/catalogue/export"));
  expect(preview).toMatchObject({ additions: [], changes: [], errors: [], newSectionNames: [], unchangedCount: 10 });
});

test("the template is a valid import", async ({ server }) => {
  const vendor = await createVendor(server);
  const preview = await previewCsv(vendor, await vendor.owner.get("/vendor/catalogue/template"));
  expect(preview).toMatchObject({
    errors: [],
    additions: [{ name: "Bottled water 75 cl" }, { name: "Plantain chips" }],
  });
});
