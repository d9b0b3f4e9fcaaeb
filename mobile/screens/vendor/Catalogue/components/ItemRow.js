import { formatNaira } from "@kawo/domain";
import { StyleSheet } from "react-native";
import { Card, Column, Row, Text, Thumbnail, Toggle, Touchable } from "../../../../components/ui/index.js";
import { colors, spacing } from "../../../../constants/theme.js";
import { useSetItemStock } from "../../../../hooks/vendor/useCatalogueItems.js";

export function ItemRow({ item, category, onPress }) {
  const setItemStock = useSetItemStock(item.id);
  return (
    <Card style={styles.card}>
      <Touchable onPress={onPress} style={styles.summary}>
        <Row>
          <Thumbnail photoUrl={item.photoUrl} category={category} size={56} />
          <Column grow>
            <Text variant="strong" numberOfLines={3}>
              {item.name}
            </Text>
            <Text variant="caption">{formatNaira(item.priceKobo)}</Text>
            <Text variant="label" color={item.inStock ? colors.success : colors.danger}>
              {item.inStock ? "In stock" : "Out of stock"}
            </Text>
          </Column>
        </Row>
      </Touchable>
      <Toggle
        label={`${item.name} in stock`}
        value={item.inStock}
        requiresNetwork
        isPending={setItemStock.isPending}
        onChange={setItemStock.mutate}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: spacing.md },
  summary: { flex: 1 },
});
