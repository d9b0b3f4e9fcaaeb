import { formatNaira } from "@kawo/domain";
import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { MovableRow } from "../../../../components/catalogue/MovableRow.js";
import { MoveActions } from "../../../../components/catalogue/MoveActions.js";
import { Header, QueryList, Screen, Sheet } from "../../../../components/layout/index.js";
import { Button, Chips, Column } from "../../../../components/ui/index.js";
import { useHardwareBack } from "../../../../hooks/shared/useHardwareBack.js";
import { useCatalogueItems, useMoveItem } from "../../../../hooks/vendor/useCatalogueItems.js";
import { NoItems } from "./NoItems.js";

/** The Catalogue tab while the order of one section's items is being changed. Each move is saved at once. */
export function ItemArranger({ sections, initialSectionId, onDone }) {
  const [sectionId, setSectionId] = useState(initialSectionId ?? sections[0]?.id);
  const [selectedItem, setSelectedItem] = useState(null);
  const query = useCatalogueItems({ sectionId });
  const moveItem = useMoveItem();
  const sectionOptions = sections.map(({ id, name }) => ({ value: id, label: name }));
  const closeSheet = () => setSelectedItem(null);
  const isFocused = useIsFocused();
  useHardwareBack(isFocused && onDone);

  return (
    <Screen
      header={<Header title="Arrange items" subtitle="Customers see them in this order" />}
      footer={<Button label="Done" onPress={onDone} />}
    >
      <QueryList
        query={query}
        isGrouped
        intro={<Chips isScrollable options={sectionOptions} value={sectionId} onChange={setSectionId} />}
        renderRow={(item, index) => (
          <MovableRow
            entry={item}
            subtitle={formatNaira(item.priceKobo)}
            isFirst={index === 0}
            isLast={index === query.data.rows.length - 1 && !query.hasNextPage}
            moveMutation={moveItem}
            onPress={() => setSelectedItem(item)}
          />
        )}
        emptyState={<NoItems filters={{ sectionId }} />}
      />
      {selectedItem && (
        <Sheet title={selectedItem.name} onClose={closeSheet}>
          <Column>
            <MoveActions entry={selectedItem} moveMutation={moveItem} onSuccess={closeSheet} />
          </Column>
        </Sheet>
      )}
    </Screen>
  );
}
