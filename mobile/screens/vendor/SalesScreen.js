import { formatCount, formatNaira, sumBy } from "@kawo/domain";
import { useState } from "react";
import { EmptyState, Header, QueryContent, Screen, ScrollContent } from "../../components/layout/index.js";
import {
  AmountRow,
  BarChart,
  Card,
  CardList,
  Column,
  IconButton,
  ListRow,
  Row,
  SectionTitle,
  Text,
} from "../../components/ui/index.js";
import { useSales } from "../../hooks/vendor/useVendorStore.js";
import { formatLagosTime, formatQuantity } from "../../utils/format.js";

function formatPeriod(days) {
  return `${formatLagosTime(days[0].day, "d MMM")} – ${formatLagosTime(days.at(-1).day, "d MMM")}`;
}

export function SalesScreen() {
  const [weekOffset, setWeekOffset] = useState(0);
  const query = useSales(weekOffset);

  const weekButtons = (
    <Row gap="sm">
      <IconButton icon="chevron-left" tone="dark" label="Previous week" onPress={() => setWeekOffset(weekOffset + 1)} />
      <IconButton
        icon="chevron-right"
        tone="dark"
        label="Next week"
        disabled={weekOffset === 0}
        onPress={() => setWeekOffset(weekOffset - 1)}
      />
    </Row>
  );

  return (
    <Screen
      header={<Header title="Sales" subtitle={query.data && formatPeriod(query.data.days)} trailing={weekButtons} />}
    >
      <QueryContent query={query}>
        {({ days, bestSellers }) => (
          <ScrollContent query={query}>
            {days.some((day) => day.orderCount > 0) ? (
              <>
                <DailySales days={days} />
                <BestSellers items={bestSellers} />
              </>
            ) : (
              <EmptyState
                icon="chart-bar"
                title="No sales in these 7 days"
                message="An order counts once it is delivered."
              />
            )}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}

function DailySales({ days }) {
  const chartDays = days.map(({ day, orderCount, salesKobo }) => ({ day, count: orderCount, amountKobo: salesKobo }));
  const orderCount = sumBy(days, (day) => day.orderCount);
  return (
    <>
      <BarChart days={chartDays} countNoun="order" />
      <Card>
        <Column gap="xs">
          <AmountRow label="7-day total" amountKobo={sumBy(days, (day) => day.salesKobo)} isTotal />
          <Text variant="caption">
            {formatQuantity(orderCount, "order")}, before promotions, commission and refunds.
          </Text>
        </Column>
      </Card>
    </>
  );
}

function BestSellers({ items }) {
  return (
    <>
      <SectionTitle>Best sellers</SectionTitle>
      <CardList>
        {items.map(({ itemId, name, soldCount, salesKobo }) => (
          <ListRow
            key={itemId}
            title={name}
            subtitle={`${formatCount(soldCount)} sold`}
            trailing={<Text variant="strong">{formatNaira(salesKobo)}</Text>}
          />
        ))}
      </CardList>
    </>
  );
}
