import { describeDiscount } from "@kawo/domain";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { colors, spacing } from "../../constants/theme.js";
import { formatDeliveryFee, formatRating } from "../../utils/vendorText.js";
import { Badge, Card, Column, Icon, Row, Text, Thumbnail } from "../ui/index.js";

export function VendorCard({ vendor }) {
  const navigation = useNavigation();
  const [promotion] = vendor.promotions;
  return (
    <Card onPress={() => navigation.navigate("Vendor", { vendorId: vendor.id })} style={styles.card}>
      <Row>
        <Thumbnail photoUrl={vendor.logoUrl} category={vendor.category} />
        <Column grow gap="xs">
          <Text variant="heading" numberOfLines={2}>
            {vendor.name}
          </Text>
          <Row gap="xs">
            <Icon name="star" size={14} color={colors.warning} />
            <Text variant="strong">{formatRating(vendor)}</Text>
            <Text variant="caption">· {vendor.prepMinutes} min prep</Text>
          </Row>
          <Text variant="caption">{formatDeliveryFee(vendor.zone)}</Text>
          {promotion && <Badge tone="primary" label={describeDiscount(promotion)} />}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
});
