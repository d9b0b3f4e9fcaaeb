import {
  addEventListener as addConnectionListener,
  configure as configureNetInfo,
} from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";
import { AppState } from "react-native";

/** Tells React Query when the phone is connected and the app is in front, so that it refetches on both. */
export function useDeviceStatus() {
  useEffect(() => {
    // The default reachability check would poll a Google address on the user's data plan.
    configureNetInfo({ reachabilityShouldRun: () => false });
    return addConnectionListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false));
  }, []);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) =>
      focusManager.setFocused(state !== "background"),
    );
    return () => subscription.remove();
  }, []);
}

export function useIsOnline() {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
