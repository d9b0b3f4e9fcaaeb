import { changeCatalogue } from "./changeCatalogue.js";
import { getSection } from "./sectionQueries.js";

/** Deletes a section together with its items. */
export function deleteSection(context, { vendorId, sectionId }) {
  return changeCatalogue(context, vendorId, async (transaction) => {
    const section = await getSection(transaction, { vendorId, sectionId });
    await transaction.database.deleteFrom("menuSections").where("id", "=", section.id).execute();
  });
}
