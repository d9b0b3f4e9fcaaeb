import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors, radii, sizes } from "../../constants/theme.js";
import { Touchable } from "./Touchable.js";

/** A switch that moves only when `value` changes, so it never shows a state that the server refused. */
export function Toggle({ value, onChange, isPending, disabled, ...props }) {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled || isPending}
      onPress={() => onChange(!value)}
      style={styles.target}
      {...props}
    >
      <View style={[styles.track, value && styles.activeTrack]}>
        <View style={styles.thumb}>{isPending && <ActivityIndicator color={colors.text} />}</View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: "center", minHeight: sizes.touchTarget },
  track: { width: 52, padding: 3, borderRadius: radii.pill, backgroundColor: colors.fieldBorder },
  activeTrack: { alignItems: "flex-end", backgroundColor: colors.switchOn },
  thumb: { justifyContent: "center", width: 26, height: 26, borderRadius: radii.pill, backgroundColor: colors.card },
});
