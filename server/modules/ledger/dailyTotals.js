import { TIME_ZONE } from "@kawo/domain";
import { addDays } from "date-fns/addDays";
import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { subDays } from "date-fns/subDays";
import { sql } from "kysely";
import { toLagosTime } from "../../toLagosTime.js";

const DAY_COUNT = 7;

/** Returns the starts of seven Lagos days, oldest first. With `weekOffset` 0 the last is today; 1 is a week earlier. */
export function listWeekDays(now, weekOffset = 0) {
  const lastDay = subDays(toLagosTime(now), weekOffset * DAY_COUNT);
  return eachDayOfInterval({ start: subDays(lastDay, DAY_COUNT - 1), end: lastDay }).map((day) => new Date(day));
}

/** Selects a partner's ledger entries of one `account` and `kind` that were posted during `days`. */
export function selectEntriesDuringDays(database, { partnerId, account, kind, days }) {
  return database
    .selectFrom("ledgerEntries")
    .where((eb) => eb.and({ partnerId, account, kind }))
    .where("createdAt", ">=", days[0])
    .where("createdAt", "<", new Date(addDays(toLagosTime(days.at(-1)), 1)));
}

/** Returns `{ day, entryCount, creditKobo }` for each of `filter.days`. See `selectEntriesDuringDays`. */
export async function sumCreditsByDay({ database }, filter) {
  const totals = await selectEntriesDuringDays(database, filter)
    .select([
      sql`date_trunc('day', created_at, ${TIME_ZONE})`.as("day"),
      sql`count(*)`.as("entryCount"),
      sql`-sum(amount_kobo)`.as("creditKobo"),
    ])
    .groupBy("day")
    .execute();
  return filter.days.map(
    (day) => totals.find((total) => total.day.getTime() === day.getTime()) ?? { day, entryCount: 0, creditKobo: 0 },
  );
}
