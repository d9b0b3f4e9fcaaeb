import { createContext, useContext, useEffect, useId, useState } from "react";
import { AccessibilityInfo, Keyboard, StyleSheet, View } from "react-native";
import { Dialog } from "../components/feedback/Dialog.js";

const DialogActionsContext = createContext(null);
const DialogStateContext = createContext(null);

export function DialogProvider({ children }) {
  const [dialogs, setDialogs] = useState([]);
  const [hostIds, setHostIds] = useState([]);

  const [actions] = useState(() => {
    function showDialog(options) {
      Keyboard.dismiss();
      AccessibilityInfo.announceForAccessibility(`${options.title} ${options.message}`);
      return new Promise((resolve) => {
        function onClose(isConfirmed) {
          setDialogs((queue) => queue.filter((dialog) => dialog.onClose !== onClose));
          resolve(isConfirmed);
        }
        setDialogs((queue) => [...queue, { ...options, onClose }]);
      });
    }
    return {
      alert: (options) => showDialog({ confirmLabel: "OK", ...options }),
      confirm: (options) => showDialog({ cancelLabel: "Cancel", ...options }),
    };
  });

  return (
    <DialogActionsContext value={actions}>
      <DialogStateContext value={{ dialog: dialogs[0], topHostId: hostIds.at(-1), setHostIds }}>
        <DialogHost>{children}</DialogHost>
      </DialogStateContext>
    </DialogActionsContext>
  );
}

/** Draws the dialog over `children`. A sheet is a native modal that covers the app, so it has a host of its own. */
export function DialogHost({ children }) {
  const hostId = useId();
  const { dialog, topHostId, setHostIds } = useContext(DialogStateContext);
  const isShowing = Boolean(dialog) && hostId === topHostId;

  useEffect(() => {
    setHostIds((ids) => [...ids, hostId]);
    return () => setHostIds((ids) => ids.filter((id) => id !== hostId));
  }, [hostId, setHostIds]);

  return (
    <>
      <View collapsable={false} aria-hidden={isShowing} style={styles.content}>
        {children}
      </View>
      {isShowing && <Dialog {...dialog} />}
    </>
  );
}

/**
 * Returns `alert({ title, message })` and `confirm({ title, message, confirmLabel, cancelLabel?, isDestructive? })`.
 * Both resolve when the dialog closes: `confirm` to whether the user agreed.
 */
export function useDialog() {
  return useContext(DialogActionsContext);
}

/** Returns the function that dismisses the open dialog, or undefined when none is open. */
export function useDismissDialog() {
  const { dialog } = useContext(DialogStateContext);
  return dialog && (() => dialog.onClose(false));
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
