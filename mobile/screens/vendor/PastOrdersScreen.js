import { EmptyState, Header, QueryList, Screen } from "../../components/layout/index.js";
import { PastOrderRow } from "../../components/orders/PastOrderRow.js";
import { usePastVendorOrders } from "../../hooks/vendor/useVendorOrders.js";
import { joinDetails } from "../../utils/format.js";

export function PastOrdersScreen({ navigation }) {
  const orders = usePastVendorOrders();
  const renderOrder = (order) => (
    <PastOrderRow
      order={order}
      title={joinDetails(`#${order.number}`, order.customer.firstName)}
      amountKobo={order.subtotalKobo}
      onPress={() => navigation.navigate("Order", { orderId: order.id })}
    />
  );

  return (
    <Screen header={<Header title="Past orders" />}>
      <QueryList
        query={orders}
        isGrouped
        renderRow={renderOrder}
        emptyState={
          <EmptyState icon="history" title="No past orders" message="Orders show here once they have ended." />
        }
      />
    </Screen>
  );
}
