import { subMinutes } from "date-fns/subMinutes";
import { sql } from "kysely";

/** The ways in which an active order is late. `createCondition(now)` gives an SQL condition on `orders`. */
export const STALL_RULES = [
  {
    eventType: "stalled_without_rider",
    createCondition: (now) => sql`(orders.rider_id is null and orders.ready_at <= ${subMinutes(now, 10)})`,
    subject: "No rider after 10 minutes",
    problem: "is ready, but we haven't found a rider yet",
  },
  {
    eventType: "stalled_before_pickup",
    createCondition: (now) => sql`(orders.picked_up_at is null and orders.prep_deadline_at <= ${subMinutes(now, 20)})`,
    subject: "Pickup is 20 minutes late",
    problem: "should have been picked up by now",
  },
  {
    eventType: "stalled_after_pickup",
    createCondition: (now) => sql`(orders.picked_up_at <= ${subMinutes(now, 90)})`,
    subject: "Not delivered after 90 minutes",
    problem: "should have reached you by now",
  },
];

/** SQL expression on `orders`: the subject of the first rule that an active order breaks, or null. */
export function createLateReasonExpression(now) {
  const branches = STALL_RULES.map((rule) => sql`when ${rule.createCondition(now)} then ${rule.subject}`);
  return sql`(case when orders.ended_at is not null then null ${sql.join(branches, sql` `)} end)`;
}
