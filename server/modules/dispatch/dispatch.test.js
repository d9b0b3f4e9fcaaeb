import { insertAddress } from "@kawo/dev/seed/insertRecords.js";
import { addSeconds } from "date-fns/addSeconds";
import { expect, vi } from "vitest";
import { createOnlineRider, createRider, POINTS } from "../../test/accountFixtures.js";
import { listStatusCodes } from "../../test/listStatusCodes.js";
import { createOrderFixture, getOffer, getOrder, listRows } from "../../test/orderFixtures.js";
import { test } from "../../test/serverTest.js";
import { postEntries } from "../ledger/postEntries.js";
import { runDispatchRound } from "./runDispatchRound.js";

/** Returns a ready order with a `nearRider` who holds its `offer`, and a `farRider`. */
async function createOfferFixture(server) {
  const farRider = await createOnlineRider(server, { point: POINTS.surulere });
  const nearRider = await createOnlineRider(server);
  const fixture = await createOrderFixture(server, { stage: "ready" });
  await server.runPeriodicTasks();
  return { ...fixture, nearRider, farRider, offer: await getOffer(nearRider) };
}

async function listOfferedRiderIds(server) {
  const offers = await listRows(server, "offers");
  return offers.filter((offer) => offer.status === "open").map((offer) => offer.riderId);
}

const requestAccept = (rider, offer) => rider.request("POST", `/rider/offers/${offer.id}/accept`);

async function declineOffer(rider) {
  await rider.post(`/rider/offers/${(await getOffer(rider)).id}/decline`);
}

test("offers a ready order to the nearest rider only", async ({ server }) => {
  const { nearRider } = await createOfferFixture(server);
  expect(await listOfferedRiderIds(server)).toEqual([nearRider.id]);
});

test("ranks riders by road time, not by straight line", async ({ server }) => {
  vi.spyOn(server.context.router, "getTravelTimes").mockImplementation(async (origins) =>
    origins.map(({ lat }) => ({ distanceMeters: 1000, durationSeconds: lat === POINTS.surulere.lat ? 200 : 900 })),
  );
  const { farRider } = await createOfferFixture(server);
  expect(await listOfferedRiderIds(server)).toEqual([farRider.id]);
});

test("sends the offer event to the rider", async ({ server }) => {
  const { nearRider, offer } = await createOfferFixture(server);
  await expect
    .poll(() => nearRider.socket.listPayloads("offer"))
    .toMatchObject([{ offerId: offer.id, status: "open" }]);
});

test("an offer names the drop-off area and not the address", async ({ server }) => {
  const { offer, customer } = await createOfferFixture(server);
  expect(offer).toMatchObject({ payKobo: 800_00, cashDueKobo: 5_262_50, dropoffArea: customer.address.area });
  expect(JSON.stringify(offer)).not.toMatch(/Hughes|6\.5005/);
});

test("keeps an offer open for 44 seconds", async ({ server }) => {
  const { nearRider } = await createOfferFixture(server);
  await server.advanceClock({ seconds: 44 });
  expect(await listOfferedRiderIds(server)).toEqual([nearRider.id]);
});

test("passes an offer to the next nearest rider after 45 seconds", async ({ server }) => {
  const { farRider } = await createOfferFixture(server);
  await server.advanceClock({ seconds: 45 });
  expect(await listOfferedRiderIds(server)).toEqual([farRider.id]);
});

test("the offer deadline survives a restart", async ({ server }) => {
  const { farRider } = await createOfferFixture(server);
  await server.restart();
  await farRider.connectSocket();
  await server.advanceClock({ seconds: 45 });
  expect(await listOfferedRiderIds(server)).toEqual([farRider.id]);
});

test("passes a declined offer to the next nearest rider", async ({ server }) => {
  const { nearRider, farRider } = await createOfferFixture(server);
  await declineOffer(nearRider);
  await server.runPeriodicTasks();
  expect(await listOfferedRiderIds(server)).toEqual([farRider.id]);
});

test("starts again with the nearest rider once all have been tried", async ({ server }) => {
  const { nearRider } = await createOfferFixture(server);
  await server.advanceClock({ seconds: 45 });
  await server.advanceClock({ seconds: 45 });
  expect(await listOfferedRiderIds(server)).toEqual([nearRider.id]);
});

test("accepting twice makes one assignment", async ({ server }) => {
  const { nearRider, offer } = await createOfferFixture(server);
  const responses = await Promise.all([requestAccept(nearRider, offer), requestAccept(nearRider, offer)]);
  expect(listStatusCodes(responses)).toEqual([204, 409]);
});

test("refuses an accept at 46 seconds before the periodic task has run", async ({ server }) => {
  const { nearRider, offer } = await createOfferFixture(server);
  server.clock.setTime(addSeconds(server.clock.now(), 46));
  expect(await requestAccept(nearRider, offer)).toMatchObject({ statusCode: 409, body: { code: "offer_closed" } });
});

test("concurrent rounds create one offer", async ({ server }) => {
  await createOnlineRider(server);
  await createOnlineRider(server);
  await createOrderFixture(server, { stage: "ready" });
  await Promise.all([1, 2, 3].map(() => runDispatchRound(server.context)));
  expect(await listRows(server, "offers")).toHaveLength(1);
});

test.for([
  [10, 0],
  [17, 1],
])("%i minutes into a 20-minute prep there are %i offers", async ([minutes, expectedCount], { server }) => {
  await createOnlineRider(server);
  await createOrderFixture(server, { stage: "preparing" });
  await server.advanceClock({ minutes });
  expect(await listOfferedRiderIds(server)).toHaveLength(expectedCount);
});

test("skips an online rider with no socket", async ({ server }) => {
  const rider = await createRider(server);
  await rider.post("/rider/online", POINTS.nearVendor);
  await createOrderFixture(server, { stage: "ready" });
  await server.runPeriodicTasks();
  expect(await listOfferedRiderIds(server)).toEqual([]);
});

test("does not offer riders their own order", async ({ server }) => {
  const rider = await createOnlineRider(server);
  const address = await insertAddress(server, { ...POINTS.home, userId: rider.id, label: "Home", line: "1 Road" });
  await createOrderFixture(server, { customer: { ...rider, address }, stage: "ready" });
  await server.runPeriodicTasks();
  expect(await listOfferedRiderIds(server)).toEqual([]);
});

test.for([
  ["cash", 0],
  ["online", 1],
])("a rider holding ₦95,000 gets, for a %s order, %i offers", async ([paymentMethod, expectedCount], { server }) => {
  const rider = await createOnlineRider(server);
  const entries = [
    { account: "rider_cash", partnerId: rider.id, amountKobo: 95_000_00 },
    { account: "platform_revenue", amountKobo: -95_000_00 },
  ];
  await postEntries(server, { kind: "sale", entries });
  await createOrderFixture(server, { stage: "ready", paymentMethod });
  await server.runPeriodicTasks();
  expect(await listOfferedRiderIds(server)).toHaveLength(expectedCount);
});

test("waits for a rider who is about to finish nearby instead of a distant idle one", async ({ server }) => {
  const { vendor } = await createOrderFixture(server, { stage: "picked_up" });
  await createOnlineRider(server, { point: POINTS.lekki });
  await createOrderFixture(server, { vendor, stage: "ready" });
  await server.runPeriodicTasks();
  expect(await listOfferedRiderIds(server)).toEqual([]);
});

test("three expiries in a row set the rider offline and erase the position", async ({ server }) => {
  const rider = await createOnlineRider(server);
  await createOrderFixture(server, { stage: "ready" });
  for (const seconds of [0, 45, 45, 45]) await server.advanceClock({ seconds });
  expect(await rider.get("/rider/status")).toMatchObject({ online: false, position: null, isOfflineByExpiries: true });
});

test("going offline passes the offer on", async ({ server }) => {
  const { nearRider, farRider } = await createOfferFixture(server);
  await nearRider.post("/rider/offline");
  await server.runPeriodicTasks();
  expect(await listOfferedRiderIds(server)).toEqual([farRider.id]);
});

test("cancelling the order withdraws its offer", async ({ server }) => {
  const { vendor, order } = await createOfferFixture(server);
  await vendor.owner.post(`/vendor/orders/${order.id}/cancel`, { reason: "Spilled" });
  expect(await listOfferedRiderIds(server)).toEqual([]);
});

test("a released job goes to another rider", async ({ server }) => {
  const { nearRider, farRider, offer, order } = await createOfferFixture(server);
  await requestAccept(nearRider, offer);
  await nearRider.post(`/rider/jobs/${order.id}/release`, { reason: "Flat tyre" });
  await server.runPeriodicTasks();
  expect(await listOfferedRiderIds(server)).toEqual([farRider.id]);
});

test("a released job with no other rider is cancelled 30 minutes later", async ({ server }) => {
  const fixture = await createOrderFixture(server, { stage: "assigned" });
  await fixture.rider.post(`/rider/jobs/${fixture.order.id}/release`, { reason: "Flat tyre" });
  await server.advanceClock({ minutes: 30 });
  expect(await getOrder(fixture)).toMatchObject({ status: "cancelled" });
});

test("the drop-off becomes the rider's dispatch position", async ({ server }) => {
  const { rider } = await createOrderFixture(server, { stage: "delivered" });
  expect(await rider.get("/rider/status")).toMatchObject({ position: POINTS.home, job: null });
});

test("does not offer riders an order of the shop that they work for", async ({ server }) => {
  const { vendor } = await createOrderFixture(server, { stage: "ready" });
  await createOnlineRider(server, { roles: ["customer", "vendor"], vendorId: vendor.id });
  await server.runPeriodicTasks();
  expect(await listOfferedRiderIds(server)).toEqual([]);
});
