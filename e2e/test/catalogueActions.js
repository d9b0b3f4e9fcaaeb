import { getButton, getField, tapButton } from "./actions.js";

/** From the Catalogue tab, adds an item in a new section and returns to the tab. `price` is typed as it is given. */
export async function addCatalogueItem(page, { sectionName, name, price }) {
  await tapButton(page, "Add item");
  await getField(page, "Name").fill(name);
  await getField(page, "Price").fill(String(price));
  await tapButton(page, "New section");
  await getField(page, "Section name").fill(sectionName);
  await tapButton(page, "Save section");
  await tapButton(page, "Save item");
  await getButton(page, "Save item").waitFor({ state: "hidden" });
}

/** Taps a button that opens a file picker, and picks `file`, which is `{ name, mimeType, buffer }`. */
export async function pickFile(page, buttonName, file) {
  const [fileChooser] = await Promise.all([page.waitForEvent("filechooser"), tapButton(page, buttonName)]);
  await fileChooser.setFiles(file);
}

/** On the import screen, picks a CSV file whose content is the text or bytes `content`. */
export function pickCsvFile(page, content) {
  return pickFile(page, /^Choose .* file$/, {
    name: "price list.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(content),
  });
}

/** From the Catalogue tab, taps the entry of its menu that starts with `title`. */
export async function tapCatalogueMenuEntry(page, title) {
  await tapButton(page, "Manage catalogue");
  await tapButton(page, new RegExp(`^${title}`));
}
