import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";
import { formatPickerValue, parsePickerValue, PICKER_TIME_ZONE } from "./pickerValues.js";

// The library's component resets the open dialog whenever a callback's identity changes; its imperative API does not.
export function AndroidPickerDialog({ mode, value, onConfirm, onCancel }) {
  const confirmDate = useEffectEvent((date) => onConfirm(formatPickerValue(mode, date)));
  const cancelDialog = useEffectEvent(() => onCancel());

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parsePickerValue(mode, value),
      timeZoneName: PICKER_TIME_ZONE,
      onValueChange: (event, date) => confirmDate(date),
      onDismiss: () => cancelDialog(),
      onError: () => cancelDialog(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode, value]);

  return null;
}
