import { StyleSheet } from "react-native";
import { colors } from "../../constants/theme.js";
import { Icon, IconButton, ListRow, Row } from "../ui/index.js";

/** A section or an item, as `entry`, with arrows that call `moveMutation` with `{ id, direction }`. */
export function MovableRow({ entry, subtitle, isFirst, isLast, moveMutation, onPress }) {
  function renderArrow(direction, isAtLimit) {
    return (
      <IconButton
        icon={`arrow-${direction}`}
        label={`Move ${entry.name} ${direction}`}
        requiresNetwork
        disabled={isAtLimit || moveMutation.isPending}
        onPress={() => moveMutation.mutate({ id: entry.id, direction })}
      />
    );
  }

  return (
    <Row gap="sm">
      <ListRow
        title={entry.name}
        subtitle={subtitle}
        trailing={<Icon name="dots-vertical" color={colors.secondaryText} />}
        onPress={onPress}
        style={styles.summary}
      />
      {renderArrow("up", isFirst)}
      {renderArrow("down", isLast)}
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: 0 },
});
