import { useApiMutation } from "../../api/useApiMutation.js";
import { useApi } from "../../context/ApiContext.js";
import { useServices } from "../../context/ServicesContext.js";

/** A mutation that opens Paystack's sheet and, however it closes, asks the server what happened. */
export function usePayOrder(orderId) {
  const api = useApi();
  const { paymentSheet } = useServices();
  return useApiMutation({
    createRequest: () => ({ url: `/orders/${orderId}/pay` }),
    invalidates: ["/orders"],
    onSuccess: async ({ authorizationUrl }) => {
      await paymentSheet.open(authorizationUrl);
      // If this gets no answer, the order's own polling finds the result.
      await Promise.allSettled([api.post(`/orders/${orderId}/verify-payment`)]);
    },
  });
}
