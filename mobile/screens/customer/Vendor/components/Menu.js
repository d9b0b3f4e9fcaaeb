import { describeDiscount } from "@kawo/domain";
import { useState } from "react";
import { EmptyState } from "../../../../components/layout/index.js";
import { Banner, Chips } from "../../../../components/ui/index.js";
import { ItemList } from "./ItemList.js";
import { VendorHeader } from "./VendorHeader.js";

export function Menu({ vendor, onSearch }) {
  const [selectedSectionId, setSelectedSectionId] = useState(null);
  const section = vendor.sections.find(({ id }) => id === selectedSectionId) ?? vendor.sections[0];

  const intro = (
    <>
      {!vendor.zone && <Banner message="This vendor doesn't deliver to the address you chose." />}
      {vendor.promotions.map((promotion) => (
        <Banner key={promotion.id} tone="primary" icon="tag" title={describeDiscount(promotion)} />
      ))}
      <Chips
        isScrollable
        options={vendor.sections.map(({ id, name }) => ({ value: id, label: name }))}
        value={section?.id}
        onChange={setSelectedSectionId}
      />
    </>
  );

  return (
    <ItemList
      vendor={vendor}
      filter={{ sectionId: section?.id }}
      header={<VendorHeader vendor={vendor} onSearch={onSearch} />}
      intro={intro}
      emptyState={
        <EmptyState
          icon="basket-off-outline"
          title="Nothing here yet"
          message="This vendor is still adding its items."
        />
      }
    />
  );
}
