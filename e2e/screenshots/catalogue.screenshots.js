import { createVendor } from "@kawo/server/test/accountFixtures.js";
import { answerDialog, getButton, getText, openTab, tapButton } from "../test/actions.js";
import { pickCsvFile, tapCatalogueMenuEntry } from "../test/catalogueActions.js";
import { test } from "../test/fixtures.js";
import { saveScreenshot, seedDemo } from "../test/screenshots.js";

async function openDemoCatalogue(server, openApp) {
  const { vendor } = await seedDemo(server);
  const page = await openApp(vendor.owner);
  await openTab(page, "Catalogue");
  return { page, vendor };
}

test("catalogue and sections", async ({ server, openApp }) => {
  const { page } = await openDemoCatalogue(server, openApp);
  await saveScreenshot(page, "vendor-catalogue");
  await tapButton(page, "Manage catalogue");
  await saveScreenshot(page, "vendor-catalogue-menu");
  await tapButton(page, /^Arrange items/);
  await saveScreenshot(page, "vendor-catalogue-arrange");
  await tapButton(page, /^Party jollof rice/);
  await saveScreenshot(page, "vendor-catalogue-move");
  await tapButton(page, "Close");
  await tapButton(page, "Done");

  await tapCatalogueMenuEntry(page, "Sections");
  await saveScreenshot(page, "vendor-sections");
  await getButton(page, /\d items$/)
    .first()
    .click();
  await saveScreenshot(page, "vendor-section-actions");
  await tapButton(page, "Close");
  await tapButton(page, "Add section");
  await saveScreenshot(page, "vendor-section-name");
});

test("item editor", async ({ server, openApp }) => {
  const { page } = await openDemoCatalogue(server, openApp);
  await tapButton(page, /^Party jollof rice/);
  await saveScreenshot(page, "vendor-item");
  await tapButton(page, /^Section/);
  await saveScreenshot(page, "vendor-item-section");
  await tapButton(page, "Close");
  await getButton(page, "Add a similar item").scrollIntoViewIfNeeded();
  await saveScreenshot(page, "vendor-item-options");
  await tapButton(page, /^Protein/);
  await saveScreenshot(page, "vendor-item-option-group");
});

test("catalogue import", async ({ server, openApp }) => {
  const { page, vendor } = await openDemoCatalogue(server, openApp);
  const validCsv = `Section,Name,Price,Barcode\n,${vendor.item.name},9900,\n,Party jollof rice,N4500,\nSmall chops,Puff-puff (10 pieces),"₦1,500",\nSmall chops,Spring rolls,2000,\n`;
  await tapCatalogueMenuEntry(page, "Import a spreadsheet");

  await pickCsvFile(page, `${validCsv}Small chops,Samosa,1.500,\nSmall chops,,free,\nSmall chops,Spring rolls,2200,\n`);
  await getText(page, "Fix 3 rows first").waitFor();
  await saveScreenshot(page, "vendor-import-errors");
  await pickCsvFile(page, validCsv);
  await getButton(page, "Import 4 items").waitFor();
  await saveScreenshot(page, "vendor-import-additions");
  await openTab(page, "Changed");
  await saveScreenshot(page, "vendor-import-changes");
});

test("empty catalogue", async ({ server, openApp }) => {
  const vendor = await createVendor(server, { name: "Alagomeji Pharmacy", category: "pharmacy" });
  await vendor.owner.delete(`/vendor/sections/${vendor.section.id}`);
  const page = await openApp(vendor.owner);
  await openTab(page, "Catalogue");
  await saveScreenshot(page, "vendor-catalogue-empty");

  await tapButton(page, "Import items");
  await saveScreenshot(page, "vendor-import");
  await pickCsvFile(page, Buffer.from("Name,Price\nCafé,500", "latin1"));
  await page.getByRole("alertdialog").waitFor();
  await saveScreenshot(page, "vendor-import-refused");
  await answerDialog(page, "OK");
  await tapButton(page, "Back");

  await tapButton(page, "Add item");
  await tapButton(page, "Save item");
  await tapButton(page, "Close");
  await saveScreenshot(page, "vendor-item-errors");
});
