import { useNavigation } from "@react-navigation/native";
import { formatContact } from "../../../../components/support/formatContact.js";
import { CardList, ListRow } from "../../../../components/ui/index.js";
import { ROLE_APPEARANCE } from "../../../../constants/labels.js";
import { joinDetails } from "../../../../utils/format.js";

/** The people on an order. The customer's row opens their order history, and a partner's row opens the partner. */
export function Parties({ order: { customer, vendor, rider } }) {
  const navigation = useNavigation();
  const openPartner = (partner) => navigation.navigate("Partner", { partnerId: partner.id });
  return (
    <CardList>
      <PartyRow
        role="customer"
        party={customer}
        note={customer.isCashDisabled && "Cash is switched off"}
        onPress={() => navigation.navigate("CustomerOrders", { customerId: customer.id, customerName: customer.name })}
      />
      <PartyRow role="vendor" party={vendor} onPress={() => openPartner(vendor)} />
      {rider && <PartyRow role="rider" party={rider} onPress={() => openPartner(rider)} />}
    </CardList>
  );
}

function PartyRow({ role, party, note, onPress }) {
  const { icon, label } = ROLE_APPEARANCE[role];
  const subtitle = joinDetails(formatContact(label, party.phone), note);
  return <ListRow icon={icon} tone="control" title={party.name} subtitle={subtitle} onPress={onPress} />;
}
