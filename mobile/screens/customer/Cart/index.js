import { formatNaira } from "@kawo/domain";
import { QuoteCard } from "../../../components/customer/QuoteCard.js";
import { EmptyState, Header, Screen, ScrollContent } from "../../../components/layout/index.js";
import { Banner, Button, CardList, ListRow } from "../../../components/ui/index.js";
import { useSelectedAddress } from "../../../hooks/customer/useAddresses.js";
import { useCart, useQuote } from "../../../hooks/customer/useCart.js";
import { CartLine } from "./components/CartLine.js";
import { PromoCodeCard } from "./components/PromoCodeCard.js";
import { VoucherCard } from "./components/VoucherCard.js";

export function CartScreen({ navigation }) {
  const cart = useCart();
  const address = useSelectedAddress();
  const quoteQuery = useQuote();
  const quote = quoteQuery.data;
  const header = <Header title="Cart" subtitle={cart.vendor?.name} />;

  if (!cart.vendor) {
    const action = { label: "Browse vendors", onPress: () => navigation.popTo("Tabs", { screen: "Home" }) };
    return (
      <Screen header={header}>
        <EmptyState
          icon="basket-outline"
          title="Your cart is empty"
          message="Items you add will wait for you here."
          action={action}
        />
      </Screen>
    );
  }

  const footer = address ? (
    <>
      {quote?.problem && <Banner message={quote.problem} />}
      <Button
        label="Checkout"
        detail={quote && formatNaira(quote.totalKobo)}
        disabled={Boolean(quote?.problem)}
        onPress={() => navigation.navigate("Checkout")}
      />
    </>
  ) : (
    <Button label="Add your address" requiresNetwork onPress={() => navigation.navigate("AddressEditor")} />
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollContent>
        <CardList>
          {cart.lines.map((line) => (
            <CartLine key={line.key} line={line} quotedLine={quote?.lines.find(({ key }) => key === line.key)} />
          ))}
          <ListRow
            title="Add more items"
            onPress={() => navigation.navigate("Vendor", { vendorId: cart.vendor.id }, { pop: true })}
          />
        </CardList>
        <PromoCodeCard problem={quote?.promoCodeProblem} isApplied={quote?.discount?.source === "code"} />
        <VoucherCard problem={quote?.voucherProblem} />
        {address && <QuoteCard query={quoteQuery} />}
      </ScrollContent>
    </Screen>
  );
}
