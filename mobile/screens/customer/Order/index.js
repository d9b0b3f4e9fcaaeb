import { isOrderActive } from "@kawo/domain";
import { Header, QueryContent, Screen } from "../../../components/layout/index.js";
import { useOrder } from "../../../hooks/customer/useOrders.js";
import { OrderReceiptView } from "./components/OrderReceiptView.js";
import { Payment } from "./components/Payment.js";
import { Tracking } from "./components/Tracking.js";

function OrderLoader({ query }) {
  return (
    <Screen header={<Header title="Order" />}>
      <QueryContent query={query} />
    </Screen>
  );
}

/** Shows what an order needs now: its payment, its live tracking, or its details once it has ended. */
export function OrderScreen({ route }) {
  const query = useOrder(route.params.orderId);
  const order = query.data;
  if (!order) return <OrderLoader query={query} />;
  if (order.status === "pending_payment") return <Payment order={order} startsPayment={route.params.startsPayment} />;
  return isOrderActive(order) ? <Tracking order={order} /> : <OrderReceiptView query={query} />;
}

/** An order's details, whatever its status. */
export function ReceiptScreen({ route }) {
  const query = useOrder(route.params.orderId);
  return query.data ? <OrderReceiptView query={query} /> : <OrderLoader query={query} />;
}
