import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { StyleSheet, View } from "react-native";
import { colors, radii, tones } from "../../constants/theme.js";

export function Icon({ name, size = 22, color = colors.text }) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} />;
}

/** `tone` is a key of `tones`. */
export function IconCircle({ icon, tone = "primary", size = 44, style }) {
  const { color, backgroundColor } = tones[tone];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }, style]}>
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
});
