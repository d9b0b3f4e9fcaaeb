import { Banner } from "../../../../components/ui/index.js";
import { formatNextOpening } from "../../../../utils/vendorText.js";

/** Says why customers cannot order right now. */
export function ClosedBanner({ store }) {
  if (store.isOpen) return null;
  if (store.status === "suspended")
    return <Banner tone="danger" title="Your shop is suspended" message={store.statusReason} />;
  if (store.isClosedByTimeouts) {
    return (
      <Banner
        title="We closed your shop"
        message="Two orders in a row were not answered. Switch it on when you are ready."
      />
    );
  }
  if (!store.isOpenOverride) return <Banner title="Your shop is closed" message="Switch it on to take orders again." />;
  // A shop without hours gets SetupBanner instead.
  if (!store.opensAt) return null;
  const message = `Your shop ${formatNextOpening(store.opensAt)}.`;
  return <Banner icon="clock-outline" title="Outside your opening hours" message={message} />;
}
