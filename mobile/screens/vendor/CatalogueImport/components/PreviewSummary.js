import { formatCount } from "@kawo/domain";
import { Banner } from "../../../../components/ui/index.js";
import { formatQuantity, joinDetails } from "../../../../utils/format.js";

const MAX_LISTED_NAME_COUNT = 6;

function formatNames(names) {
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(", ");
  const remainingCount = names.length - MAX_LISTED_NAME_COUNT;
  return remainingCount > 0 ? `${listedNames} and ${remainingCount} more` : listedNames;
}

export function PreviewSummary({ preview }) {
  const { errors, additions, changes, unchangedCount, newSectionNames, ignoredHeadings } = preview;
  const counts = joinDetails(
    additions.length > 0 && `${formatCount(additions.length)} new`,
    changes.length > 0 && `${formatCount(changes.length)} changed`,
    unchangedCount > 0 && `${formatCount(unchangedCount)} unchanged`,
  );

  return (
    <>
      {errors.length > 0 ? (
        <Banner
          tone="danger"
          title={`Fix ${formatQuantity(errors.length, "row")} first`}
          message="Nothing has been imported. Correct the file, then choose it again."
        />
      ) : (
        <Banner
          tone="info"
          icon="file-table-outline"
          title={counts || "This file has headings but no items"}
          message={newSectionNames.length > 0 && `New sections: ${formatNames(newSectionNames)}`}
        />
      )}
      {ignoredHeadings.length > 0 && <Banner message={`Columns left out: ${formatNames(ignoredHeadings)}`} />}
    </>
  );
}
