import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useDialog } from "../../context/DialogContext.js";

export function useDiscardConfirmation() {
  const dialog = useDialog();
  return () =>
    dialog.confirm({
      title: "Discard your changes?",
      message: "What you entered has not been saved.",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      isDestructive: true,
    });
}

/** Asks before a screen with unsaved changes closes. Returns the function that closes it without asking, after a save. */
export function useDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isSavedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isSavedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function closeScreen() {
    isSavedRef.current = true;
    navigation.goBack();
  };
}
