import { formatCount, MAX_ITEM_COUNT } from "@kawo/domain";
import { ScrollContent } from "../../../../components/layout/index.js";
import { CardList, ListRow, SectionTitle } from "../../../../components/ui/index.js";
import { useExportCatalogue, useExportTemplate } from "../../../../hooks/vendor/useCatalogueExport.js";
import { useSections } from "../../../../hooks/vendor/useSections.js";

export function ImportGuide() {
  const hasItems = useSections().data?.some((section) => section.itemCount > 0);
  const exportCatalogue = useExportCatalogue();
  const exportTemplate = useExportTemplate();
  const exportFile = hasItems ? exportCatalogue : exportTemplate;

  return (
    <ScrollContent>
      <CardList>
        <ListRow
          icon="file-table-outline"
          title={hasItems ? "Export your catalogue" : "Get the template"}
          subtitle={hasItems ? "Edit it, then import it here" : "Fill it in, then import it here"}
          requiresNetwork
          disabled={exportFile.isPending}
          onPress={() => exportFile.mutate()}
        />
      </CardList>
      <SectionTitle>How it works</SectionTitle>
      <CardList>
        <ListRow
          icon="table-edit"
          tone="control"
          title="List one item in each row"
          subtitle="Head the columns Name and Price. You can add Section, Description and In stock."
        />
        <ListRow
          icon="content-save-outline"
          tone="control"
          title="Save it as CSV UTF-8"
          subtitle={`Up to ${formatCount(MAX_ITEM_COUNT)} rows and 5 MB.`}
        />
        <ListRow
          icon="eye-outline"
          tone="control"
          title="Check the preview"
          subtitle="Nothing changes until you confirm. Photos, options and items that aren't in the file stay as they are."
        />
      </CardList>
    </ScrollContent>
  );
}
