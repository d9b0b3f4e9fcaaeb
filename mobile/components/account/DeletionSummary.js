import { useUser } from "../../hooks/shared/useAccount.js";
import { CardList, ListRow } from "../ui/index.js";

/** Says what a deletion does to this user's account. */
export function DeletionSummary() {
  const { roles, isVendorOwner } = useUser();
  return (
    <CardList>
      <ListRow
        icon="pause-circle-outline"
        title="What stops at once"
        subtitle={roles.includes("rider") ? "Placing orders and taking delivery jobs." : "Placing new orders."}
      />
      {isVendorOwner && (
        <ListRow
          icon="storefront-outline"
          title="Your shop closes"
          subtitle="It takes no new orders. Its catalogue and staff list are deleted with your account."
        />
      )}
      <ListRow
        icon="eraser"
        tone="danger"
        title="What we erase"
        subtitle="Your name, email, phone, addresses, notes, messages, review text, bank details and locations. You lose your points and vouchers."
      />
      <ListRow
        icon="receipt-text-outline"
        tone="control"
        title="What we keep"
        subtitle="The amounts of past orders, for our accounts, without your details."
      />
    </CardList>
  );
}
