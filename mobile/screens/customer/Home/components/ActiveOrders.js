import { useNavigation } from "@react-navigation/native";
import { Banner } from "../../../../components/ui/index.js";
import { ORDER_STATUS_BADGES } from "../../../../constants/labels.js";
import { useOrders } from "../../../../hooks/customer/useOrders.js";

export function ActiveOrders() {
  const navigation = useNavigation();
  const orders = useOrders("active").data?.rows ?? [];
  return orders.map((order) => (
    <Banner
      key={order.id}
      tone="primary"
      icon="motorbike"
      title={`Order #${order.number}: ${ORDER_STATUS_BADGES[order.status].label.toLowerCase()}`}
      message={`From ${order.vendor.name}`}
      onPress={() => navigation.navigate("Order", { orderId: order.id })}
    />
  ));
}
