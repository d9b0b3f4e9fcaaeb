import { useNavigation } from "@react-navigation/native";
import { CardList, ListRow } from "../../../../components/ui/index.js";
import { BalanceCard } from "./BalanceCard.js";
import { PartnerDetails } from "./PartnerDetails.js";
import { PartnerNotices } from "./PartnerNotices.js";

const ACTION_ROWS = [
  { action: "changeBankAccount", title: "Change bank account", icon: "bank-outline", tone: "control" },
  { action: "suspend", title: "Suspend", icon: "pause-circle-outline", tone: "danger" },
  { action: "reinstate", title: "Reinstate", icon: "play-circle-outline", tone: "success" },
];

export function PartnerOverview({ partner, onAction }) {
  const navigation = useNavigation();
  const isApplication = partner.status === "pending" || partner.status === "rejected";
  const actionRows = ACTION_ROWS.filter(({ action }) => partner.allowedActions.includes(action));

  return (
    <>
      <PartnerNotices partner={partner} />
      {!isApplication && <BalanceCard partner={partner} onRecordRemittance={() => onAction("recordRemittance")} />}
      <PartnerDetails partner={partner} />
      <CardList>
        <ListRow
          icon="clipboard-text-outline"
          tone="control"
          title="Audit log"
          onPress={() => navigation.navigate("AuditLog", { collection: "partners", id: partner.id })}
        />
        {partner.allowedActions.includes("changeAddress") && (
          <ListRow
            icon="map-marker-outline"
            tone="control"
            title="Change address"
            requiresNetwork
            onPress={() => navigation.navigate("VendorAddress", { vendor: partner })}
          />
        )}
        {actionRows.map(({ action, ...row }) => (
          <ListRow key={action} {...row} requiresNetwork onPress={() => onAction(action)} />
        ))}
      </CardList>
    </>
  );
}
