import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Header } from "../../../../components/layout/index.js";
import { Column, Icon, IconButton, Text, Touchable } from "../../../../components/ui/index.js";
import { colors, radii, sizes, spacing } from "../../../../constants/theme.js";
import { useCart } from "../../../../hooks/customer/useCart.js";
import { useUser } from "../../../../hooks/shared/useAccount.js";
import { toLagosWallClock } from "../../../../utils/format.js";
import { formatItemCount } from "../../../../utils/orderLines.js";
import { getServerNow } from "../../../../utils/serverClock.js";
import { AddressPill } from "./AddressPill.js";
import { CategoryChips } from "./CategoryChips.js";

function getGreeting() {
  const hour = toLagosWallClock(getServerNow()).getHours();
  if (hour < 12) return "Good morning,";
  return hour < 17 ? "Good afternoon," : "Good evening,";
}

export function HomeHeader({ address, category, onCategoryChange }) {
  const navigation = useNavigation();
  const [firstName] = useUser().name.split(" ");

  return (
    <Header titleControl={<AddressPill address={address} />} trailing={<CartButton />}>
      <Column style={styles.greeting}>
        <Text variant="input" color={colors.secondaryTextOnDark}>
          {getGreeting()}
        </Text>
        <Text variant="display" color={colors.textOnDark} numberOfLines={1}>
          {firstName}
        </Text>
      </Column>
      {address && (
        <>
          <Touchable label="Search" onPress={() => navigation.navigate("Search")} style={styles.search}>
            <Icon name="magnify" color={colors.secondaryTextOnDark} />
            <Text variant="input" color={colors.secondaryTextOnDark} numberOfLines={1}>
              Search jollof, milk, paracetamol
            </Text>
          </Touchable>
          <CategoryChips value={category} onChange={onCategoryChange} />
        </>
      )}
    </Header>
  );
}

function CartButton() {
  const navigation = useNavigation();
  const { lines } = useCart();
  const isEmpty = lines.length === 0;
  return (
    <IconButton
      icon={isEmpty ? "basket-outline" : "basket"}
      tone={isEmpty ? "dark" : "solid"}
      label={`Cart, ${formatItemCount(lines)}`}
      onPress={() => navigation.navigate("Cart")}
    />
  );
}

const styles = StyleSheet.create({
  greeting: { marginTop: spacing.xs },
  search: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.headerControl,
  },
});
