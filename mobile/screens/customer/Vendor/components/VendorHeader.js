import { formatCount, formatNaira } from "@kawo/domain";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Header } from "../../../../components/layout/index.js";
import { Column, Icon, IconButton, Row, Text, Thumbnail, Touchable } from "../../../../components/ui/index.js";
import { colors, radii, sizes, spacing } from "../../../../constants/theme.js";
import { joinDetails } from "../../../../utils/format.js";
import { formatDeliveryFee, formatOpeningStatus, formatRating } from "../../../../utils/vendorText.js";

export function VendorHeader({ vendor, onSearch }) {
  const { zone } = vendor;
  const actions = (
    <Row gap="sm">
      <ReviewsButton vendor={vendor} />
      <IconButton icon="magnify" tone="dark" label="Search this vendor" onPress={onSearch} />
    </Row>
  );

  return (
    <Header trailing={actions}>
      <Row>
        <Thumbnail photoUrl={vendor.logoUrl} category={vendor.category} size={68} />
        <Column grow gap="xs">
          <Text role="heading" variant="title" color={colors.textOnDark} style={styles.name}>
            {vendor.name}
          </Text>
          <Text variant="label" color={colors.secondaryTextOnDark}>
            {joinDetails(
              `${vendor.prepMinutes} min`,
              zone && formatDeliveryFee(zone),
              zone?.minOrderKobo > 0 && `${formatNaira(zone.minOrderKobo)} minimum`,
              vendor.licenceNumber && `Licence ${vendor.licenceNumber}`,
            )}
          </Text>
          <Text variant="label" color={vendor.isOpen ? colors.successOnDark : colors.primaryOnDark}>
            {formatOpeningStatus(vendor)}
          </Text>
        </Column>
      </Row>
    </Header>
  );
}

function ReviewsButton({ vendor }) {
  const navigation = useNavigation();
  const rating =
    vendor.ratingCount > 0 ? `${formatRating(vendor)} (${formatCount(vendor.ratingCount)})` : formatRating(vendor);
  return (
    <Touchable
      label={`Reviews: ${rating}`}
      onPress={() => navigation.navigate("Reviews", { vendorId: vendor.id, vendorName: vendor.name })}
      style={styles.reviewsButton}
    >
      <Icon name="star" size={16} color={colors.primaryOnDark} />
      <Text variant="strong" color={colors.textOnDark}>
        {rating}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  name: { fontSize: 21, lineHeight: 26 },
  reviewsButton: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.headerControl,
  },
});
