import { useState } from "react";
import { MovableRow } from "../../../components/catalogue/MovableRow.js";
import { MoveActions } from "../../../components/catalogue/MoveActions.js";
import { SectionNameSheet } from "../../../components/catalogue/SectionNameSheet.js";
import { EmptyState, Header, QueryList, Screen } from "../../../components/layout/index.js";
import { Button, Column, ListRow } from "../../../components/ui/index.js";
import { useConfirmSectionDeletion, useMoveSection, useSections } from "../../../hooks/vendor/useSections.js";
import { formatQuantity } from "../../../utils/format.js";

export function SectionsScreen() {
  const query = useSections();
  const sections = query.data ?? [];
  const moveSection = useMoveSection();
  const confirmSectionDeletion = useConfirmSectionDeletion();
  const [selectedSection, setSelectedSection] = useState();
  const [isAdding, setIsAdding] = useState(false);

  function closeSheet() {
    setSelectedSection(undefined);
    setIsAdding(false);
  }

  return (
    <Screen
      header={<Header title="Sections" subtitle="Customers see them in this order" />}
      footer={<Button icon="plus" label="Add section" onPress={() => setIsAdding(true)} />}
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
      {isAdding && <SectionNameSheet onSave={closeSheet} onClose={closeSheet} />}
      {selectedSection && (
        <SectionNameSheet section={selectedSection} onSave={closeSheet} onClose={closeSheet}>
          <Column>
            <MoveActions entry={selectedSection} moveMutation={moveSection} onSuccess={closeSheet} />
            <ListRow
              icon="trash-can-outline"
              tone="danger"
              title="Delete section"
              trailing={false}
              requiresNetwork
              onPress={() => confirmSectionDeletion(selectedSection, closeSheet)}
            />
          </Column>
        </SectionNameSheet>
      )}
    </Screen>
  );
}
