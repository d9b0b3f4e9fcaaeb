import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { sizes } from "../../constants/theme.js";

export function useIsTabScreen() {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** The height at the bottom of the screen that the home indicator and the floating tab bar cover. */
export function useBottomInset() {
  const insets = useSafeAreaInsets();
  return useIsTabScreen() ? insets.bottom + sizes.tabBarMargin + sizes.tabBar : insets.bottom;
}
