import { createNameKey } from "@kawo/domain";
import { RequestError } from "../../http/errors.js";
import { checkSectionCount } from "./catalogueLimits.js";
import { changeCatalogue } from "./changeCatalogue.js";
import { getSection, listSections } from "./sectionQueries.js";
import { getNextSortOrder } from "./sortOrders.js";

function checkNameIsUnique(otherSections, name) {
  const duplicate = otherSections.find((section) => createNameKey(section.name) === createNameKey(name));
  if (duplicate) throw new RequestError(409, "duplicate_name", `You already have a section called ${duplicate.name}.`);
}

export function createSection(context, { vendorId, name }) {
  return changeCatalogue(context, vendorId, async (transaction) => {
    const sections = await listSections(transaction, vendorId);
    checkNameIsUnique(sections, name);
    checkSectionCount(sections.length + 1);

    const { id } = await transaction.database
      .insertInto("menuSections")
      .values({ vendorId, name, sortOrder: getNextSortOrder(sections) })
      .returning("id")
      .executeTakeFirstOrThrow();
    return getSection(transaction, { vendorId, sectionId: id });
  });
}

export function renameSection(context, { vendorId, sectionId, name }) {
  return changeCatalogue(context, vendorId, async (transaction) => {
    const section = await getSection(transaction, { vendorId, sectionId });
    const sections = await listSections(transaction, vendorId);
    const otherSections = sections.filter(({ id }) => id !== section.id);
    checkNameIsUnique(otherSections, name);

    await transaction.database.updateTable("menuSections").set({ name }).where("id", "=", section.id).execute();
    return { ...section, name };
  });
}
