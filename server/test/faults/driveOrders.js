import { setTimeout as sleep } from "node:timers/promises";
import { io } from "socket.io-client";
import { createCustomer, createRider, createVendor, POINTS } from "../accountFixtures.js";
import { createCart } from "../orderFixtures.js";
import { createRetryingClient } from "./createRetryingClient.js";

const CUSTOMER_COUNT = 40;
const VENDOR_COUNT = 8;
const RIDER_COUNT = 30;
const POLL_INTERVAL_MS = 400;

const VENDOR_STEPS = { placed: "accept", accepted: "start-preparing", preparing: "mark-ready" };

/** Starts a payment attempt and returns its reference, waiting while Paystack is failing. */
async function startPayment({ send, order }) {
  const { statusCode, body } = await send("POST", `/orders/${order.id}/pay`);
  if (statusCode === 200) return body.reference;
  await sleep(1000);
  return startPayment({ send, order });
}

const PAYMENT_SCENARIOS = [
  async function pay(purchase) {
    await purchase.completeCheckout(await startPayment(purchase), "success");
  },
  async function payTwice(purchase) {
    const references = [await startPayment(purchase), await startPayment(purchase)];
    await Promise.all(references.map((reference) => purchase.completeCheckout(reference, "success")));
  },
  async function payWhileCancelling(purchase) {
    const reference = await startPayment(purchase);
    await Promise.all([
      purchase.completeCheckout(reference, "success"),
      purchase.send("POST", `/orders/${purchase.order.id}/cancel`),
    ]);
  },
  async function payAfterSwitchingToCash(purchase) {
    const reference = await startPayment(purchase);
    await purchase.send("POST", `/orders/${purchase.order.id}/switch-to-cash`);
    await purchase.completeCheckout(reference, "success");
  },
];

async function runCustomer(run, customer) {
  const send = createRetryingClient(run.serverUrls, customer.token);
  while (run.startedOrderCount < run.orderCount) {
    const index = run.startedOrderCount++;
    const paymentScenario = PAYMENT_SCENARIOS[index % (PAYMENT_SCENARIOS.length + 1)];
    const cart = createCart({ customer, vendor: run.vendors[index % VENDOR_COUNT] });
    const paymentMethod = paymentScenario ? "online" : "cash";
    const { statusCode, body: order } = await send("POST", "/orders", {
      ...cart,
      paymentMethod,
      expectedTotalKobo: 5_262_50,
    });
    if (statusCode !== 200) throw new Error(`POST /orders returned ${statusCode}: ${order.message}`);
    run.acknowledgedOrders.set(order.id, order);

    await paymentScenario?.({ send, order, completeCheckout: run.fakePaystack.completeCheckout });
    await send("POST", `/orders/${order.id}/verify-payment`);
    while (!(await send("GET", `/orders/${order.id}`)).body.endedAt) await sleep(POLL_INTERVAL_MS);
  }
}

async function runVendor(run, vendor) {
  const send = createRetryingClient(run.serverUrls, vendor.owner.token);
  while (!run.isFinished) {
    const { body } = await send("GET", "/vendor/orders?state=active");
    for (const { id, number, status } of body.rows) {
      // Order numbers are random, so this rejects about one order in seven.
      const step = status === "placed" && number < "6" ? "reject" : VENDOR_STEPS[status];
      if (step) await send("POST", `/vendor/orders/${id}/${step}`, { prepMinutes: 5, reason: "Out of stock" });
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

async function runRider(run, rider, index) {
  const send = createRetryingClient(run.serverUrls, rider.token);
  const socketUrl = run.serverUrls[index % run.serverUrls.length];
  const socket = io(socketUrl, { auth: { token: rider.token }, transports: ["websocket"], forceNew: true });

  while (!run.isFinished) {
    if (!socket.active) socket.connect();
    const { online, offer, job } = (await send("GET", "/rider/status")).body;
    const deliveryCode = run.acknowledgedOrders.get(job?.id)?.deliveryCode;

    if (!online) await send("POST", "/rider/online", POINTS.nearVendor);
    if (offer) await send("POST", `/rider/offers/${offer.id}/accept`);
    if (job) socket.volatile.emit("location", { ...POINTS.vendor, recordedAt: new Date() });
    if (job?.status === "ready") await send("POST", `/rider/jobs/${job.id}/pick-up`);
    if (job?.status === "picked_up")
      await send("POST", `/rider/jobs/${job.id}/deliver`, { deliveryCode, cashCollectedKobo: job.totalKobo });
    await sleep(POLL_INTERVAL_MS);
  }
  socket.close();
}

const createMany = (count, createOne) => Promise.all(Array.from({ length: count }, () => createOne()));

/** Plays customers, vendors and riders until `orderCount` orders have ended. Returns the acknowledged orders' ids. */
export async function driveOrders(server, { serverUrls, orderCount }) {
  const vendors = await createMany(VENDOR_COUNT, () => createVendor(server));
  const riders = await createMany(RIDER_COUNT, () => createRider(server));
  const customers = await createMany(CUSTOMER_COUNT, () => createCustomer(server));
  const { fakePaystack } = server;
  const run = { serverUrls, fakePaystack, vendors, orderCount, startedOrderCount: 0, acknowledgedOrders: new Map() };

  const staffLoops = [
    ...vendors.map((vendor) => runVendor(run, vendor)),
    ...riders.map((rider, index) => runRider(run, rider, index)),
  ];
  await Promise.all(customers.map((customer) => runCustomer(run, customer)));
  run.isFinished = true;
  await Promise.all(staffLoops);
  return [...run.acknowledgedOrders.keys()];
}
