import { randomInt } from "node:crypto";
import { SECOND_MS } from "@kawo/domain";

const PAUSE_BETWEEN_ORDERS_MS = 20 * SECOND_MS;

const pickRandom = (values) => values[randomInt(values.length)];

async function isOrderDue({ callApi }) {
  const activeOrders = await callApi("GET", "/orders?state=active");
  const [lastOrder] = (await callApi("GET", "/orders?state=past")).rows;
  const isPauseOver = !lastOrder || Date.now() - new Date(lastOrder.endedAt) > PAUSE_BETWEEN_ORDERS_MS;
  return activeOrders.rows.length === 0 && isPauseOver;
}

function createLine(item, minOrderKobo) {
  return {
    itemId: item.id,
    quantity: Math.max(Math.ceil(minOrderKobo / item.priceKobo), 1),
    choiceIds: item.options.flatMap((group) => group.choices.slice(0, group.minCount).map((choice) => choice.id)),
  };
}

/** Places a cash order, one at a time, with one of `vendorIds` or, when there are none, with the nearest vendor. */
export async function simulateCustomer(customer, vendorIds) {
  const { callApi } = customer;
  if (!(await isOrderDue(customer))) return;

  const [address] = await callApi("GET", "/addresses");
  const { rows: vendors } = await callApi("GET", `/vendors?lat=${address.lat}&lng=${address.lng}`);
  const vendor = vendors.find(({ id }) => vendorIds.length === 0 || vendorIds.includes(id));
  if (!vendor) return;

  const { rows: items } = await callApi("GET", `/vendors/${vendor.id}/items`);
  const lines = [createLine(pickRandom(items), vendor.zone.minOrderKobo)];
  const cart = { vendorId: vendor.id, addressId: address.id, lines };
  const quote = await callApi("POST", "/orders/quote", cart);
  if (quote.problem || quote.cashRestriction) return;

  const order = await callApi("POST", "/orders", {
    ...cart,
    paymentMethod: "cash",
    expectedTotalKobo: quote.totalKobo,
    deliveryNote: "Simulated customer: my delivery code is in the terminal.",
  });
  console.log(`Simulated order #${order.number} from ${vendor.name}. Delivery code: ${order.deliveryCode}`);
}
