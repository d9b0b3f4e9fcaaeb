import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** Makes Android's back button call `onBack`, while there is one. */
export function useHardwareBack(onBack) {
  const isEnabled = Boolean(onBack);
  const handleBack = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBack());
    return () => subscription.remove();
  }, [isEnabled]);
}
