import { MAX_SEARCH_LENGTH } from "@kawo/domain";
import { StyleSheet, TextInput } from "react-native";
import { colors, radii, sizes, spacing, typography } from "../../constants/theme.js";
import { Icon } from "./Icon.js";
import { IconButton } from "./IconButton.js";
import { Row } from "./Stack.js";
import { MAX_FONT_SCALE } from "./Text.js";

/** A search box for a dark header. */
export function SearchField({ label, value, onChangeText, ...props }) {
  return (
    <Row gap="sm" style={styles.field}>
      <Icon name="magnify" color={colors.secondaryTextOnDark} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryTextOnDark}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
        {...props}
      />
      {value !== "" && <IconButton icon="close" tone="dark" label="Clear search" onPress={() => onChangeText("")} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: spacing.lg, borderRadius: radii.pill, backgroundColor: colors.headerControl },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    outlineStyle: "solid",
    outlineWidth: 0,
    color: colors.textOnDark,
  },
});
