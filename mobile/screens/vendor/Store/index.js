import { Header, QueryContent, Screen, ScrollContent } from "../../../components/layout/index.js";
import { CardList, IconButton, ListRow, Thumbnail } from "../../../components/ui/index.js";
import { useUser } from "../../../hooks/shared/useAccount.js";
import { useSetupSteps } from "../../../hooks/vendor/useSetupSteps.js";
import { useVendorStore } from "../../../hooks/vendor/useVendorStore.js";
import { formatOpeningStatus } from "../../../utils/vendorText.js";
import { LeaveStoreButton } from "./components/LeaveStoreButton.js";
import { SetupChecklist } from "./components/SetupChecklist.js";

const SETTINGS_LINKS = [
  { screenName: "Zones", icon: "map-outline", title: "Delivery zones", subtitle: "Areas and fees" },
  { screenName: "Hours", icon: "clock-outline", title: "Opening hours", subtitle: "When you take orders" },
  { screenName: "Promotions", icon: "tag-outline", title: "Promotions", subtitle: "Discounts and codes" },
  {
    screenName: "Staff",
    icon: "account-group-outline",
    title: "Staff",
    subtitle: "Who works with you",
    isOwnerOnly: true,
  },
];

const REPORT_LINKS = [
  { screenName: "Sales", icon: "chart-bar", title: "Sales", subtitle: "By day, and best sellers", isOwnerOnly: true },
  {
    screenName: "Statement",
    icon: "bank-outline",
    title: "Statement",
    subtitle: "Balance and payouts",
    isOwnerOnly: true,
  },
  { screenName: "PastOrders", icon: "history", title: "Past orders" },
];

export function StoreScreen({ navigation }) {
  const { isVendorOwner } = useUser();
  const query = useVendorStore();
  const setup = useSetupSteps();
  const store = query.data;

  const renderLinks = (links) =>
    links
      .filter((link) => isVendorOwner || !link.isOwnerOnly)
      .map(({ screenName, icon, title, subtitle }) => (
        <ListRow
          key={screenName}
          icon={icon}
          title={title}
          subtitle={subtitle}
          onPress={() => navigation.navigate(screenName)}
        />
      ));

  const header = store ? (
    <Header
      title={store.name}
      subtitle={formatOpeningStatus(store)}
      leading={<Thumbnail photoUrl={store.logoUrl} category={store.category} size={52} />}
      trailing={
        <IconButton
          icon="pencil-outline"
          tone="dark"
          label="Edit shop profile"
          onPress={() => navigation.navigate("StoreProfile")}
        />
      }
    />
  ) : (
    <Header title="Store" />
  );

  return (
    <Screen header={header}>
      <QueryContent query={query}>
        {() => (
          <ScrollContent query={query}>
            {setup && <SetupChecklist {...setup} />}
            <CardList>{renderLinks(SETTINGS_LINKS)}</CardList>
            <CardList>{renderLinks(REPORT_LINKS)}</CardList>
            {!isVendorOwner && <LeaveStoreButton storeName={store.name} />}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
