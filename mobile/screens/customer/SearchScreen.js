import { formatNaira } from "@kawo/domain";
import { useState } from "react";
import { ItemOptionsSheet } from "../../components/customer/ItemOptionsSheet.js";
import { VendorCard } from "../../components/customer/VendorCard.js";
import { ViewCartButton } from "../../components/customer/ViewCartButton.js";
import { EmptyState, Header, QueryList, Screen } from "../../components/layout/index.js";
import { CardList, Column, ListRow, SearchField, Thumbnail } from "../../components/ui/index.js";
import { useCart } from "../../hooks/customer/useCart.js";
import { useVendorSearch } from "../../hooks/customer/useVendors.js";
import { useSearchText } from "../../hooks/shared/useSearchText.js";

const MIN_QUERY_LENGTH = 2;

export function SearchScreen() {
  const [text, setText, query] = useSearchText();
  const cart = useCart();
  const searchField = <SearchField label="Search vendors and items" autoFocus value={text} onChangeText={setText} />;

  return (
    <Screen header={<Header titleControl={searchField} />} footer={cart.vendor && <ViewCartButton />}>
      {query.length < MIN_QUERY_LENGTH ? (
        <EmptyState
          icon="magnify"
          title="What are you looking for?"
          message="Search every open vendor that delivers to you."
        />
      ) : (
        <SearchResults query={query} />
      )}
    </Screen>
  );
}

function SearchResults({ query }) {
  const results = useVendorSearch(query);
  const [selection, setSelection] = useState(null);

  const renderVendor = (vendor) => (
    <Column gap="xs">
      <VendorCard vendor={vendor} />
      {vendor.items.length > 0 && (
        <CardList>
          {vendor.items.map((item) => (
            <ListRow
              key={item.id}
              title={item.name}
              subtitle={item.inStock ? formatNaira(item.priceKobo) : "Out of stock"}
              trailing={<Thumbnail photoUrl={item.photoUrl} category={vendor.category} size={48} />}
              disabled={!item.inStock}
              onPress={() => setSelection({ vendor, item })}
            />
          ))}
        </CardList>
      )}
    </Column>
  );

  return (
    <>
      <QueryList
        query={results}
        renderRow={renderVendor}
        emptyState={
          <EmptyState
            icon="magnify-close"
            title="Nothing found"
            message={`No open vendor near you has “${query}”. Try another word.`}
          />
        }
      />
      {selection && <ItemOptionsSheet {...selection} onClose={() => setSelection(null)} />}
    </>
  );
}
