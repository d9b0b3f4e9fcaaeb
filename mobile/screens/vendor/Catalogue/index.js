import { formatCount, sumBy } from "@kawo/domain";
import { useState } from "react";
import { Header, Screen } from "../../../components/layout/index.js";
import { Button, Chips, IconButton, SearchField } from "../../../components/ui/index.js";
import { useSearchText } from "../../../hooks/shared/useSearchText.js";
import { useSections } from "../../../hooks/vendor/useSections.js";
import { formatQuantity, joinDetails } from "../../../utils/format.js";
import { CatalogueMenu } from "./components/CatalogueMenu.js";
import { ItemArranger } from "./components/ItemArranger.js";
import { ItemList } from "./components/ItemList.js";

function listFilterOptions(sections) {
  return [
    { value: "all", label: "All", filters: {} },
    { value: "outOfStock", label: "Out of stock", filters: { inStock: false } },
    ...sections.map(({ id, name }) => ({ value: id, label: name, filters: { sectionId: id } })),
  ];
}

function describeCatalogue(sections) {
  const itemCount = sumBy(sections, (section) => section.itemCount);
  const outOfStockCount = sumBy(sections, (section) => section.outOfStockCount);
  return joinDetails(
    formatQuantity(itemCount, "item"),
    outOfStockCount > 0 && `${formatCount(outOfStockCount)} out of stock`,
  );
}

export function CatalogueScreen({ navigation }) {
  const sections = useSections().data ?? [];
  const [searchText, setSearchText, query] = useSearchText();
  const [filterValue, setFilterValue] = useState("all");
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isArranging, setIsArranging] = useState(false);

  const hasItems = sections.some((section) => section.itemCount > 0);
  const filterOptions = listFilterOptions(sections);
  // The chosen section may have been deleted since.
  const { value, filters } = filterOptions.find((option) => option.value === filterValue) ?? filterOptions[0];
  const { sectionId } = filters;

  function startArranging() {
    setIsMenuOpen(false);
    setIsArranging(true);
  }

  if (isArranging) {
    return <ItemArranger sections={sections} initialSectionId={sectionId} onDone={() => setIsArranging(false)} />;
  }

  const header = (
    <Header
      title="Catalogue"
      subtitle={hasItems && describeCatalogue(sections)}
      trailing={
        <IconButton icon="dots-horizontal" tone="dark" label="Manage catalogue" onPress={() => setIsMenuOpen(true)} />
      }
    >
      {(hasItems || searchText !== "") && (
        <SearchField label="Search your items" value={searchText} onChangeText={setSearchText} />
      )}
    </Header>
  );
  const addButton = (
    <Button icon="plus" label="Add item" onPress={() => navigation.navigate("ItemEditor", { item: { sectionId } })} />
  );
  const filterChips = <Chips isScrollable options={filterOptions} value={value} onChange={setFilterValue} />;

  return (
    // Search results need the button's space while the keyboard is open.
    <Screen header={header} footer={!query && addButton}>
      <ItemList
        key={query}
        filters={query ? { query } : filters}
        intro={!query && sections.length > 0 && filterChips}
      />
      {isMenuOpen && (
        <CatalogueMenu hasItems={hasItems} onArrange={startArranging} onClose={() => setIsMenuOpen(false)} />
      )}
    </Screen>
  );
}
