import { MIN_PREP_MINUTES, SECOND_MS } from "@kawo/domain";

// The simulated vendor promises the shortest prep time and is ready long before it.
const STEPS = {
  placed: { secondsAfterPlacing: 8, action: "accept", body: { prepMinutes: MIN_PREP_MINUTES } },
  accepted: { secondsAfterPlacing: 14, action: "start-preparing" },
  preparing: { secondsAfterPlacing: 30, action: "mark-ready" },
};

/** Sends the next action for each of a vendor's orders whose step is due. */
export async function simulateVendor({ callApi }) {
  const { rows: orders } = await callApi("GET", "/vendor/orders?state=active");
  for (const order of orders) {
    const step = STEPS[order.status];
    const isDue = step && Date.now() - new Date(order.placedAt) >= step.secondsAfterPlacing * SECOND_MS;
    if (isDue) await callApi("POST", `/vendor/orders/${order.id}/${step.action}`, step.body);
  }
}
