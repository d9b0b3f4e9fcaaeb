import { describeDiscount, formatCount } from "@kawo/domain";
import { ListRow, Text } from "../../../../components/ui/index.js";
import { colors } from "../../../../constants/theme.js";
import { formatDay } from "../../../../utils/format.js";

function describeEntry({ reason, vendorName, voucher }) {
  if (reason === "earn") return vendorName;
  if (reason === "redeem") return `Voucher: ${describeDiscount(voucher)}`;
  return reason === "expire" ? "Points expired" : `Refund from ${vendorName}`;
}

export function HistoryRow({ entry }) {
  const isGain = entry.points > 0;
  const points = (
    <Text variant="strong" color={isGain ? colors.success : colors.text}>
      {isGain ? "+" : "−"}
      {formatCount(Math.abs(entry.points))}
    </Text>
  );
  return <ListRow title={describeEntry(entry)} subtitle={formatDay(entry.createdAt)} trailing={points} />;
}
