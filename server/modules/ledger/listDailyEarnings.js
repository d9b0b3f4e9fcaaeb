import { TIME_ZONE, toLagosTime } from "@kawo/domain";
import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { subDays } from "date-fns/subDays";
import { sql } from "kysely";

const DAY_COUNT = 7;

/** Lists a rider's pay for each of the last seven Lagos days, oldest first. */
export async function listDailyEarnings({ database, clock }, riderId) {
  const today = toLagosTime(clock.now());
  const days = eachDayOfInterval({ start: subDays(today, DAY_COUNT - 1), end: today }).map((day) => new Date(day));
  const totals = await database
    .selectFrom("ledgerEntries")
    .select([
      sql`date_trunc('day', created_at, ${TIME_ZONE})`.as("day"),
      sql`count(*)`.as("jobCount"),
      sql`-sum(amount_kobo)`.as("earningsKobo"),
    ])
    .where("partnerId", "=", riderId)
    .where("account", "=", "rider_payable")
    .where("kind", "=", "rider_pay")
    .where("createdAt", ">=", days[0])
    .groupBy("day")
    .execute();
  return days.map(
    (day) => totals.find((total) => total.day.getTime() === day.getTime()) ?? { day, jobCount: 0, earningsKobo: 0 },
  );
}
