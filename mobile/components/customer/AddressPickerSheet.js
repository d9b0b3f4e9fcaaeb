import { useNavigation } from "@react-navigation/native";
import { useDispatch } from "react-redux";
import { useAddresses, useSelectedAddress } from "../../hooks/customer/useAddresses.js";
import { addressSelected } from "../../store/sessionSlice.js";
import { Sheet } from "../layout/index.js";
import { Button, ChoiceRow, Column } from "../ui/index.js";

export function AddressPickerSheet({ onClose }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const addresses = useAddresses().data ?? [];
  const selectedAddress = useSelectedAddress();

  function selectAddress(address) {
    dispatch(addressSelected(address.id));
    onClose();
  }

  function openAddressEditor() {
    onClose();
    navigation.navigate("AddressEditor");
  }

  return (
    <Sheet
      title="Deliver to"
      onClose={onClose}
      footer={
        <Button variant="secondary" icon="plus" label="Add an address" requiresNetwork onPress={openAddressEditor} />
      }
    >
      <Column>
        {addresses.map((address) => (
          <ChoiceRow
            key={address.id}
            icon="map-marker-outline"
            title={address.label}
            subtitle={address.line}
            isChecked={address.id === selectedAddress.id}
            onPress={() => selectAddress(address)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
