import { useState } from "react";
import { VendorCard } from "../../../components/customer/VendorCard.js";
import { NotificationBanner } from "../../../components/feedback/NotificationBanner.js";
import { EmptyState, QueryList, Screen } from "../../../components/layout/index.js";
import { SectionTitle } from "../../../components/ui/index.js";
import { useAddresses, useSelectedAddress } from "../../../hooks/customer/useAddresses.js";
import { useOrders } from "../../../hooks/customer/useOrders.js";
import { useVendors } from "../../../hooks/customer/useVendors.js";
import { ActiveOrders } from "./components/ActiveOrders.js";
import { FavouriteOrders } from "./components/FavouriteOrders.js";
import { HomeHeader } from "./components/HomeHeader.js";
import { NoVendors } from "./components/NoVendors.js";

export function HomeScreen({ navigation }) {
  const [category, setCategory] = useState();
  const addresses = useAddresses();
  const address = useSelectedAddress();
  const vendors = useVendors(category);
  // Loaded here so that past orders are on the phone before the connection drops.
  useOrders("past");

  const addressPrompt = (
    <EmptyState
      icon="map-marker-plus-outline"
      title="Where should we bring it?"
      message="We'll show the vendors that deliver to you."
      action={{ label: "Add your address", requiresNetwork: true, onPress: () => navigation.navigate("AddressEditor") }}
    />
  );

  return (
    <Screen>
      <QueryList
        query={address ? vendors : addresses}
        header={<HomeHeader address={address} category={category} onCategoryChange={setCategory} />}
        intro={
          <>
            <NotificationBanner />
            <ActiveOrders />
            <FavouriteOrders />
            {vendors.data?.rows.length > 0 && <SectionTitle>Open near you</SectionTitle>}
          </>
        }
        renderRow={(vendor) => <VendorCard vendor={vendor} />}
        emptyState={address ? <NoVendors {...vendors.data} address={address} category={category} /> : addressPrompt}
      />
    </Screen>
  );
}
