import { Platform } from "react-native";
import { AndroidPickerDialog } from "./AndroidPickerDialog.js";
import { IosPickerSheet } from "./IosPickerSheet.js";

/**
 * Props: `{ mode, value, label, onConfirm, onCancel }`. It is open while it is mounted. `value` and the argument of
 * `onConfirm` are "HH:mm" when `mode` is "time", and "yyyy-MM-dd" when it is "date".
 */
export const DateTimePicker = Platform.select({ android: AndroidPickerDialog, ios: IosPickerSheet });
