import { StyleSheet } from "react-native";
import { colors, spacing } from "../../constants/theme.js";
import { Button, Column, IconCircle, Text } from "../ui/index.js";

/** Says why there is nothing to show and what to do next. `action` holds the props of its Button. */
export function EmptyState({ icon, tone, title, message, action }) {
  return (
    <Column gap="sm" style={styles.container}>
      <IconCircle icon={icon} tone={tone} size={72} />
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color={colors.secondaryText} align="center">
        {message}
      </Text>
      {action && <Button style={styles.action} {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: spacing.xl },
  title: { marginTop: spacing.sm },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xxl },
});
