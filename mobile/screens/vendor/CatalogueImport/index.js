import { useMemo, useState } from "react";
import { EmptyState, Header, QueryList, Screen } from "../../../components/layout/index.js";
import { Button, IconButton, ListRow, SegmentedTabs } from "../../../components/ui/index.js";
import { useCatalogueImport } from "../../../hooks/vendor/useCatalogueImport.js";
import { formatQuantity } from "../../../utils/format.js";
import { ImportGuide } from "./components/ImportGuide.js";
import { PreviewSummary } from "./components/PreviewSummary.js";
import { listPreviewTabs } from "./listPreviewTabs.js";

export function CatalogueImportScreen({ navigation }) {
  const { file, preview, chooseFile, refreshPreview, importFile, isPreviewing, isImporting } = useCatalogueImport();
  const [tabValue, setTabValue] = useState(null);
  const tabs = useMemo(() => (preview ? listPreviewTabs(preview) : []), [preview]);
  const tab = tabs.find(({ value }) => value === tabValue) ?? tabs[0];
  const importableCount = preview?.errors.length === 0 ? preview.additions.length + preview.changes.length : 0;

  const replaceFileButton = importableCount > 0 && (
    <IconButton
      icon="folder-open-outline"
      tone="dark"
      label="Choose another file"
      requiresNetwork
      disabled={isPreviewing || isImporting}
      onPress={chooseFile}
    />
  );
  const header = (
    <Header title="Import items" subtitle={file?.name} trailing={replaceFileButton}>
      {tabs.length > 1 && <SegmentedTabs options={tabs} value={tab.value} onChange={setTabValue} />}
    </Header>
  );
  const action =
    importableCount > 0
      ? {
          label: `Import ${formatQuantity(importableCount, "item")}`,
          onPress: () => importFile(() => navigation.goBack()),
        }
      : { label: file ? "Choose another file" : "Choose a CSV file", onPress: chooseFile };

  return (
    <Screen header={header} footer={<Button requiresNetwork isPending={isPreviewing || isImporting} {...action} />}>
      {preview ? (
        <QueryList
          key={tab?.value}
          query={{ data: preview, refetch: refreshPreview }}
          rows={tab?.rows}
          isGrouped
          intro={<PreviewSummary preview={preview} />}
          renderRow={(row) => <ListRow {...tab.describeRow(row)} />}
          emptyState={
            <EmptyState
              icon="check"
              tone="success"
              title="Nothing to change"
              message="This file adds nothing new to your catalogue."
            />
          }
        />
      ) : (
        <ImportGuide />
      )}
    </Screen>
  );
}
