import { formatNaira } from "@kawo/domain";
import { ListRow } from "../../../../components/ui/index.js";
import { formatDayAndTime, joinDetails } from "../../../../utils/format.js";

export function TransferRow({ transfer }) {
  return (
    <ListRow
      title={joinDetails(transfer.kind === "payout" ? "Payout" : "Cash remittance", formatNaira(transfer.amountKobo))}
      subtitle={`${formatDayAndTime(transfer.createdAt)}\n${transfer.bankReference}`}
    />
  );
}
