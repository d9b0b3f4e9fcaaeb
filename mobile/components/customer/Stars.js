import { StyleSheet } from "react-native";
import { colors, sizes } from "../../constants/theme.js";
import { formatQuantity } from "../../utils/format.js";
import { Icon, Row, Touchable } from "../ui/index.js";

const STAR_COUNTS = [1, 2, 3, 4, 5];

function Star({ isFilled, size }) {
  return <Icon name={isFilled ? "star" : "star-outline"} size={size} color={colors.primary} />;
}

export function Stars({ rating }) {
  return (
    <Row role="img" accessible aria-label={formatQuantity(rating, "star")} style={styles.row}>
      {STAR_COUNTS.map((count) => (
        <Star key={count} isFilled={count <= rating} size={18} />
      ))}
    </Row>
  );
}

export function StarPicker({ rating, onChange }) {
  return (
    <Row style={[styles.row, styles.picker]}>
      {STAR_COUNTS.map((count) => (
        <Touchable
          key={count}
          role="radio"
          label={formatQuantity(count, "star")}
          aria-checked={count === rating}
          onPress={() => onChange(count)}
          style={styles.target}
        >
          <Star isFilled={count <= rating} size={36} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0 },
  picker: { justifyContent: "center" },
  target: { alignItems: "center", justifyContent: "center", width: sizes.touchTarget, height: sizes.touchTarget },
});
