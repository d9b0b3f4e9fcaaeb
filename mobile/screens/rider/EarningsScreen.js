import { EmptyState, Header, QueryContent, QueryList, Screen } from "../../components/layout/index.js";
import { PastOrderRow } from "../../components/orders/PastOrderRow.js";
import { CashLimitBanner } from "../../components/rider/CashLimitBanner.js";
import { AmountRow, BarChart, Card, Column, Divider, SectionTitle } from "../../components/ui/index.js";
import { useEarnings, usePastJobs } from "../../hooks/rider/useEarnings.js";

export function EarningsScreen() {
  const earningsQuery = useEarnings();
  const jobsQuery = usePastJobs();
  const refetch = () => Promise.all([earningsQuery.refetch(), jobsQuery.refetch()]);

  return (
    <Screen header={<Header title="Earnings" />}>
      <QueryContent query={earningsQuery}>
        {(earnings) => (
          <QueryList
            query={{ ...jobsQuery, refetch }}
            intro={
              <>
                <DailyEarnings days={earnings.days} />
                <Balance {...earnings} />
                <SectionTitle>Past jobs</SectionTitle>
              </>
            }
            isGrouped
            renderRow={(job) => <PastOrderRow order={job} title={job.vendor.name} amountKobo={job.earnedKobo} />}
            emptyState={
              <EmptyState icon="motorbike" title="No jobs yet" message="Go online in Jobs to get your first offer." />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}

function DailyEarnings({ days }) {
  const chartDays = days.map(({ day, jobCount, earningsKobo }) => ({ day, count: jobCount, amountKobo: earningsKobo }));
  return <BarChart days={chartDays} countNoun="job" />;
}

function Balance({ balanceKobo, cashHeldKobo }) {
  const netKobo = balanceKobo - cashHeldKobo;
  return (
    <Card>
      <Column gap="xs">
        <AmountRow label="Unpaid earnings" amountKobo={balanceKobo} />
        <AmountRow label="Cash you hold" amountKobo={cashHeldKobo} />
      </Column>
      <Divider />
      <AmountRow label={netKobo < 0 ? "You owe Kawo" : "Kawo owes you"} amountKobo={Math.abs(netKobo)} isTotal />
      <CashLimitBanner cashHeldKobo={cashHeldKobo} />
    </Card>
  );
}
