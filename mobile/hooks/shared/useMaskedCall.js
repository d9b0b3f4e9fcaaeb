import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { openURL } from "expo-linking";
import { useApi } from "../../context/ApiContext.js";
import { useDialog } from "../../context/DialogContext.js";

/** Dials the other party of an order through a proxy number. Any failure offers Get Help. */
export function useMaskedCall(orderId) {
  const api = useApi();
  const dialog = useDialog();
  const navigation = useNavigation();

  async function offerHelp() {
    const message = "Support can pass on a message for you.";
    if (await dialog.confirm({ title: "We can't connect the call", message, confirmLabel: "Get Help" })) {
      navigation.navigate("GetHelp", { orderId });
    }
  }

  return useMutation({
    mutationFn: async () => {
      const { proxyNumber } = await api.post(`/orders/${orderId}/call`);
      await openURL(`tel:${proxyNumber}`);
    },
    onError: offerHelp,
  });
}
