import { getButton, getField, tapButton } from "./actions.js";

/** From the Catalogue tab, adds an item in a new section and returns to the tab. `price` is typed as it is given. */
export async function addCatalogueItem(page, { sectionName, name, price }) {
  await tapButton(page, "Add item");
  await getField(page, "Name").fill(name);
  await getField(page, "Price").fill(String(price));
  await tapButton(page, /^Section/);
  await tapButton(page, "New section");
  await getField(page, "Section name").fill(sectionName);
  await tapButton(page, "Save section");
  await tapButton(page, "Save item");
  await getButton(page, "Save item").waitFor({ state: "hidden" });
}
