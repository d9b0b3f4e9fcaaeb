import { useState } from "react";
import { BackButton, Header } from "../layout/index.js";
import { IconButton, SearchField } from "../ui/index.js";

/** A tab's header whose search button replaces the title and `children` with a search field. */
export function SearchableHeader({ title, searchText, onChangeSearchText, children }) {
  const [isSearching, setIsSearching] = useState(false);

  function closeSearch() {
    onChangeSearchText("");
    setIsSearching(false);
  }

  if (isSearching) {
    return (
      <Header
        leading={<BackButton label="Close search" onPress={closeSearch} />}
        titleControl={
          <SearchField label="Order number or phone" autoFocus value={searchText} onChangeText={onChangeSearchText} />
        }
      />
    );
  }
  return (
    <Header
      title={title}
      trailing={<IconButton icon="magnify" tone="dark" label="Search" onPress={() => setIsSearching(true)} />}
    >
      {children}
    </Header>
  );
}
