import { addressSchema } from "@kawo/domain";
import { useSchemaForm } from "../../../components/forms/index.js";
import { Header, Screen, ScrollContent } from "../../../components/layout/index.js";
import { PinPicker } from "../../../components/map/PinPicker.js";
import { PinRow } from "../../../components/map/PinRow.js";
import { usePinField } from "../../../components/map/usePinField.js";
import { Button, IconButton } from "../../../components/ui/index.js";
import { useConfirmAddressDeletion, useSaveAddress } from "../../../hooks/customer/useAddresses.js";
import { useDiscardGuard } from "../../../hooks/shared/useDiscardGuard.js";
import { AddressFields } from "./components/AddressFields.js";

const NEW_ADDRESS = { label: "", line: "", notes: "", isDefault: false };

/** Edits `route.params.address`, or adds an address starting from its pin. */
export function AddressEditorScreen({ route }) {
  const savedAddress = route.params?.address;
  const saveAddress = useSaveAddress(savedAddress?.id);
  const confirmAddressDeletion = useConfirmAddressDeletion();
  const form = useSchemaForm(addressSchema, savedAddress ?? NEW_ADDRESS);
  const { control, handleSubmit, formState } = form;
  const pinField = usePinField({ form, lineField: "line", initialPin: savedAddress, startsPicking: !savedAddress });
  const closeScreen = useDiscardGuard(formState.isDirty);
  const title = savedAddress ? "Edit address" : "New address";

  if (pinField.isPicking) return <PinPicker title={title} {...pinField.pickerProps} />;

  const submitAddress = handleSubmit((address) => saveAddress.mutate(address, { onSuccess: closeScreen }));
  const deleteButton = savedAddress && (
    <IconButton
      icon="trash-can-outline"
      tone="dark"
      label="Delete address"
      requiresNetwork
      onPress={() => confirmAddressDeletion(savedAddress, closeScreen)}
    />
  );

  return (
    <Screen
      header={<Header title={title} trailing={deleteButton} />}
      footer={<Button label="Save address" requiresNetwork isPending={saveAddress.isPending} onPress={submitAddress} />}
    >
      <ScrollContent>
        <PinRow pinField={pinField} />
        <AddressFields control={control} />
      </ScrollContent>
    </Screen>
  );
}
