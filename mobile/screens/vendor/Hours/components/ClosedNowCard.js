import { CardList, ListRow, Toggle } from "../../../../components/ui/index.js";
import { useSetStoreOpen } from "../../../../hooks/vendor/useVendorStore.js";

export function ClosedNowCard({ store }) {
  const setStoreOpen = useSetStoreOpen();
  const subtitle = store.isClosedByTimeouts
    ? "We switched this on because two orders in a row were not answered."
    : "Stops new orders at once, until you switch it off.";
  const toggle = (
    <Toggle
      label="Closed now"
      value={!store.isOpenOverride}
      requiresNetwork
      isPending={setStoreOpen.isPending}
      onChange={(isClosed) => setStoreOpen.mutate(!isClosed)}
    />
  );

  return (
    <CardList>
      <ListRow title="Closed now" subtitle={subtitle} trailing={toggle} />
    </CardList>
  );
}
