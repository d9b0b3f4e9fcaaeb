import { EmptyState, Header, QueryList, Screen } from "../../components/layout/index.js";
import { SupportOrderCard } from "../../components/support/SupportOrderCard.js";
import { useCustomerOrders } from "../../hooks/support/useSupportOrders.js";

export function CustomerOrdersScreen({ route }) {
  const { customerId, customerName } = route.params;
  const query = useCustomerOrders(customerId);
  return (
    <Screen header={<Header title="Order history" subtitle={customerName} />}>
      <QueryList
        query={query}
        renderRow={(order) => <SupportOrderCard order={order} />}
        emptyState={
          <EmptyState icon="receipt-text-outline" title="No orders" message="This customer hasn't ordered yet." />
        }
      />
    </Screen>
  );
}
