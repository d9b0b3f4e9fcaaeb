import { formatNaira } from "@kawo/domain";
import { useEffect } from "react";
import { Header, Screen, ScrollContent } from "../../../../components/layout/index.js";
import { GetHelpButton } from "../../../../components/orders/GetHelpButton.js";
import { ReceiptCard } from "../../../../components/orders/ReceiptCard.js";
import { Banner, Button } from "../../../../components/ui/index.js";
import { useSwitchToCash } from "../../../../hooks/customer/useOrders.js";
import { usePayOrder } from "../../../../hooks/customer/usePayOrder.js";
import { formatTime } from "../../../../utils/format.js";
import { CancelOrderButton } from "./CancelOrderButton.js";

/** An order that awaits payment. With `startsPayment`, the payment sheet opens at once. */
export function Payment({ order, startsPayment }) {
  const { mutate: payOrder, isPending: isPaying } = usePayOrder(order.id);
  const switchToCash = useSwitchToCash(order.id);
  const isDeclined = order.paymentStatus === "failed";

  useEffect(() => {
    if (startsPayment) payOrder();
  }, [startsPayment, payOrder]);

  const footer = (
    <>
      <Button
        label={isDeclined ? "Try again" : "Pay now"}
        detail={formatNaira(order.totalKobo)}
        requiresNetwork
        isPending={isPaying}
        disabled={switchToCash.isPending}
        onPress={() => payOrder()}
      />
      <Button
        variant="secondary"
        label="Switch to cash"
        requiresNetwork
        isPending={switchToCash.isPending}
        disabled={isPaying}
        onPress={() => switchToCash.mutate()}
      />
    </>
  );

  return (
    <Screen
      header={<Header title="Waiting for payment" subtitle={`#${order.number} · ${order.vendor.name}`} />}
      footer={footer}
    >
      <ScrollContent>
        {isDeclined && (
          <Banner
            tone="danger"
            title="Your payment was declined"
            message="Try another card or a transfer, or switch to cash."
          />
        )}
        <Banner
          icon="clock-outline"
          title={`Pay by ${formatTime(order.deadlineAt)} to keep this order`}
          message="Already sent a transfer? This page updates by itself when it arrives."
        />
        <ReceiptCard order={order} />
        <GetHelpButton orderId={order.id} />
        <CancelOrderButton order={order} variant="plain" />
      </ScrollContent>
    </Screen>
  );
}
