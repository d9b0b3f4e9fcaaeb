import { useState } from "react";
import { MovableRow } from "../../../components/catalogue/MovableRow.js";
import { MoveSheet } from "../../../components/catalogue/MoveSheet.js";
import { SectionNameSheet } from "../../../components/catalogue/SectionNameSheet.js";
import { EmptyState, Header, QueryList, Screen } from "../../../components/layout/index.js";
import { Button, ListRow } from "../../../components/ui/index.js";
import { useConfirmDeleteSection, useMoveSection, useSections } from "../../../hooks/vendor/useSections.js";
import { formatQuantity } from "../../../utils/format.js";

export function SectionsScreen() {
  const query = useSections();
  const sections = query.data ?? [];
  const moveSection = useMoveSection();
  const confirmDeleteSection = useConfirmDeleteSection();
  const [selectedSection, setSelectedSection] = useState();
  const [isEditingName, setIsEditingName] = useState(false);

  function closeSheet() {
    setSelectedSection(undefined);
    setIsEditingName(false);
  }

  return (
    <Screen
      header={<Header title="Sections" subtitle="Customers see them in this order" />}
      footer={<Button icon="plus" label="Add section" onPress={() => setIsEditingName(true)} />}
    >
      <QueryList
        query={query}
        rows={sections}
        isGrouped
        renderRow={(section, index) => (
          <MovableRow
            entry={section}
            subtitle={formatQuantity(section.itemCount, "item")}
            isFirst={index === 0}
            isLast={index === sections.length - 1}
            moveMutation={moveSection}
            onPress={() => setSelectedSection(section)}
          />
        )}
        emptyState={
          <EmptyState
            icon="format-list-bulleted"
            title="No sections yet"
            message="Sections group your items, such as Soups or Drinks."
          />
        }
      />
      {isEditingName && <SectionNameSheet section={selectedSection} onSave={closeSheet} onClose={closeSheet} />}
      {selectedSection && !isEditingName && (
        <MoveSheet entry={selectedSection} moveMutation={moveSection} onClose={closeSheet}>
          <ListRow icon="pencil-outline" title="Rename" onPress={() => setIsEditingName(true)} />
          <ListRow
            icon="trash-can-outline"
            tone="danger"
            title="Delete section"
            requiresNetwork
            onPress={() => confirmDeleteSection(selectedSection, closeSheet)}
          />
        </MoveSheet>
      )}
    </Screen>
  );
}
