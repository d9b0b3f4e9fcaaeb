import { formatNaira } from "@kawo/domain";
import { EmptyState, Header, QueryList, Screen } from "../../components/layout/index.js";
import { AmountRow, Card, Column, Divider, ListRow, SectionTitle, Text } from "../../components/ui/index.js";
import { colors } from "../../constants/theme.js";
import { useStatement } from "../../hooks/vendor/useVendorStore.js";
import { formatDay, joinDetails } from "../../utils/format.js";

const ENTRY_TITLES = {
  sale: "Sale",
  promotion: "Your promotion",
  commission: "Commission",
  refund: "Refund",
  payout: "Paid to your bank",
};

export function StatementScreen() {
  const query = useStatement();
  const statement = query.data;
  const intro = statement && (
    <>
      <Totals statement={statement} />
      {statement.rows.length > 0 && <SectionTitle>Activity</SectionTitle>}
    </>
  );

  return (
    <Screen header={<Header title="Statement" />}>
      <QueryList
        query={query}
        intro={intro}
        isGrouped
        renderRow={(entry) => <EntryRow entry={entry} />}
        emptyState={
          <EmptyState icon="cash-multiple" title="No sales yet" message="Each delivered order adds to your balance." />
        }
      />
    </Screen>
  );
}

function Totals({ statement }) {
  return (
    <Card>
      <Column gap="xs">
        <AmountRow label="Sales" amountKobo={statement.salesKobo} />
        <AmountRow label="Your promotions" amountKobo={-statement.promotionsKobo} />
        <AmountRow label="Commission" amountKobo={-statement.commissionKobo} />
        <AmountRow label="Refunds" amountKobo={-statement.refundsKobo} />
        <AmountRow label="Paid to your bank" amountKobo={-statement.payoutsKobo} />
      </Column>
      <Divider />
      <AmountRow label="Balance" amountKobo={statement.balanceKobo} isTotal />
    </Card>
  );
}

function EntryRow({ entry }) {
  const reference = entry.orderNumber ? `#${entry.orderNumber}` : entry.bankReference;
  const amount = (
    <Text variant="strong" color={entry.amountKobo > 0 ? colors.success : colors.text}>
      {formatNaira(entry.amountKobo)}
    </Text>
  );
  return (
    <ListRow
      title={ENTRY_TITLES[entry.kind]}
      subtitle={joinDetails(reference, formatDay(entry.createdAt))}
      trailing={amount}
    />
  );
}
