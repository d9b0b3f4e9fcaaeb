import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useDispatch, useSelector, useStore } from "react-redux";
import { createQueryKey } from "../../api/queryClient.js";
import { useApi } from "../../context/ApiContext.js";
import { useDialog } from "../../context/DialogContext.js";
import { lineAdded } from "../../store/cartSlice.js";
import { useSelectedAddress } from "./useAddresses.js";

export function useCart() {
  return useSelector((state) => state.cart);
}

/** Returns a function that adds a line and resolves to true, unless the user keeps another vendor's cart. */
export function useAddToCart() {
  const store = useStore();
  const dispatch = useDispatch();
  const dialog = useDialog();

  function confirmClearCart(cartVendor) {
    return dialog.confirm({
      title: "Start a new cart?",
      message: `Your cart has items from ${cartVendor.name}. An order comes from one vendor only.`,
      confirmLabel: "Clear cart and add",
      cancelLabel: "Keep my cart",
    });
  }

  return async function addToCart(vendor, line) {
    const cartVendor = store.getState().cart.vendor;
    if (cartVendor && cartVendor.id !== vendor.id && !(await confirmClearCart(cartVendor))) return false;
    dispatch(lineAdded({ vendor, line }));
    return true;
  };
}

/** Returns the cart as the server takes it, or null while it is empty or has no address. */
export function useCartBody() {
  const { vendor, lines, promoCode, voucherId } = useCart();
  const address = useSelectedAddress();
  if (!vendor || !address) return null;
  return {
    vendorId: vendor.id,
    addressId: address.id,
    promoCode,
    voucherId,
    lines: lines.map(({ itemId, quantity, options }) => ({
      itemId,
      quantity,
      choiceIds: options.map((option) => option.choiceId),
    })),
  };
}

/** Gets the server's prices, with each line's cart `key`. While `isPlaceholderData`, they are the previous cart's. */
export function useQuote() {
  const api = useApi();
  const cart = useCart();
  const body = useCartBody();
  return useQuery({
    queryKey: createQueryKey("/orders/quote", { ...body }),
    queryFn: async ({ signal }) => {
      const quote = await api.post("/orders/quote", body, { signal });
      return { ...quote, lines: quote.lines.map((line, index) => ({ ...line, key: cart.lines[index].key })) };
    },
    enabled: Boolean(body),
    placeholderData: keepPreviousData,
    staleTime: 0,
    gcTime: 0,
  });
}
