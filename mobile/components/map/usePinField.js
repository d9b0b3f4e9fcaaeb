import { useState } from "react";

/**
 * Binds a map pin to the `lat` and `lng` of `form`, and suggests a value for an empty `lineField`. While `isPicking`,
 * the screen renders a PinPicker with `pickerProps`. Otherwise its form shows a PinRow.
 */
export function usePinField({ form, lineField, initialPin, startsPicking = false }) {
  const { formState, getValues, setValue } = form;
  const [pin, setPin] = useState(initialPin);
  const [isPicking, setIsPicking] = useState(startsPicking);
  const error = formState.errors.lat ?? formState.errors.lng;
  const openPicker = () => setIsPicking(true);
  const closePicker = () => setIsPicking(false);

  function applyPin(newPin) {
    const values = { lat: newPin.lat, lng: newPin.lng, [lineField]: getValues(lineField) || newPin.line };
    for (const [name, value] of Object.entries(values)) {
      setValue(name, value, { shouldDirty: true, shouldValidate: formState.isSubmitted });
    }
    setPin(newPin);
    closePicker();
  }

  return {
    pin,
    errorMessage: error?.message,
    isPicking,
    openPicker,
    pickerProps: {
      initialPoint: pin && { lat: pin.lat, lng: pin.lng },
      onConfirm: applyPin,
      // A picker that the screen started with has no form behind it, so Back leaves the screen.
      onBack: startsPicking && !pin ? undefined : closePicker,
    },
  };
}
