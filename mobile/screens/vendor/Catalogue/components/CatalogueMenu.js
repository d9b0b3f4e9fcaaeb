import { useNavigation } from "@react-navigation/native";
import { Sheet } from "../../../../components/layout/index.js";
import { Column, ListRow } from "../../../../components/ui/index.js";
import { useExportCatalogue } from "../../../../hooks/vendor/useCatalogueExport.js";

export function CatalogueMenu({ hasItems, onArrange, onClose }) {
  const navigation = useNavigation();
  const exportCatalogue = useExportCatalogue();

  function openScreen(screenName) {
    onClose();
    navigation.navigate(screenName);
  }

  return (
    <Sheet title="Manage catalogue" onClose={onClose}>
      <Column>
        <ListRow
          icon="format-list-bulleted"
          title="Sections"
          subtitle="Add, rename, arrange or delete"
          onPress={() => openScreen("Sections")}
        />
        {hasItems && (
          <ListRow
            icon="swap-vertical"
            title="Arrange items"
            subtitle="Choose what customers see first"
            onPress={onArrange}
          />
        )}
        <ListRow
          icon="tray-arrow-down"
          title="Import a spreadsheet"
          subtitle="Add or change many items at once"
          onPress={() => openScreen("CatalogueImport")}
        />
        {hasItems && (
          <ListRow
            icon="tray-arrow-up"
            title="Export a spreadsheet"
            subtitle={exportCatalogue.isPending ? "Preparing your file…" : "Get all your items as a CSV file"}
            requiresNetwork
            disabled={exportCatalogue.isPending}
            onPress={() => exportCatalogue.mutate(undefined, { onSuccess: onClose })}
          />
        )}
      </Column>
    </Sheet>
  );
}
