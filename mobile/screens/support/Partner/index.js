import { useState } from "react";
import { Header, QueryContent, QueryList, Screen } from "../../../components/layout/index.js";
import { describePartner, PARTNER_STATUS_BADGES } from "../../../components/partners/partnerText.js";
import { Button, SectionTitle } from "../../../components/ui/index.js";
import { usePartner, usePartnerTransfers } from "../../../hooks/support/usePartners.js";
import { joinDetails } from "../../../utils/format.js";
import { ActionSheet } from "./components/ActionSheet.js";
import { PartnerOverview } from "./components/PartnerOverview.js";
import { ReviewButtons } from "./components/ReviewButtons.js";
import { TransferRow } from "./components/TransferRow.js";

/** The application, vendor or rider `route.params.partnerId`. */
export function PartnerScreen({ route }) {
  const query = usePartner(route.params.partnerId);
  const transfers = usePartnerTransfers(route.params.partnerId);
  const [sheetAction, setSheetAction] = useState(null);
  const partner = query.data;

  if (!partner) {
    return (
      <Screen header={<Header title="Partner" />}>
        <QueryContent query={query} />
      </Screen>
    );
  }

  const subtitle = joinDetails(PARTNER_STATUS_BADGES[partner.status].label, describePartner(partner));
  const refetchQueries = () => Promise.all([query.refetch(), transfers.refetch()]);

  return (
    <Screen header={<Header title={partner.name} subtitle={subtitle} />} footer={renderFooter(partner, setSheetAction)}>
      <QueryList
        query={{ ...transfers, refetch: refetchQueries }}
        intro={
          <>
            <PartnerOverview partner={partner} onAction={setSheetAction} />
            {transfers.data?.rows.length > 0 && <SectionTitle>Transfers</SectionTitle>}
          </>
        }
        isGrouped
        renderRow={(transfer) => <TransferRow transfer={transfer} />}
      />
      {sheetAction && <ActionSheet action={sheetAction} partner={partner} onClose={() => setSheetAction(null)} />}
    </Screen>
  );
}

function renderFooter(partner, onAction) {
  if (partner.allowedActions.includes("approve")) {
    return <ReviewButtons partner={partner} onReject={() => onAction("reject")} />;
  }
  if (!partner.allowedActions.includes("recordPayout")) return null;
  const isOwed = partner.payableKobo > 0;
  return (
    <Button
      variant={isOwed ? "primary" : "secondary"}
      label={isOwed ? "Record a payout" : "Record an earlier payout"}
      requiresNetwork
      onPress={() => onAction("recordPayout")}
    />
  );
}
