import { formatNaira } from "@kawo/domain";
import {
  describePartner,
  getPartnerAppearance,
  PARTNER_STATUS_BADGES,
} from "../../../../components/partners/partnerText.js";
import { Badge, Card, Column, Icon, IconCircle, Row, Text } from "../../../../components/ui/index.js";
import { colors } from "../../../../constants/theme.js";
import { formatDayInSentence, formatTime } from "../../../../utils/format.js";

export function PartnerCard({ partner, onPress }) {
  const { icon, tone } = getPartnerAppearance(partner);
  return (
    <Card onPress={onPress}>
      <Row>
        <IconCircle icon={icon} tone={tone} />
        <Column grow gap="xs">
          <Text variant="heading">{partner.name}</Text>
          <Text variant="caption">{describePartner(partner)}</Text>
          {partner.status === "pending" ? (
            <Text variant="label">
              Applied {formatDayInSentence(partner.createdAt)}, {formatTime(partner.createdAt)}
            </Text>
          ) : (
            <AccountState {...partner} />
          )}
        </Column>
        <Icon name="chevron-right" color={colors.secondaryText} />
      </Row>
    </Card>
  );
}

function AccountState({ status, balanceKobo, cashHeldKobo }) {
  return (
    <>
      <Text variant="label" color={balanceKobo === 0 ? undefined : colors.text}>
        Balance {formatNaira(balanceKobo)}
      </Text>
      {cashHeldKobo > 0 && <Badge tone="warning" label={`Holds ${formatNaira(cashHeldKobo)} cash`} />}
      {status !== "active" && <Badge {...PARTNER_STATUS_BADGES[status]} />}
    </>
  );
}
