import { hash } from "node:crypto";
import { RequestError } from "../../../http/errors.js";
import { changeCatalogue } from "../changeCatalogue.js";
import { applyImportPlan } from "./applyImportPlan.js";
import { planImport } from "./planImport.js";
import { readTable } from "./readTable.js";

function createPreview(plan, { headings, columns }) {
  const effects = {
    newSectionNames: plan.newSectionNames,
    additions: plan.addedRows.map(({ rowNumber, item }) => ({ rowNumber, ...item })),
    changes: plan.changedRows.map(({ rowNumber, item, previousValues }) => ({ rowNumber, ...item, previousValues })),
  };
  return {
    ...effects,
    previewHash: hash("sha256", JSON.stringify(effects)),
    errors: plan.invalidRows.map(({ rowNumber, name, error }) => ({ rowNumber, name, message: error })),
    unchangedCount: plan.unchangedCount,
    ignoredHeadings: headings.filter((heading, index) => heading !== "" && !columns[index]),
  };
}

/** Returns what importing a CSV file would add and change, and its invalid rows. */
export async function previewImport(context, { vendorId, fileBytes }) {
  const table = readTable(fileBytes);
  return createPreview(await planImport(context, { vendorId, table }), table.header);
}

/** Applies every row of a CSV file or none. With a `previewHash`, the effects must be the ones that were previewed. */
export function importCatalogue(context, { vendorId, fileBytes, previewHash }) {
  const table = readTable(fileBytes);

  return changeCatalogue(context, vendorId, async (transaction) => {
    const plan = await planImport(transaction, { vendorId, table });
    const preview = createPreview(plan, table.header);
    if (preview.errors.length > 0) {
      const [{ rowNumber, message }] = preview.errors;
      throw new RequestError(400, "invalid_rows", `Nothing was imported. See row ${rowNumber}. ${message}`, {
        preview,
      });
    }

    const counts = { addedCount: plan.addedRows.length, changedCount: plan.changedRows.length };
    // This is also the answer to a repeated request whose first attempt was applied.
    if (counts.addedCount + counts.changedCount === 0) return counts;

    if (previewHash && previewHash !== preview.previewHash) {
      const message = "Your catalogue changed after this preview was made. Check the new preview, then import again.";
      throw new RequestError(409, "preview_outdated", message, { preview });
    }
    await applyImportPlan(transaction, { vendorId, plan });
    return counts;
  });
}
