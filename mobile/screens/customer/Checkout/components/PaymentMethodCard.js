import { Banner, CardList, ChoiceRow } from "../../../../components/ui/index.js";

const PAYMENT_METHODS = [
  { method: "online", icon: "credit-card-outline", title: "Card or transfer", subtitle: "Secured by Paystack" },
  { method: "cash", icon: "cash", title: "Cash", subtitle: "Pay the rider at your door" },
];

/** `restrictions` maps a method to the reason why it cannot be used, if there is one. */
export function PaymentMethodCard({ value, restrictions, onChange }) {
  return (
    <>
      <CardList>
        {PAYMENT_METHODS.map(({ method, ...appearance }) => (
          <ChoiceRow
            key={method}
            {...appearance}
            isChecked={method === value}
            disabled={Boolean(restrictions[method])}
            onPress={() => onChange(method)}
          />
        ))}
      </CardList>
      {Object.values(restrictions)
        .filter(Boolean)
        .map((reason) => (
          <Banner key={reason} icon="information-outline" message={reason} />
        ))}
    </>
  );
}
