import { decodePolyline, sliceRemainingRoute } from "@kawo/domain";
import { addSeconds } from "date-fns/addSeconds";
import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { expect, vi } from "vitest";
import { createCustomer, createOnlineRider, createVendor, POINTS } from "../../test/accountFixtures.js";
import { advanceOrder, createOrderFixture, listRows } from "../../test/orderFixtures.js";
import { createServerTest } from "../../test/serverTest.js";

const test = createServerTest({ environment: { RUSH_HOUR_FACTOR: "2", LOG_LEVEL: "silent" } });

const getTracking = ({ customer, order }) => customer.get(`/orders/${order.id}/tracking`);

/** Moves the clock on by `elapsedSeconds` and sends a position recorded `ageSeconds` before then. */
function sendLocation(server, { rider }, point, { elapsedSeconds = 30, ageSeconds = 0 } = {}) {
  server.clock.setTime(addSeconds(server.clock.now(), elapsedSeconds));
  return rider.socket.emitWithAck("location", { ...point, recordedAt: addSeconds(server.clock.now(), -ageSeconds) });
}

async function getEtaSeconds(server, fixture) {
  const { etaAt } = await getTracking(fixture);
  return differenceInSeconds(etaAt, server.clock.now(), { roundingMethod: "round" });
}

/** Returns a picked-up order whose rider has reported from the vendor. */
async function createRideFixture(server) {
  const fixture = await createOrderFixture(server, { stage: "picked_up" });
  await sendLocation(server, fixture, POINTS.vendor);
  return fixture;
}

const getDeliveryRoute = (server) => server.context.router.getRoute(POINTS.vendor, POINTS.home);
const getMidpoint = (route) => sliceRemainingRoute(decodePolyline(route.polyline), route.distanceMeters / 2)[0];

test("before pickup, the ETA is the remaining prep plus the route", async ({ server }) => {
  const fixture = await createOrderFixture(server, { stage: "accepted" });
  await server.advanceClock({ minutes: 5 });
  const { durationSeconds } = await getDeliveryRoute(server);
  expect(await getEtaSeconds(server, fixture)).toBe(15 * 60 + durationSeconds);
});

test("the ETA includes the part of the ride to the vendor that outlasts the prep", async ({ server }) => {
  const rider = await createOnlineRider(server, { point: POINTS.surulere });
  const fixture = await createOrderFixture(server, { rider, stage: "assigned" });
  const pickupRoute = await server.context.router.getRoute(POINTS.surulere, POINTS.vendor);
  const deliveryRoute = await getDeliveryRoute(server);
  expect(await getEtaSeconds(server, fixture)).toBe(pickupRoute.durationSeconds + deliveryRoute.durationSeconds);
});

test("the rush-hour factor multiplies the travel time", async ({ server }) => {
  server.clock.setTime("2027-01-13T17:00:00+01:00");
  const fixture = await createRideFixture(server);
  const { durationSeconds } = await getDeliveryRoute(server);
  expect(await getEtaSeconds(server, fixture)).toBe(2 * durationSeconds);
});

test("a position reaches the customer in an eta event", async ({ server }) => {
  const fixture = await createOrderFixture(server, { stage: "picked_up" });
  const socket = await fixture.customer.connectSocket();
  await sendLocation(server, fixture, POINTS.vendor);
  await expect
    .poll(() => socket.listPayloads("eta").map((update) => update.riderLocation))
    .toContainEqual({ ...POINTS.vendor, heading: null });
});

test("halfway along the route, half the travel time remains", async ({ server }) => {
  const fixture = await createRideFixture(server);
  const route = await getDeliveryRoute(server);
  await sendLocation(server, fixture, getMidpoint(route));
  expect(await getEtaSeconds(server, fixture)).toBeCloseTo(route.durationSeconds / 2, -0.5);
});

test("does not route again while the rider stays on the route", async ({ server }) => {
  const fixture = await createRideFixture(server);
  const midpoint = getMidpoint(await getDeliveryRoute(server));
  const getRoute = vi.spyOn(server.context.router, "getRoute");
  await sendLocation(server, fixture, { lat: midpoint.lat + 0.0001, lng: midpoint.lng + 0.0001 });
  expect(getRoute).not.toHaveBeenCalled();
});

test("routes again when the rider leaves the route", async ({ server }) => {
  const fixture = await createRideFixture(server);
  await sendLocation(server, fixture, POINTS.nearVendor);
  const { polyline } = await server.context.router.getRoute(POINTS.nearVendor, POINTS.home);
  expect(await getTracking(fixture)).toMatchObject({ routePolyline: polyline });
});

test("ignores a position that is older than the last one", async ({ server }) => {
  const fixture = await createRideFixture(server);
  await sendLocation(server, fixture, POINTS.home, { elapsedSeconds: 121 });
  await sendLocation(server, fixture, POINTS.vendor, { elapsedSeconds: 1, ageSeconds: 60 });
  expect(await getTracking(fixture)).toMatchObject({ riderLocation: POINTS.home });
});

test("ignores a position that no vehicle could have reached", async ({ server }) => {
  const fixture = await createRideFixture(server);
  await sendLocation(server, fixture, POINTS.lekki, { elapsedSeconds: 10 });
  expect(await getTracking(fixture)).toMatchObject({ riderLocation: POINTS.vendor });
});

test("a position dated in the future does not block the next one", async ({ server }) => {
  const fixture = await createRideFixture(server);
  await sendLocation(server, fixture, POINTS.vendor, { ageSeconds: -3600 });
  await sendLocation(server, fixture, POINTS.home);
  expect(await getTracking(fixture)).toMatchObject({ riderLocation: POINTS.home });
});

test("refreshes the ETA within 30 seconds without a position", async ({ server }) => {
  const fixture = await createRideFixture(server);
  const etaSeconds = await getEtaSeconds(server, fixture);
  await server.advanceClock({ seconds: 28 });
  expect(await getEtaSeconds(server, fixture)).toBe(etaSeconds);
});

test("keeps the last ETA, marked stale, when routing fails", async ({ server }) => {
  const fixture = await createRideFixture(server);
  const { etaAt } = await getTracking(fixture);
  vi.spyOn(server.context.router, "getRoute").mockRejectedValue(new Error("Tiles are unreadable"));
  await sendLocation(server, fixture, POINTS.nearVendor);
  await server.advanceClock({ seconds: 30 });
  expect(await getTracking(fixture)).toMatchObject({ etaAt, etaQuality: "stale", riderLocation: POINTS.nearVendor });
});

test("marks the ETA approximate where there is no road data", async ({ server }) => {
  const vendor = await createVendor(server, { lat: 9.9, lng: 8.89 });
  const customer = await createCustomer(server, { point: { lat: 9.91, lng: 8.89 } });
  const fixture = await createOrderFixture(server, { vendor, customer });
  expect(await getTracking(fixture)).toMatchObject({ etaQuality: "approximate" });
});

test("discards the position of a rider without a job", async ({ server }) => {
  const rider = await createOnlineRider(server);
  expect(await sendLocation(server, { rider }, POINTS.home)).toEqual({ isOnJob: false });
  expect(await listRows(server, "riderLocations")).toEqual([]);
});

test("does not show the customer where the rider waited for the job", async ({ server }) => {
  const fixture = await createOrderFixture(server, { stage: "assigned" });
  const { polyline } = await getDeliveryRoute(server);
  expect(await getTracking(fixture)).toMatchObject({ riderLocation: null, routePolyline: polyline });
});

test("shows the customer no position after delivery", async ({ server }) => {
  const fixture = await createRideFixture(server);
  await advanceOrder(server, fixture, "delivered");
  await sendLocation(server, fixture, POINTS.home);
  expect(await getTracking(fixture)).toMatchObject({ riderLocation: null, routePolyline: null });
});

test("accepts a position over HTTP", async ({ server }) => {
  const fixture = await createOrderFixture(server, { stage: "picked_up" });
  await fixture.rider.post("/rider/location", { ...POINTS.vendor, heading: 90, recordedAt: server.clock.now() });
  expect(await getTracking(fixture)).toMatchObject({ riderLocation: { ...POINTS.vendor, heading: 90 } });
});

test("stores a delivery's predicted and actual travel time", async ({ server }) => {
  const fixture = await createOrderFixture(server, { stage: "picked_up" });
  await server.advanceClock({ minutes: 7 });
  await advanceOrder(server, fixture, "delivered");
  const { durationSeconds } = await getDeliveryRoute(server);
  expect(await listRows(server, "deliveries")).toMatchObject([
    { predictedTravelSeconds: durationSeconds, actualTravelSeconds: 420 },
  ]);
});

test.for([
  [29, 1],
  [31, 0],
])("after %i days, %i job positions remain", async ([days, expectedCount], { server }) => {
  await createRideFixture(server);
  await server.advanceClock({ days });
  expect(await listRows(server, "riderLocations")).toHaveLength(expectedCount);
});
