import { addressSchema } from "@kawo/domain";
import { useState } from "react";
import { useSchemaForm } from "../../../components/forms/index.js";
import { Header, Screen, ScrollContent } from "../../../components/layout/index.js";
import { PinPicker } from "../../../components/map/PinPicker.js";
import { Button, CardList, IconButton, ListRow } from "../../../components/ui/index.js";
import { useConfirmAddressDeletion, useSaveAddress } from "../../../hooks/customer/useAddresses.js";
import { useDiscardGuard } from "../../../hooks/shared/useDiscardGuard.js";
import { AddressFields } from "./components/AddressFields.js";

const NEW_ADDRESS = { label: "", line: "", notes: "", isDefault: false };

/** Edits `route.params.address`, or adds an address starting from its pin. */
export function AddressEditorScreen({ route }) {
  const savedAddress = route.params?.address;
  const saveAddress = useSaveAddress(savedAddress?.id);
  const confirmAddressDeletion = useConfirmAddressDeletion();
  const { control, handleSubmit, getValues, setValue, formState } = useSchemaForm(
    addressSchema,
    savedAddress ?? NEW_ADDRESS,
  );
  const closeScreen = useDiscardGuard(formState.isDirty);
  const [pin, setPin] = useState(savedAddress);
  const [isPinning, setIsPinning] = useState(!savedAddress);
  const title = savedAddress ? "Edit address" : "New address";

  function applyPin(newPin) {
    setValue("lat", newPin.lat, { shouldDirty: true });
    setValue("lng", newPin.lng, { shouldDirty: true });
    if (getValues("line") === "") setValue("line", newPin.line);
    setPin(newPin);
    setIsPinning(false);
  }

  if (isPinning) {
    const initialPoint = pin && { lat: pin.lat, lng: pin.lng };
    return (
      <PinPicker
        title={title}
        initialPoint={initialPoint}
        onConfirm={applyPin}
        onBack={pin && (() => setIsPinning(false))}
      />
    );
  }

  const pinError = formState.errors.lat ?? formState.errors.lng;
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
        <CardList>
          <ListRow
            icon="map-marker-outline"
            tone={pinError ? "danger" : "primary"}
            title={pin.area}
            subtitle={pinError?.message ?? "Move the pin"}
            onPress={() => setIsPinning(true)}
          />
        </CardList>
        <AddressFields control={control} />
      </ScrollContent>
    </Screen>
  );
}
