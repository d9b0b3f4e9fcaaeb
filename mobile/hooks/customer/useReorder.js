import { useNavigation } from "@react-navigation/native";
import { useDispatch, useStore } from "react-redux";
import { useApiMutation } from "../../api/useApiMutation.js";
import { useDialog } from "../../context/DialogContext.js";
import { cartReplaced } from "../../store/cartSlice.js";

/** A mutation that refills the cart with a past order's available lines, and lists the others. */
export function useReorder(order) {
  const navigation = useNavigation();
  const store = useStore();
  const dispatch = useDispatch();
  const dialog = useDialog();

  function confirmReplaceCart() {
    const cartVendor = store.getState().cart.vendor;
    if (!cartVendor) return true;
    return dialog.confirm({
      title: "Replace your cart?",
      message: `Your cart already has items from ${cartVendor.name}.`,
      confirmLabel: "Replace cart",
      cancelLabel: "Keep my cart",
    });
  }

  async function refillCart({ lines }) {
    const availableLines = lines.filter((line) => !line.problem);
    const skippedLines = lines.filter((line) => line.problem);
    const message = skippedLines.map((line) => `${line.name}: ${line.problem.toLowerCase()}`).join("\n");
    if (availableLines.length === 0) return dialog.alert({ title: "Nothing in this order is available", message });
    if (!(await confirmReplaceCart())) return;

    dispatch(cartReplaced({ vendor: order.vendor, lines: availableLines }));
    navigation.navigate("Cart");
    if (skippedLines.length > 0) dialog.alert({ title: "Some items were left out", message });
  }

  return useApiMutation({
    createRequest: () => ({ method: "GET", url: `/orders/${order.id}/reorder` }),
    onSuccess: refillCart,
  });
}
