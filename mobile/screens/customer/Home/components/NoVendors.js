import { EmptyState } from "../../../../components/layout/index.js";
import { CATEGORY_APPEARANCE } from "../../../../constants/labels.js";
import { formatNextOpening } from "../../../../utils/vendorText.js";

export function NoVendors({ isServed, firstToOpen, address, category }) {
  const vendorNoun = category ? CATEGORY_APPEARANCE[category].pluralLabel : "vendors";
  if (isServed) {
    const message = firstToOpen
      ? `${firstToOpen.name} ${formatNextOpening(firstToOpen.opensAt)}.`
      : "Please check again later.";
    return <EmptyState icon="weather-night" title={`The ${vendorNoun} near you are closed`} message={message} />;
  }
  return (
    <EmptyState
      icon="map-marker-off-outline"
      title={category ? `No ${vendorNoun} here yet` : "Not yet in your area"}
      message={`No ${vendorNoun} deliver to this spot in ${address.area} yet. Try another ${category ? "category" : "address"}.`}
    />
  );
}
