import { StyleSheet, View } from "react-native";
import { colors, sizes, spacing } from "../../constants/theme.js";
import { Icon, IconCircle } from "./Icon.js";
import { Column } from "./Stack.js";
import { Text } from "./Text.js";
import { Touchable } from "./Touchable.js";

/** A row with an optional icon and subtitle. With `onPress` it is a button, and `trailing` defaults to a chevron. */
export function ListRow({ icon, tone, title, subtitle, trailing, style, ...props }) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[styles.row, style]} {...props}>
      {icon && <IconCircle icon={icon} tone={tone} />}
      <Column grow>
        <Text variant="strong">{title}</Text>
        {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
      </Column>
      {trailing ?? (props.onPress && <Icon name="chevron-right" color={colors.secondaryText} />)}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
  },
});
