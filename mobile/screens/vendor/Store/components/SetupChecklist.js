import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Badge, Card, ListRow, Row, Text } from "../../../../components/ui/index.js";
import { colors, spacing } from "../../../../constants/theme.js";

export function SetupChecklist({ steps, doneCount }) {
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <Row spread>
        <Text role="heading" variant="title">
          Finish setting up
        </Text>
        <Badge tone="primary" label={`${doneCount} of ${steps.length}`} />
      </Row>
      <Text variant="caption">Customers can order as soon as these are done.</Text>
      {steps.map(({ icon, title, screenName, isDone }) => (
        <ListRow
          key={title}
          icon={isDone ? "check" : icon}
          tone={isDone ? "success" : "solid"}
          title={title}
          label={isDone ? `${title}, done` : title}
          onPress={() => navigation.navigate(screenName)}
          style={styles.step}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, borderWidth: 2, borderColor: colors.route },
  step: { paddingVertical: spacing.xs },
});
