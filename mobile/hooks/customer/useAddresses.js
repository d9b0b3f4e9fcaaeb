import { useDispatch, useSelector } from "react-redux";
import { useApiMutation } from "../../api/useApiMutation.js";
import { STORED_OFFLINE, useApiQuery } from "../../api/useApiQuery.js";
import { useDialog } from "../../context/DialogContext.js";
import { addressSelected } from "../../store/sessionSlice.js";

export function useAddresses() {
  return useApiQuery("/addresses", STORED_OFFLINE);
}

/** Returns the address picked on Home, else the default one, else undefined. */
export function useSelectedAddress() {
  const selectedAddressId = useSelector((state) => state.session.selectedAddressId);
  const addresses = useAddresses().data ?? [];
  return addresses.find((address) => address.id === selectedAddressId) ?? addresses[0];
}

/** Updates `addressId`, or adds an address and selects it. */
export function useSaveAddress(addressId) {
  const dispatch = useDispatch();
  return useApiMutation({
    createRequest: (data) =>
      addressId ? { method: "PUT", url: `/addresses/${addressId}`, data } : { url: "/addresses", data },
    invalidates: ["/addresses", "/orders/quote"],
    onSuccess: (address) => !addressId && dispatch(addressSelected(address.id)),
  });
}

/** Returns a function that asks, then deletes an address and calls `onSuccess`. */
export function useConfirmAddressDeletion() {
  const dialog = useDialog();
  const deleteAddress = useApiMutation({
    createRequest: (addressId) => ({ method: "DELETE", url: `/addresses/${addressId}` }),
    invalidates: ["/addresses"],
    successMessage: "Address deleted",
  });

  return async function confirmAddressDeletion({ id, label, line }, onSuccess) {
    const question = { title: `Delete ${label}?`, message: line, confirmLabel: "Delete", isDestructive: true };
    if (await dialog.confirm(question)) deleteAddress.mutate(id, { onSuccess });
  };
}
