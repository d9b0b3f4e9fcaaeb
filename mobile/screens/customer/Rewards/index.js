import { describeDiscount } from "@kawo/domain";
import { EmptyState, QueryList, Screen } from "../../../components/layout/index.js";
import { CardList, ListRow, SectionTitle } from "../../../components/ui/index.js";
import { useRewards } from "../../../hooks/customer/useRewards.js";
import { formatDayInSentence } from "../../../utils/format.js";
import { HistoryRow } from "./components/HistoryRow.js";
import { RewardsHeader } from "./components/RewardsHeader.js";

export function RewardsScreen() {
  const query = useRewards();
  const { vouchers = [], rows = [] } = query.data ?? {};

  const intro = (
    <>
      {vouchers.length > 0 && <Vouchers vouchers={vouchers} />}
      {rows.length > 0 && <SectionTitle>History</SectionTitle>}
    </>
  );

  return (
    <Screen>
      <QueryList
        query={query}
        header={<RewardsHeader rewards={query.data} />}
        intro={intro}
        isGrouped
        renderRow={(entry) => <HistoryRow entry={entry} />}
        emptyState={
          <EmptyState
            icon="gift-outline"
            title="No points yet"
            message="You earn a point for every ₦100 of items, once your order arrives."
          />
        }
      />
    </Screen>
  );
}

function Vouchers({ vouchers }) {
  return (
    <>
      <SectionTitle>Vouchers</SectionTitle>
      <CardList>
        {vouchers.map((voucher) => (
          <ListRow
            key={voucher.id}
            icon={voucher.type === "freeDelivery" ? "moped-outline" : "ticket-percent-outline"}
            tone="success"
            title={describeDiscount(voucher)}
            subtitle={`Expires ${formatDayInSentence(voucher.expiresAt)}`}
          />
        ))}
      </CardList>
    </>
  );
}
