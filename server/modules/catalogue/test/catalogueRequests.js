import { uploadFile } from "../../photos/test/uploadFile.js";

/** Adds an item to a vendor fixture's section through the API. */
export function addItem(vendor, values) {
  return vendor.owner.post("/vendor/items", {
    sectionId: vendor.section.id,
    name: "Ofada rice",
    priceKobo: 3_500_00,
    ...values,
  });
}

export async function listItems(vendor, filters) {
  return (await vendor.owner.get("/vendor/items", filters)).rows;
}

export async function listItemNames(vendor, filters) {
  return (await listItems(vendor, filters)).map((item) => item.name);
}

export async function previewCsv(vendor, content) {
  return (await uploadFile(vendor.owner, "/vendor/catalogue/import/preview", content)).body;
}

export function importCsv(vendor, content, query) {
  return uploadFile(vendor.owner, `/vendor/catalogue/import?${new URLSearchParams(query)}`, content);
}
