import { useNavigation } from "@react-navigation/native";
import { QueryList } from "../../../../components/layout/index.js";
import { Column, SectionTitle } from "../../../../components/ui/index.js";
import { useCatalogueItems } from "../../../../hooks/vendor/useCatalogueItems.js";
import { useStoreCategory } from "../../../../hooks/vendor/useStoreCategory.js";
import { ItemRow } from "./ItemRow.js";
import { NoItems } from "./NoItems.js";

/** The items that match `filters`, under their sections' names unless one section is chosen. */
export function ItemList({ filters, intro }) {
  const navigation = useNavigation();
  const category = useStoreCategory();
  const query = useCatalogueItems(filters);

  function renderItem(item, index) {
    const startsSection = !filters.sectionId && query.data.rows[index - 1]?.sectionId !== item.sectionId;
    return (
      <Column gap="sm">
        {startsSection && <SectionTitle>{item.sectionName}</SectionTitle>}
        <ItemRow item={item} category={category} onPress={() => navigation.navigate("ItemEditor", { item })} />
      </Column>
    );
  }

  return <QueryList query={query} intro={intro} renderRow={renderItem} emptyState={<NoItems filters={filters} />} />;
}
