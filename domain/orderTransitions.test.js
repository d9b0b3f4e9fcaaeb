import { expect, test } from "vitest";
import { ENDED_ORDER_STATUSES, findNextOrderStatus, listAllowedOrderActions } from "./orderTransitions.js";

test.each([
  ["placed", "vendor", "accept", "accepted"],
  ["placed", "customer", "cancel", "cancelled"],
  ["accepted", "customer", "cancel", null],
  ["pending_payment", "vendor", "accept", null],
  ["preparing", "rider", "pickUp", null],
  ["preparing", "rider", "deliver", null],
  ["picked_up", "support", "cancel", null],
  ["picked_up", "support", "deliver", "delivered"],
])("from %s, the %s's %s leads to %s", (status, actor, action, expected) => {
  expect(findNextOrderStatus({ status, actor, action })).toBe(expected);
});

test.each(ENDED_ORDER_STATUSES)("no actor has an action on a %s order", (status) => {
  const actors = ["customer", "vendor", "rider", "support", "system"];

  expect(actors.flatMap((actor) => listAllowedOrderActions(status, actor))).toEqual([]);
});
