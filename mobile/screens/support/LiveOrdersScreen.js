import { useState } from "react";
import { EmptyState, QueryList, Screen } from "../../components/layout/index.js";
import { NoSearchResults } from "../../components/support/NoSearchResults.js";
import { SearchableHeader } from "../../components/support/SearchableHeader.js";
import { SupportOrderCard } from "../../components/support/SupportOrderCard.js";
import { SegmentedTabs } from "../../components/ui/index.js";
import { useSearchText } from "../../hooks/shared/useSearchText.js";
import { useSupportOrders } from "../../hooks/support/useSupportOrders.js";

const EMPTY_STATES = {
  live: { title: "No live orders", message: "To find a past order, search by its number or the customer's phone." },
  unsettled: { title: "Nothing to settle", message: "Undelivered orders and failed refunds wait here for a decision." },
};

export function LiveOrdersScreen() {
  const [state, setState] = useState("live");
  const [searchText, setSearchText, query] = useSearchText();
  const orders = useSupportOrders({ state, query });
  const counts = orders.data?.counts;
  const tabs = [
    { value: "live", label: "Live", count: counts?.live },
    { value: "unsettled", label: "To settle", count: counts?.unsettled },
  ];

  const header = (
    <SearchableHeader title="Orders" searchText={searchText} onChangeSearchText={setSearchText}>
      <SegmentedTabs options={tabs} value={state} onChange={setState} />
    </SearchableHeader>
  );

  return (
    <Screen header={header}>
      <QueryList
        query={orders}
        renderRow={(order) => <SupportOrderCard order={order} />}
        emptyState={query ? <NoSearchResults /> : <EmptyState icon="receipt-text-outline" {...EMPTY_STATES[state]} />}
      />
    </Screen>
  );
}
