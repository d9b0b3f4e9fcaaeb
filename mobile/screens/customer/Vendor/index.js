import { useState } from "react";
import { ViewCartButton } from "../../../components/customer/ViewCartButton.js";
import { Header, QueryContent, Screen } from "../../../components/layout/index.js";
import { useCart } from "../../../hooks/customer/useCart.js";
import { useVendor } from "../../../hooks/customer/useVendors.js";
import { Menu } from "./components/Menu.js";
import { MenuSearch } from "./components/MenuSearch.js";

export function VendorScreen({ route }) {
  const { vendorId } = route.params;
  const vendorQuery = useVendor(vendorId);
  const cart = useCart();
  const [isSearching, setIsSearching] = useState(false);

  return (
    <Screen
      header={!vendorQuery.data && <Header title="Vendor" />}
      footer={cart.vendor?.id === vendorId && <ViewCartButton />}
    >
      <QueryContent query={vendorQuery}>
        {(vendor) =>
          isSearching ? (
            <MenuSearch vendor={vendor} onClose={() => setIsSearching(false)} />
          ) : (
            <Menu vendor={vendor} onSearch={() => setIsSearching(true)} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
