import { isOrderActive } from "@kawo/domain";
import { ReorderButton } from "../../../../components/customer/ReorderButton.js";
import { Header, Screen, ScrollContent } from "../../../../components/layout/index.js";
import { GetHelpButton } from "../../../../components/orders/GetHelpButton.js";
import { OrderStatusCard } from "../../../../components/orders/OrderStatusCard.js";
import { ReceiptCard } from "../../../../components/orders/ReceiptCard.js";
import { IconButton, RouteRail, Row } from "../../../../components/ui/index.js";
import { useSetFavourite } from "../../../../hooks/customer/useOrders.js";
import { formatDayAndTime } from "../../../../utils/format.js";
import { RefundBanner } from "./RefundBanner.js";
import { ReviewCard } from "./ReviewCard.js";

export function OrderReceiptView({ query }) {
  const order = query.data;
  const { vendor, addressSnapshot } = order;
  const hasEnded = !isOrderActive(order);

  const header = (
    <Header
      title={`Order #${order.number}`}
      subtitle={formatDayAndTime(order.createdAt)}
      trailing={hasEnded && <FavouriteButton order={order} />}
    />
  );
  const footer = (
    <Row>
      <GetHelpButton orderId={order.id} grow />
      {hasEnded && <ReorderButton order={order} grow />}
    </Row>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollContent query={query}>
        <OrderStatusCard order={order}>
          <RouteRail
            pickup={{ caption: "From", title: vendor.name }}
            dropoff={{ caption: `To ${addressSnapshot.label}`, title: addressSnapshot.line }}
          />
        </OrderStatusCard>
        {order.refunds.map((refund) => (
          <RefundBanner key={refund.id} refund={refund} />
        ))}
        {order.status === "delivered" && <ReviewCard order={order} />}
        <ReceiptCard order={order} />
      </ScrollContent>
    </Screen>
  );
}

function FavouriteButton({ order: { id, isFavourite } }) {
  const setFavourite = useSetFavourite(id);
  return (
    <IconButton
      icon={isFavourite ? "heart" : "heart-outline"}
      tone={isFavourite ? "accentOnDark" : "dark"}
      label={isFavourite ? "Remove from favourites" : "Save as a favourite"}
      requiresNetwork
      disabled={setFavourite.isPending}
      onPress={() => setFavourite.mutate({ isFavourite: !isFavourite })}
    />
  );
}
