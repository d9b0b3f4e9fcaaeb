import { sql } from "kysely";
import { createCustomer, createItem, createOnlineRider, createVendor } from "./accountFixtures.js";

export async function createParties(server, vendorOptions) {
  return { customer: await createCustomer(server), vendor: await createVendor(server, vendorOptions) };
}

/** Returns the body of a quote request for one of the vendor's item. */
export function createCart({ customer, vendor }, overrides) {
  return {
    vendorId: vendor.id,
    addressId: customer.address.id,
    lines: [{ itemId: vendor.item.id, quantity: 1 }],
    ...overrides,
  };
}

/** Quotes a cart and returns the body that orders it. */
export async function createOrderBody(parties, { paymentMethod = "cash", ...cartOverrides } = {}) {
  const cart = createCart(parties, cartOverrides);
  const quote = await parties.customer.post("/orders/quote", cart);
  return { ...cart, paymentMethod, expectedTotalKobo: quote.totalKobo };
}

export function getOrder({ customer, order }) {
  return customer.get(`/orders/${order.id}`);
}

/** Starts a payment attempt and returns its reference. */
export async function startPayment({ customer, order }) {
  const { reference } = await customer.post(`/orders/${order.id}/pay`);
  return reference;
}

export async function getOffer(rider) {
  const { offer } = await rider.get("/rider/status");
  return offer;
}

async function assignRider(server, fixture) {
  fixture.rider ??= await createOnlineRider(server);
  await server.runPeriodicTasks();
  const offer = await getOffer(fixture.rider);
  await fixture.rider.post(`/rider/offers/${offer.id}/accept`);
}

async function deliverOrder(server, fixture) {
  const { id, deliveryCode, totalKobo } = await getOrder(fixture);
  await fixture.rider.post(`/rider/jobs/${id}/deliver`, { deliveryCode, cashCollectedKobo: totalKobo });
}

const STEPS = {
  pending_payment: () => {},
  placed: async (server, fixture) => {
    if (fixture.order.status === "placed") return;
    await server.fakePaystack.completeCheckout(await startPayment(fixture), "success");
  },
  accepted: (server, { vendor, order }) => vendor.owner.post(`/vendor/orders/${order.id}/accept`, { prepMinutes: 20 }),
  preparing: (server, { vendor, order }) => vendor.owner.post(`/vendor/orders/${order.id}/start-preparing`),
  ready: (server, { vendor, order }) => vendor.owner.post(`/vendor/orders/${order.id}/mark-ready`),
  assigned: assignRider,
  picked_up: (server, { rider, order }) => rider.post(`/rider/jobs/${order.id}/pick-up`),
  delivered: deliverOrder,
};

/** Drives a fixture's order through the API to `stage`: a status, or "assigned" for ready with a rider. */
export async function advanceOrder(server, fixture, stage) {
  const stages = Object.keys(STEPS);
  fixture.order = await getOrder(fixture);
  const currentStage = fixture.order.status === "ready" && fixture.order.rider ? "assigned" : fixture.order.status;
  for (const nextStage of stages.slice(stages.indexOf(currentStage) + 1, stages.indexOf(stage) + 1)) {
    await STEPS[nextStage](server, fixture);
  }
  fixture.order = await getOrder(fixture);
}

/**
 * Returns `{ order, customer, vendor, rider }` with the order at `stage`, creating any party that is not given.
 * The default order is ₦4,250 + ₦800 delivery + ₦212.50 service = ₦5,262.50, in cash.
 */
export async function createOrderFixture(server, { stage = "placed", customer, vendor, rider, ...bodyOverrides } = {}) {
  const fixture = {
    customer: customer ?? (await createCustomer(server)),
    vendor: vendor ?? (await createVendor(server)),
    rider,
  };
  fixture.order = await fixture.customer.post("/orders", await createOrderBody(fixture, bodyOverrides));
  await advanceOrder(server, fixture, stage);
  return fixture;
}

/** Returns an order fixture for one of `vendor`'s item and one `drink`, a new item named Zobo. */
export async function createOrderWithDrink(server, { vendor, drinkPriceKobo = 500_00, ...options }) {
  const drink = await createItem(server, vendor, { name: "Zobo", priceKobo: drinkPriceKobo });
  const lines = [vendor.item, drink].map((item) => ({ itemId: item.id, quantity: 1 }));
  return { ...(await createOrderFixture(server, { vendor, lines, ...options })), drink };
}

/** Returns the non-zero balance of each ledger account, debits positive. */
export async function getLedgerBalances({ database }) {
  const rows = await database
    .selectFrom("ledgerEntries")
    .select(["account", sql`sum(amount_kobo)`.as("balanceKobo")])
    .groupBy("account")
    .having(sql`sum(amount_kobo)`, "<>", 0)
    .execute();
  return Object.fromEntries(rows.map((row) => [row.account, row.balanceKobo]));
}

export function listRows({ database }, table) {
  return database.selectFrom(table).selectAll().execute();
}
