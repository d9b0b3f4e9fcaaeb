import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../../constants/theme.js";
import { useIsTabScreen } from "../../hooks/shared/useBottomInset.js";
import { Column, Row, Text } from "../ui/index.js";
import { BackButton } from "./BackButton.js";

/**
 * The dark header. Its first row has `leading` (a back button outside the tabs), the title and `trailing`.
 * `titleControl` replaces the title, and `children` follow below.
 */
export function Header({ title, subtitle, titleControl, leading, trailing, children }) {
  const isTabScreen = useIsTabScreen();
  return (
    <Column gap="md" style={styles.header}>
      <Row style={styles.firstRow}>
        {leading ?? (!isTabScreen && <BackButton />)}
        <Column grow>
          {titleControl}
          {Boolean(title) && (
            <Text role="heading" variant="title" color={colors.textOnDark} numberOfLines={2}>
              {title}
            </Text>
          )}
          {Boolean(subtitle) && (
            <Text variant="label" color={colors.secondaryTextOnDark} numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </Column>
        {trailing}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {
    zIndex: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: 20,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    backgroundColor: colors.header,
  },
  firstRow: { minHeight: sizes.touchTarget },
});
