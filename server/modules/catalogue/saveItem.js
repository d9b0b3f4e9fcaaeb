import { randomUUID } from "node:crypto";
import { createNameKey, sumBy } from "@kawo/domain";
import { RequestError } from "../../http/errors.js";
import { checkPhotoOwner } from "../photos/checkPhotoOwner.js";
import { checkItemCount } from "./catalogueLimits.js";
import { changeCatalogue } from "./changeCatalogue.js";
import { getItem } from "./itemQueries.js";
import { getSection, listSections } from "./sectionQueries.js";

/** Keeps the ids that `savedOptions` has, which carts and past orders refer to, and replaces unknown or repeated ones. */
function assignOptionIds(options, savedOptions = []) {
  const availableIds = new Set(savedOptions.flatMap((group) => [group, ...group.choices]).map(({ id }) => id));

  function assignId(groupOrChoice) {
    if (!availableIds.has(groupOrChoice.id)) return { ...groupOrChoice, id: randomUUID() };
    availableIds.delete(groupOrChoice.id);
    return groupOrChoice;
  }

  return options.map((group) => ({ ...assignId(group), choices: group.choices.map(assignId) }));
}

async function checkNameIsUnique({ database }, { section, itemId, name }) {
  const items = await database.selectFrom("items").select(["id", "name"]).where("sectionId", "=", section.id).execute();
  const nameKey = createNameKey(name);
  const duplicate = items.find((item) => item.id !== itemId && createNameKey(item.name) === nameKey);
  if (duplicate) {
    throw new RequestError(409, "duplicate_name", `${section.name} already has an item called ${duplicate.name}.`);
  }
}

/** Checks `item` against the catalogue and returns its columns. An item that enters a section goes to its end. */
async function createItemColumns(transaction, { vendorId, item, savedItem }) {
  const section = await getSection(transaction, { vendorId, sectionId: item.sectionId });
  await checkPhotoOwner(transaction, { vendorId, photoId: item.photoId });
  await checkNameIsUnique(transaction, { section, itemId: savedItem?.id, name: item.name });
  return {
    ...item,
    options: JSON.stringify(assignOptionIds(item.options, savedItem?.options)),
    sortOrder: savedItem?.sectionId === section.id ? savedItem.sortOrder : section.nextItemSortOrder,
  };
}

export function createItem(context, { vendorId, item }) {
  return changeCatalogue(context, vendorId, async (transaction) => {
    const sections = await listSections(transaction, vendorId);
    checkItemCount(sumBy(sections, (section) => section.itemCount) + 1);

    const columns = await createItemColumns(transaction, { vendorId, item });
    const { id } = await transaction.database
      .insertInto("items")
      .values({ ...columns, vendorId })
      .returning("id")
      .executeTakeFirstOrThrow();
    return getItem(transaction, { vendorId, itemId: id });
  });
}

export function updateItem(context, { vendorId, itemId, item }) {
  return changeCatalogue(context, vendorId, async (transaction) => {
    const savedItem = await getItem(transaction, { vendorId, itemId });
    const columns = await createItemColumns(transaction, { vendorId, item, savedItem });
    await transaction.database.updateTable("items").set(columns).where("id", "=", savedItem.id).execute();
    return getItem(transaction, { vendorId, itemId });
  });
}
