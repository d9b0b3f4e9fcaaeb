import { setRiderOffline } from "../dispatch/riderAvailability.js";
import { openSystemTicket } from "../tickets/openSystemTicket.js";
import { notifyPartner } from "./notifyPartner.js";
import { transitionPartner } from "./transitionPartner.js";

const ACCOUNT_NAMES = { vendor: "Your shop", rider: "Your rider account" };

/** An unpaid order is left out: it is cancelled and refunded if its payment arrives. */
function selectOpenOrders(database, partnerId) {
  return database
    .selectFrom("orders")
    .selectAll()
    .where((eb) => eb("vendorId", "=", partnerId).or("riderId", "=", partnerId))
    .where("placedAt", "is not", null)
    .where("endedAt", "is", null)
    .orderBy("id");
}

/** Stops a partner's new work, and opens a ticket for each of its open orders. */
export async function suspendPartner(transaction, { partnerId, agent, reason }) {
  const openOrders = selectOpenOrders(transaction.database, partnerId);
  await openOrders.forNoKeyUpdate().execute();
  const partner = await transitionPartner(transaction, { partnerId, agent, action: "suspend", reason });
  if (partner.type === "rider") await setRiderOffline(transaction, partnerId);

  // Read again, because a rider may have accepted an offer before their row was locked.
  for (const order of await openOrders.execute()) {
    await openSystemTicket(transaction, order, {
      subject: `The ${partner.type} was suspended`,
      body: `There is a problem with the ${partner.type} of order #${order.number}. An agent is checking your order.`,
    });
  }
  await notifyPartner(transaction, partner, { title: `${ACCOUNT_NAMES[partner.type]} was suspended`, body: reason });
}

export async function reinstatePartner(transaction, { partnerId, agent, reason }) {
  const partner = await transitionPartner(transaction, { partnerId, agent, action: "reinstate", reason });
  await notifyPartner(transaction, partner, {
    title: `${ACCOUNT_NAMES[partner.type]} is active again`,
    body: "The suspension has been lifted.",
  });
}
