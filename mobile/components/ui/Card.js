import { Children, Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, shadows, spacing } from "../../constants/theme.js";
import { Touchable } from "./Touchable.js";

/** A white card, which is a button when it has `onPress`. */
export function Card({ style, ...props }) {
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...props} />;
}

export function Divider() {
  return <View style={styles.divider} />;
}

/** A card of rows with a line between each two. */
export function CardList({ children }) {
  return (
    <Card style={styles.list}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  list: { gap: 0, paddingVertical: spacing.xs },
  divider: { height: 1, backgroundColor: colors.border },
});
