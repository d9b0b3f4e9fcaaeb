import { Pressable, StyleSheet } from "react-native";
import { useIsOnline } from "../../hooks/shared/useDeviceStatus.js";

/** The base of every control. One that writes to the server sets `requiresNetwork`, which disables it offline. */
export function Touchable({ role = "button", label, disabled, requiresNetwork, style, ...props }) {
  const isOnline = useIsOnline();
  const isDisabled = Boolean(disabled || (requiresNetwork && !isOnline));
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
