import { formatNaira } from "@kawo/domain";
import { useNavigation } from "@react-navigation/native";
import { useDispatch } from "react-redux";
import { useApiMutation } from "../../api/useApiMutation.js";
import { useDialog } from "../../context/DialogContext.js";
import { cartCleared } from "../../store/cartSlice.js";
import { useCart, useCartBody } from "./useCart.js";

/** A mutation of `{ paymentMethod, expectedTotalKobo }` that orders the cart and opens the order. */
export function usePlaceOrder() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const dialog = useDialog();
  const cart = useCart();
  const cartBody = useCartBody();

  function openOrder(params) {
    navigation.reset({ index: 1, routes: [{ name: "Tabs" }, { name: "Order", params }] });
    dispatch(cartCleared());
  }

  async function reconfirmTotal({ details: { quote } }, variables) {
    const total = formatNaira(quote.totalKobo);
    const isConfirmed = await dialog.confirm({
      title: "Your total has changed",
      message: `It was ${formatNaira(variables.expectedTotalKobo)} and is now ${total}.`,
      confirmLabel: `Order for ${total}`,
      cancelLabel: "Review my order",
    });
    if (isConfirmed) placeOrder.mutate({ ...variables, expectedTotalKobo: quote.totalKobo });
  }

  function openEarlierOrder({ details }) {
    openOrder({ orderId: details.resourceId });
    const message = "Your first attempt reached us, so we haven't placed another. Later changes are not in it.";
    dialog.alert({ title: "You have already ordered", message });
  }

  const placeOrder = useApiMutation({
    createRequest: (variables) => ({
      url: "/orders",
      data: { ...cartBody, ...variables, deliveryNote: cart.deliveryNote },
      headers: { "Idempotency-Key": cart.id },
    }),
    invalidates: ["/orders", "/rewards"],
    onSuccess: (order) => openOrder({ orderId: order.id, startsPayment: true }),
    errorHandlers: { total_changed: reconfirmTotal, idempotency_key_reused: openEarlierOrder },
  });
  return placeOrder;
}
