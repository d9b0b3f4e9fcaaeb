import { useState } from "react";
import { NotificationBanner } from "../../../components/feedback/NotificationBanner.js";
import { EmptyState, Header, QueryList, Screen } from "../../../components/layout/index.js";
import { SegmentedTabs } from "../../../components/ui/index.js";
import { VendorOrderCard } from "../../../components/vendor/VendorOrderCard.js";
import { useSetupSteps } from "../../../hooks/vendor/useSetupSteps.js";
import { useActiveVendorOrders } from "../../../hooks/vendor/useVendorOrders.js";
import { useVendorStore } from "../../../hooks/vendor/useVendorStore.js";
import { ClosedBanner } from "./components/ClosedBanner.js";
import { OpenToggle } from "./components/OpenToggle.js";
import { SetupBanner } from "./components/SetupBanner.js";

const QUEUES = [
  {
    value: "new",
    label: "New",
    statuses: ["placed"],
    emptyTitle: "No new orders",
    emptyMessage: "Keep this app open. It rings when an order comes in.",
  },
  {
    value: "preparing",
    label: "Preparing",
    statuses: ["accepted", "preparing"],
    emptyTitle: "Nothing to prepare",
    emptyMessage: "Orders that you accept show here.",
  },
  {
    value: "ready",
    label: "Ready",
    statuses: ["ready", "picked_up"],
    emptyTitle: "Nothing is waiting",
    emptyMessage: "Orders stay here from ready until they are delivered.",
  },
];

export function IncomingOrdersScreen({ navigation }) {
  const store = useVendorStore().data;
  const setup = useSetupSteps();
  const query = useActiveVendorOrders();
  const [queueName, setQueueName] = useState("new");
  const queue = QUEUES.find(({ value }) => value === queueName);
  const listOrders = ({ statuses }) => query.data?.rows.filter((order) => statuses.includes(order.status)) ?? [];

  const header = (
    <Header title={store?.name ?? "Orders"} trailing={store && <OpenToggle store={store} />}>
      <SegmentedTabs
        options={QUEUES.map((option) => ({ ...option, count: listOrders(option).length }))}
        value={queueName}
        onChange={setQueueName}
      />
    </Header>
  );

  return (
    <Screen header={header}>
      <QueryList
        query={query}
        rows={listOrders(queue)}
        intro={
          <>
            {setup && <SetupBanner {...setup} />}
            {store && <ClosedBanner store={store} />}
            <NotificationBanner />
          </>
        }
        renderRow={(order) => (
          <VendorOrderCard order={order} onOpen={() => navigation.navigate("Order", { orderId: order.id })} />
        )}
        emptyState={
          <EmptyState
            icon="bell-outline"
            title={queue.emptyTitle}
            message={queue.emptyMessage}
            action={{ variant: "secondary", label: "Past orders", onPress: () => navigation.navigate("PastOrders") }}
          />
        }
      />
    </Screen>
  );
}
