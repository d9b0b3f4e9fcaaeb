import { formatNaira } from "@kawo/domain";
import { useState } from "react";
import { QuoteCard } from "../../../components/customer/QuoteCard.js";
import { Header, Screen, ScrollContent } from "../../../components/layout/index.js";
import { Banner, Button } from "../../../components/ui/index.js";
import { useQuote } from "../../../hooks/customer/useCart.js";
import { usePlaceOrder } from "../../../hooks/customer/usePlaceOrder.js";
import { DeliveryCard } from "./components/DeliveryCard.js";
import { PaymentMethodCard } from "./components/PaymentMethodCard.js";

export function CheckoutScreen() {
  const quoteQuery = useQuote();
  const placeOrder = usePlaceOrder();
  const [preferredMethod, setPreferredMethod] = useState("online");

  const quote = quoteQuery.isPlaceholderData ? undefined : quoteQuery.data;
  const restrictions = { online: quote?.onlineRestriction, cash: quote?.cashRestriction };
  const paymentMethod = [preferredMethod, "online", "cash"].find((method) => !restrictions[method]);

  const footer = (
    <>
      {quote?.problem && <Banner message={quote.problem} />}
      <Button
        label="Place Order"
        detail={quote && formatNaira(quote.totalKobo)}
        requiresNetwork
        disabled={!quote || Boolean(quote.problem) || !paymentMethod}
        isPending={placeOrder.isPending}
        onPress={() => placeOrder.mutate({ paymentMethod, expectedTotalKobo: quote.totalKobo })}
      />
    </>
  );

  return (
    <Screen header={<Header title="Checkout" />} footer={footer}>
      <ScrollContent>
        <DeliveryCard estimatedMinutes={quote?.estimatedMinutes} />
        <PaymentMethodCard value={paymentMethod} restrictions={restrictions} onChange={setPreferredMethod} />
        <QuoteCard query={quoteQuery} />
      </ScrollContent>
    </Screen>
  );
}
