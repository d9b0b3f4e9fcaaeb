import { formatCount, MAX_ITEM_COUNT } from "@kawo/domain";
import { RequestError } from "../../http/errors.js";

const MAX_SECTION_COUNT = 300;

function checkCount(count, maxCount, pluralNoun) {
  if (count <= maxCount) return;
  const message = `A catalogue can have ${formatCount(maxCount)} ${pluralNoun}. This would make ${formatCount(count)}.`;
  throw new RequestError(409, "catalogue_full", message);
}

export function checkItemCount(itemCount) {
  checkCount(itemCount, MAX_ITEM_COUNT, "items");
}

export function checkSectionCount(sectionCount) {
  checkCount(sectionCount, MAX_SECTION_COUNT, "sections");
}
