import { useState } from "react";
import { ItemCard } from "../../../../components/customer/ItemCard.js";
import { ItemOptionsSheet } from "../../../../components/customer/ItemOptionsSheet.js";
import { QueryList } from "../../../../components/layout/index.js";
import { useMenuItems } from "../../../../hooks/customer/useVendors.js";

export function ItemList({ vendor, filter, ...listProps }) {
  const items = useMenuItems(vendor.id, filter);
  const [selectedItem, setSelectedItem] = useState(null);
  return (
    <>
      <QueryList
        query={items}
        renderRow={(item) => <ItemCard item={item} category={vendor.category} onPress={() => setSelectedItem(item)} />}
        {...listProps}
      />
      {selectedItem && <ItemOptionsSheet vendor={vendor} item={selectedItem} onClose={() => setSelectedItem(null)} />}
    </>
  );
}
