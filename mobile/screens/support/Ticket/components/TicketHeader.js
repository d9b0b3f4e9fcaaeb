import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Header } from "../../../../components/layout/index.js";
import { formatContact } from "../../../../components/support/formatContact.js";
import { Column, Icon, IconButton, Row, Text, Touchable } from "../../../../components/ui/index.js";
import { ORDER_STATUS_BADGES, ROLE_APPEARANCE } from "../../../../constants/labels.js";
import { colors, radii, sizes, spacing } from "../../../../constants/theme.js";
import { joinDetails } from "../../../../utils/format.js";
import { ResolveButton } from "./ResolveButton.js";

export function TicketHeader({ ticket }) {
  const navigation = useNavigation();
  const { orderId, userName, userPhone } = ticket;
  const roleLabel = ticket.userVendorName ?? ROLE_APPEARANCE[ticket.role].label;

  return (
    <Header
      title={userName}
      subtitle={formatContact(roleLabel, userPhone)}
      trailing={<ResolveButton ticket={ticket} />}
    >
      {orderId ? (
        <HeaderLink
          label={joinDetails(`Order #${ticket.orderNumber}`, ORDER_STATUS_BADGES[ticket.orderStatus].label)}
          onPress={() => navigation.navigate("Order", { orderId }, { pop: true })}
        />
      ) : (
        <GeneralTicketLinks ticket={ticket} />
      )}
    </Header>
  );
}

/** The links of a ticket that has no order. One that has an order shares that order's audit log. */
function GeneralTicketLinks({ ticket: { id, role, userId, userName, partnerId } }) {
  const navigation = useNavigation();
  return (
    <Row>
      <Column grow gap="md">
        {role === "customer" && (
          <HeaderLink
            label="Order history"
            onPress={() => navigation.navigate("CustomerOrders", { customerId: userId, customerName: userName })}
          />
        )}
        {partnerId && (
          <HeaderLink label="Partner details" onPress={() => navigation.navigate("Partner", { partnerId })} />
        )}
      </Column>
      <IconButton
        icon="history"
        tone="dark"
        label="Audit log"
        onPress={() => navigation.navigate("AuditLog", { collection: "tickets", id })}
      />
    </Row>
  );
}

function HeaderLink({ label, onPress }) {
  return (
    <Touchable label={label} onPress={onPress} style={styles.link}>
      <Icon name="receipt-text-outline" size={20} color={colors.primaryOnDark} />
      <Column grow>
        <Text variant="strong" color={colors.textOnDark} numberOfLines={2}>
          {label}
        </Text>
      </Column>
      <Icon name="chevron-right" color={colors.secondaryTextOnDark} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.headerControl,
  },
});
