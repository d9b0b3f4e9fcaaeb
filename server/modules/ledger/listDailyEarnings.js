import { listWeekDays, sumCreditsByDay } from "./dailyTotals.js";

/** Lists a rider's pay for each of the last seven Lagos days, oldest first. */
export async function listDailyEarnings(context, riderId) {
  const days = listWeekDays(context.clock.now());
  const filter = { partnerId: riderId, account: "rider_payable", kind: "rider_pay", days };
  const totals = await sumCreditsByDay(context, filter);
  return totals.map(({ day, entryCount, creditKobo }) => ({ day, jobCount: entryCount, earningsKobo: creditKobo }));
}
