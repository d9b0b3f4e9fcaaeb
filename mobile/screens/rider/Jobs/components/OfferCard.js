import { formatNaira } from "@kawo/domain";
import { Badge, Card, Column, Divider, IconButton, RouteRail, Row, Text } from "../../../../components/ui/index.js";
import { useRiderMutation } from "../../../../hooks/rider/useRiderStatus.js";
import { formatDistance } from "../../../../utils/format.js";
import { CountdownButton } from "./CountdownButton.js";

export function OfferCard({ offer }) {
  const acceptOffer = useRiderMutation(`/rider/offers/${offer.id}/accept`);
  const declineOffer = useRiderMutation(`/rider/offers/${offer.id}/decline`);
  const isAnswering = acceptOffer.isPending || declineOffer.isPending;

  return (
    <Card>
      <Row spread gap="xs">
        <Column>
          <Text variant="caption">You earn</Text>
          <Text variant="display">{formatNaira(offer.payKobo)}</Text>
        </Column>
        {offer.cashDueKobo === null ? (
          <Badge tone="success" label="Already paid" />
        ) : (
          <Badge tone="warning" label={`Collect ${formatNaira(offer.cashDueKobo)} cash`} />
        )}
      </Row>
      <Divider />
      <RouteRail
        pickup={{
          caption: `Pick up · ${formatDistance(offer.pickupDistanceMeters)} away`,
          title: `${offer.vendor.name}, ${offer.vendor.area}`,
        }}
        dropoff={{ caption: `Drop off · ${formatDistance(offer.deliveryDistanceMeters)}`, title: offer.dropoffArea }}
      />
      <Row>
        <IconButton
          icon="close"
          tone="danger"
          label="Decline"
          requiresNetwork
          disabled={isAnswering}
          onPress={() => declineOffer.mutate()}
        />
        <CountdownButton expiresAt={offer.expiresAt} disabled={isAnswering} onPress={() => acceptOffer.mutate()} />
      </Row>
    </Card>
  );
}
