import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import { CATEGORY_APPEARANCE } from "../../constants/labels.js";
import { radii, tones } from "../../constants/theme.js";
import { useServices } from "../../context/ServicesContext.js";
import { IconCircle } from "./Icon.js";

/** A photo in its list size, or the icon of the vendor's `category` when there is none. */
export function Thumbnail({ photoUrl, category, size = 84 }) {
  const { apiUrl } = useServices();
  const { icon, tone } = CATEGORY_APPEARANCE[category];
  if (!photoUrl) return <IconCircle icon={icon} tone={tone} size={size} style={styles.thumbnail} />;
  return (
    <Image
      alt=""
      source={`${apiUrl}${photoUrl}/list`}
      recyclingKey={photoUrl}
      style={[styles.thumbnail, { width: size, height: size, backgroundColor: tones[tone].backgroundColor }]}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radii.inner },
});
