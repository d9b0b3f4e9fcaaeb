import { formatNaira, sumBy } from "@kawo/domain";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { colors, radii } from "../../constants/theme.js";
import { Badge, Card, Column, Icon, Row, Text, Thumbnail } from "../ui/index.js";

export function ItemCard({ item, category, onPress }) {
  const cartQuantity = useSelector((state) =>
    sumBy(state.cart.lines, (line) => (line.itemId === item.id ? line.quantity : 0)),
  );
  return (
    <Card onPress={item.inStock ? onPress : undefined}>
      <Row>
        <Column grow gap="xs">
          <Text variant="heading" numberOfLines={3}>
            {item.name}
          </Text>
          {item.description !== "" && (
            <Text variant="caption" numberOfLines={2}>
              {item.description}
            </Text>
          )}
          {item.inStock ? <Text variant="strong">{formatNaira(item.priceKobo)}</Text> : <Badge label="Out of stock" />}
        </Column>
        <View style={!item.inStock && styles.unavailable}>
          <Thumbnail photoUrl={item.photoUrl} category={category} />
          {item.inStock && (
            <View style={styles.addMark}>
              {cartQuantity > 0 ? (
                <Text variant="strong" color={colors.textOnDark} aria-label={`${cartQuantity} in your cart`}>
                  {cartQuantity}
                </Text>
              ) : (
                <Icon name="plus" size={18} color={colors.textOnDark} />
              )}
            </View>
          )}
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  unavailable: { opacity: 0.4 },
  addMark: {
    position: "absolute",
    right: -8,
    bottom: -8,
    alignItems: "center",
    justifyContent: "center",
    minWidth: 38,
    minHeight: 38,
    borderWidth: 3,
    borderColor: colors.card,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
