import { useNavigation } from "@react-navigation/native";
import { PARTNER_STATUS_BADGES } from "../../../../components/partners/partnerText.js";
import { ConflictBanner } from "../../../../components/support/ConflictBanner.js";
import { Banner } from "../../../../components/ui/index.js";
import { formatDayInSentence, joinDetails } from "../../../../utils/format.js";

/** What an agent should know before acting on a partner. */
export function PartnerNotices({ partner }) {
  const navigation = useNavigation();
  const { status, statusReason, user } = partner;
  return (
    <>
      {partner.hasConflictOfInterest && <ConflictBanner />}
      {statusReason && <Banner tone="danger" title={PARTNER_STATUS_BADGES[status].label} message={statusReason} />}
      {user.deletionRequestedAt && (
        <Banner
          icon="account-remove-outline"
          title={status === "closed" ? "This account was deleted" : "This account is being deleted"}
          message={`Its owner asked ${formatDayInSentence(user.deletionRequestedAt)}.`}
        />
      )}
      {partner.similarVendors.map((vendor) => (
        <Banner
          key={vendor.id}
          title="The name matches another vendor"
          message={joinDetails(vendor.name, vendor.area)}
          onPress={() => navigation.push("Partner", { partnerId: vendor.id })}
        />
      ))}
    </>
  );
}
