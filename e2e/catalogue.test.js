import { readFile } from "node:fs/promises";
import { addItem, listItemNames, listItems } from "@kawo/server/modules/catalogue/test/catalogueRequests.js";
import { createImage } from "@kawo/server/modules/photos/test/uploadFile.js";
import { createVendor } from "@kawo/server/test/accountFixtures.js";
import { answerDialog, getButton, getField, getText, openTab, tapButton } from "./test/actions.js";
import { addCatalogueItem, pickCsvFile, pickFile, tapCatalogueMenuEntry } from "./test/catalogueActions.js";
import { test as baseTest, expect } from "./test/fixtures.js";

/** `vendor` sells Party jollof rice and Ofada rice in the section Rice, and `page` shows its Catalogue tab. */
const test = baseTest.extend({
  vendor: async ({ server }, provide) => {
    const vendor = await createVendor(server);
    await addItem(vendor, { name: "Ofada rice", description: "With ayamase" });
    await provide(vendor);
  },
  page: async ({ vendor, openApp }, provide) => {
    const page = await openApp(vendor.owner);
    await openTab(page, "Catalogue");
    await getText(page, "2 items").waitFor();
    await provide(page);
  },
});

async function saveItem(page) {
  await tapButton(page, "Save item");
  await getText(page, "Item saved").waitFor();
}

test("adds an item in a new section", async ({ page, vendor }) => {
  await addCatalogueItem(page, { sectionName: "Drinks", name: "Zobo", price: "1,500" });
  expect(await listItems(vendor, { query: "zobo" })).toMatchObject([{ sectionName: "Drinks", priceKobo: 1_500_00 }]);
});

test("adds a photo to an item", async ({ page }) => {
  await tapButton(page, /^Ofada rice/);
  await pickFile(page, "Choose a photo", {
    name: "ofada.png",
    mimeType: "image/png",
    buffer: await createImage().png().toBuffer(),
  });
  await getButton(page, "Remove photo").waitFor();
  await saveItem(page);
  await expect(getButton(page, /^Ofada rice/).locator("img")).toHaveAttribute("src", /\/photos\/.+\/list$/);
});

test("adds an option group to an item", async ({ page, vendor }) => {
  await tapButton(page, /^Party jollof rice/);
  await tapButton(page, /^Add an option group/);
  await getField(page, "Group name").fill("Protein");
  await getField(page, "Pick at least").fill("1");
  await getField(page, "Choice 1").fill("Beef");
  await tapButton(page, "Add a choice");
  await getField(page, "Choice 2").fill("Turkey");
  await getField(page, "Extra price of choice 2").fill("2500");
  await tapButton(page, "Done");
  await saveItem(page);

  const [{ options }] = await listItems(vendor);
  expect(options).toMatchObject([
    { name: "Protein", minCount: 1, maxCount: 1, choices: [{ name: "Beef" }, { name: "Turkey", priceKobo: 2_500_00 }] },
  ]);
});

test("editing an option group keeps its choice ids", async ({ page, vendor }) => {
  const group = { name: "Size", minCount: 1, maxCount: 1, choices: [{ name: "Big", priceKobo: 0 }] };
  const item = await addItem(vendor, { name: "Fried rice", options: [group] });
  await page.getByRole("radio", { name: "Rice" }).click();
  await tapButton(page, /^Fried rice/);
  await tapButton(page, /^Size/);
  await getField(page, "Choice 1").fill("Large");
  await tapButton(page, "Done");
  await saveItem(page);

  const [{ options }] = await listItems(vendor, { query: "fried" });
  expect(options[0].choices).toMatchObject([{ id: item.options[0].choices[0].id, name: "Large" }]);
});

test("a similar item starts with the original's values", async ({ page, vendor }) => {
  await tapButton(page, /^Ofada rice/);
  await tapButton(page, "Add a similar item");
  await getText(page, "New item").waitFor();
  await getField(page, "Name").fill("Ofada tray");
  await saveItem(page);
  expect(await listItems(vendor, { query: "ofada" })).toMatchObject([
    { name: "Ofada rice" },
    { name: "Ofada tray", description: "With ayamase" },
  ]);
});

test("shows a duplicate name beside its field", async ({ page }) => {
  await tapButton(page, /^Party jollof rice/);
  await getField(page, "Name").fill("ofada rice");
  await tapButton(page, "Save item");
  await expect(getText(page, "Rice already has an item called Ofada rice.")).toBeVisible();
});

test("saving without a section opens the list of sections", async ({ page }) => {
  await tapButton(page, "Add item");
  await tapButton(page, "Save item");
  await expect(page.getByRole("heading", { name: "Choose a section" })).toBeVisible();
});

test("asks before discarding an edited item", async ({ page }) => {
  await tapButton(page, "Add item");
  await getField(page, "Name").fill("Zobo");
  await tapButton(page, "Back");
  await answerDialog(page, "Keep editing");
  await expect(getField(page, "Name")).toHaveValue("Zobo");
});

test("leaves an untouched new item without asking", async ({ page }) => {
  await tapButton(page, "Add item");
  await tapButton(page, "Back");
  await expect(getButton(page, "Manage catalogue")).toBeVisible();
});

test("one tap marks an item as out of stock", async ({ page }) => {
  const stockSwitch = page.getByRole("switch", { name: "Ofada rice in stock" });
  await stockSwitch.click();
  await expect(stockSwitch).not.toBeChecked();
  await expect(getText(page, "2 items · 1 out of stock")).toBeVisible();
});

test("search lists only the matching items", async ({ page }) => {
  await page.getByRole("searchbox").fill("ofada");
  await expect(getButton(page, /rice/)).toHaveText([/Ofada rice/]);
});

test("moves an item up", async ({ page, vendor }) => {
  await tapCatalogueMenuEntry(page, "Arrange items");
  await tapButton(page, "Move Ofada rice up");
  await expect.poll(() => listItemNames(vendor)).toEqual(["Ofada rice", "Party jollof rice"]);
});

test("deletes an item after a confirmation", async ({ page }) => {
  await tapButton(page, /^Ofada rice/);
  await tapButton(page, "Delete item");
  await answerDialog(page, "Delete");
  await expect(getText(page, "1 item")).toBeVisible();
});

test("deletes a section after a confirmation", async ({ page }) => {
  await tapCatalogueMenuEntry(page, "Sections");
  await tapButton(page, "Rice 2 items");
  await tapButton(page, "Delete section");
  await answerDialog(page, "Delete");
  await expect(getText(page, "No sections yet")).toBeVisible();
});

test("imports a file after its preview", async ({ page }) => {
  await tapCatalogueMenuEntry(page, "Import a spreadsheet");
  await pickCsvFile(page, "Section;Name;Price\nDrinks;Zobo;₦1,500");
  await tapButton(page, "Import 1 item");
  await expect(getButton(page, "Zobo ₦1,500.00 In stock")).toBeVisible();
});

test("the preview names an invalid row", async ({ page }) => {
  await tapCatalogueMenuEntry(page, "Import a spreadsheet");
  await pickCsvFile(page, "Name,Price\nZobo,500\nKunu,1.500");
  await expect(getText(page, "Row 3 · Kunu")).toBeVisible();
});

test("an exported file previews as no change", async ({ page }) => {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    tapCatalogueMenuEntry(page, "Export a spreadsheet"),
  ]);
  await tapCatalogueMenuEntry(page, "Import a spreadsheet");
  await pickCsvFile(page, await readFile(await download.path()));
  await expect(getText(page, "2 unchanged")).toBeVisible();
});
