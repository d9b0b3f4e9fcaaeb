import { addMinutes } from "date-fns";
import { describe, expect, test } from "vitest";
import { assignOrders, ORDER_HORIZON_MINUTES, RIDER_HORIZON_MINUTES } from "./assignOrders.js";

const NOW = new Date("2027-01-08T12:00:00Z");

function createOrder(id, { ageMinutes = 20, readyInMinutes = 0, deliveryMinutes = 10 } = {}) {
  return {
    id,
    placedAt: addMinutes(NOW, -ageMinutes),
    readyAt: addMinutes(NOW, readyInMinutes),
    deliverySeconds: deliveryMinutes * 60,
  };
}

/** `travelMinutes` maps the id of each order for which the rider is a candidate to the travel time. */
function createIdleRider(id, travelMinutes) {
  return { id, isIdle: true, availableAt: NOW, travelMinutes };
}

function createBusyRider(id, travelMinutes, { availableInMinutes }) {
  return { id, isIdle: false, availableAt: addMinutes(NOW, availableInMinutes), travelMinutes };
}

function getTravelSeconds(rider, order) {
  return order.id in rider.travelMinutes ? rider.travelMinutes[order.id] * 60 : null;
}

/** Returns the offers as `{ [orderId]: riderId }`. */
function getOffers(orders, riders) {
  const offers = assignOrders({ orders, riders, getTravelSeconds, now: NOW });
  return Object.fromEntries(offers.map(({ order, rider }) => [order.id, rider.id]));
}

describe("one order", () => {
  test("goes to the nearest idle rider", () => {
    const riders = [createIdleRider("far", { a: 9 }), createIdleRider("near", { a: 4 })];

    expect(getOffers([createOrder("a")], riders)).toEqual({ a: "near" });
  });

  test("is not offered to a farther rider whose offer is due first", () => {
    const riders = [createIdleRider("far", { a: 8 }), createIdleRider("near", { a: 2 })];

    expect(getOffers([createOrder("a", { readyInMinutes: 10 })], riders)).toEqual({});
  });

  test.each([
    [9, {}],
    [8, { a: "rider" }],
    [-20, { a: "rider" }],
  ])("ready in %d minutes, with a rider 5 minutes away, yields %j", (readyInMinutes, expected) => {
    expect(getOffers([createOrder("a", { readyInMinutes })], [createIdleRider("rider", { a: 5 })])).toEqual(expected);
  });

  test("is ignored beyond ORDER_HORIZON_MINUTES", () => {
    const order = createOrder("a", { readyInMinutes: ORDER_HORIZON_MINUTES + 1 });

    expect(getOffers([order], [createIdleRider("rider", { a: 60 })])).toEqual({});
  });

  test("is not offered to a rider whose travel time is null", () => {
    expect(getOffers([createOrder("a")], [createIdleRider("rider", {})])).toEqual({});
  });

  test("is offered to a rider whose travel time is 0", () => {
    expect(getOffers([createOrder("a")], [createIdleRider("rider", { a: 0 })])).toEqual({ a: "rider" });
  });

  test("skips a rider whose offlineAt is before the pickup", () => {
    const nearRider = { ...createIdleRider("near", { a: 4 }), offlineAt: addMinutes(NOW, 5) };

    expect(getOffers([createOrder("a")], [nearRider, createIdleRider("far", { a: 9 })])).toEqual({ a: "far" });
  });
});

describe("a rider on a job", () => {
  test("defers an order that they would reach before the idle rider", () => {
    const riders = [createBusyRider("busy", { a: 1 }, { availableInMinutes: 2 }), createIdleRider("idle", { a: 15 })];

    expect(getOffers([createOrder("a")], riders)).toEqual({});
  });

  test("does not defer an order that the idle rider reaches sooner", () => {
    const riders = [createBusyRider("busy", { a: 1 }, { availableInMinutes: 10 }), createIdleRider("idle", { a: 5 })];

    expect(getOffers([createOrder("a")], riders)).toEqual({ a: "idle" });
  });

  test("does not defer an order that has been ready for 5 minutes", () => {
    const riders = [createBusyRider("busy", { a: 1 }, { availableInMinutes: 2 }), createIdleRider("idle", { a: 15 })];

    expect(getOffers([createOrder("a", { readyInMinutes: -5 })], riders)).toEqual({ a: "idle" });
  });

  test("keeps an overdue order when the idle rider has another order", () => {
    const orders = [createOrder("a", { readyInMinutes: -5 }), createOrder("b")];
    const busyRider = createBusyRider("busy", { a: 1 }, { availableInMinutes: 2 });

    expect(getOffers(orders, [busyRider, createIdleRider("idle", { a: 15, b: 2 })])).toEqual({ b: "idle" });
  });

  test("is ignored beyond RIDER_HORIZON_MINUTES", () => {
    const busyRider = createBusyRider("busy", { a: 1 }, { availableInMinutes: RIDER_HORIZON_MINUTES + 1 });

    expect(getOffers([createOrder("a")], [busyRider, createIdleRider("idle", { a: 60 })])).toEqual({ a: "idle" });
  });
});

describe("competing orders", () => {
  test("get the riders that minimise the total delay", () => {
    const orders = [createOrder("a", { ageMinutes: 30 }), createOrder("b")];
    const riders = [createIdleRider("first", { a: 2, b: 3 }), createIdleRider("second", { a: 4, b: 20 })];

    expect(getOffers(orders, riders)).toEqual({ a: "second", b: "first" });
  });

  test("leave a rider to the order that has no other candidate", () => {
    const riders = [createIdleRider("first", { a: 1, b: 20 }), createIdleRider("second", { a: 20 })];

    expect(getOffers([createOrder("a"), createOrder("b")], riders)).toEqual({ a: "second", b: "first" });
  });

  test.each([
    [20, { near: "rider" }],
    [50, { far: "rider" }],
  ])("with the far one %d minutes old yield %j", (ageMinutes, expected) => {
    const orders = [createOrder("near"), createOrder("far", { ageMinutes })];

    expect(getOffers(orders, [createIdleRider("rider", { near: 2, far: 6 })])).toEqual(expected);
  });

  test("give the only rider to the shorter delivery", () => {
    const orders = [createOrder("long", { deliveryMinutes: 30 }), createOrder("short", { deliveryMinutes: 5 })];

    expect(getOffers(orders, [createIdleRider("rider", { long: 3, short: 3 })])).toEqual({ short: "rider" });
  });

  test("do not reserve the only rider for an order that is far from ready", () => {
    const orders = [createOrder("later", { readyInMinutes: 20 }), createOrder("ready")];

    expect(getOffers(orders, [createIdleRider("rider", { later: 3, ready: 3 })])).toEqual({ ready: "rider" });
  });
});

test("returns no offers without orders or riders", () => {
  expect(getOffers([], [])).toEqual({});
});

test("returns the order and rider objects that it was given", () => {
  const order = createOrder("a");
  const rider = createIdleRider("rider", { a: 3 });

  const [offer] = assignOrders({ orders: [order], riders: [rider], getTravelSeconds, now: NOW });

  expect(offer.order).toBe(order);
  expect(offer.rider).toBe(rider);
});
