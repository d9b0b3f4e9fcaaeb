import { assert, asyncProperty, array, constantFrom, nat, record } from "fast-check";
import { expect } from "vitest";
import { createSupportAgent, createVendor } from "../../test/accountFixtures.js";
import { findMoneyViolations, NO_MONEY_VIOLATIONS } from "../../test/moneyInvariants.js";
import { advanceOrder, createOrderWithDrink, getOrder, listRows } from "../../test/orderFixtures.js";
import { test } from "../../test/serverTest.js";

const pickByIndex = (values, number) => values[number % values.length];

async function pay({ server, fixture }, outcome) {
  const { body } = await fixture.customer.request("POST", `/orders/${fixture.order.id}/pay`);
  if (body.reference && outcome) await server.fakePaystack.completeCheckout(body.reference, outcome);
}

async function advanceIfPlaced({ server, fixture }, stage) {
  const { placedAt, endedAt } = await getOrder(fixture);
  if (placedAt && !endedAt) await advanceOrder(server, fixture, stage);
}

function sendAction(user, path, body) {
  return user?.request("POST", path, { reason: "A reason", ...body });
}

/** Each action may be refused. `number` is a random choice among its possible targets or amounts. */
const ACTIONS = {
  openCheckout: (run) => pay(run),
  pay: (run) => pay(run, "success"),
  decline: (run) => pay(run, "failed"),
  async payEarlierCheckout({ server: { fakePaystack } }, number) {
    const checkout = pickByIndex(
      fakePaystack.listTransactions().filter(({ status }) => ["abandoned", "failed"].includes(status)),
      number,
    );
    if (checkout) await fakePaystack.completeCheckout(checkout.reference, "success");
  },
  async sendAnyWebhook({ server: { fakePaystack }, webhooks }, number) {
    webhooks.push(...fakePaystack.takeHeldWebhooks());
    if (webhooks.length > 0) await fakePaystack.sendWebhook(pickByIndex(webhooks, number));
  },
  submitRefunds: ({ server }) => server.runQueuedJobs(),
  switchToCash: ({ fixture, orderId }) => sendAction(fixture.customer, `/orders/${orderId}/switch-to-cash`),
  cancel: ({ fixture, orderId }) => sendAction(fixture.customer, `/orders/${orderId}/cancel`),
  reject: ({ fixture, orderId }, number) =>
    sendAction(fixture.vendor.owner, `/vendor/orders/${orderId}/${pickByIndex(["reject", "cancel"], number)}`),
  removeLine: ({ fixture, orderId }, number) =>
    sendAction(fixture.vendor.owner, `/vendor/orders/${orderId}/remove-line`, {
      lineId: pickByIndex(fixture.order.lines, number).id,
    }),
  advance: (run, number) => advanceIfPlaced(run, pickByIndex(["assigned", "picked_up"], number)),
  deliver: (run) => advanceIfPlaced(run, "delivered"),
  failDelivery: ({ fixture, orderId }) => sendAction(fixture.rider, `/rider/jobs/${orderId}/fail`),
  settle: ({ agent, orderId }, number) =>
    sendAction(agent, `/support/orders/${orderId}/settle`, {
      isVendorPaid: number % 2 === 0,
      isRiderPaid: true,
      amountKobo: pickByIndex([0, 0, 1_000_01], number),
    }),
  async refund({ agent, fixture, orderId }, number) {
    const { paidKobo, refundedKobo } = await getOrder(fixture);
    await sendAction(agent, `/support/orders/${orderId}/refund`, {
      amountKobo: pickByIndex([1_234_57, paidKobo - refundedKobo, paidKobo], number),
      bearer: pickByIndex(["vendor", "platform"], number),
      bankReference: `TRF-${refundedKobo}`,
    });
  },
  async chargeBack({ server, fixture, webhooks }, number) {
    const attempt = (await listRows(server, "paymentAttempts")).find(({ status }) => status === "paid");
    const { paidKobo, refundedKobo, refunds } = await getOrder(fixture);
    if (!attempt || refunds.some(({ cause }) => cause === "chargeback")) return;
    const amount = Math.floor((paidKobo - refundedKobo) / pickByIndex([1, 3], number));
    await server.fakePaystack.reportDispute(attempt.reference, { resolution: "merchant-accepted", amount });
    webhooks.push(...server.fakePaystack.takeHeldWebhooks());
    await server.fakePaystack.sendWebhook(webhooks.at(-1));
  },
};

function createSteps(actionNames, minLength, maxLength) {
  return array(record({ name: constantFrom(...actionNames), number: nat(11) }), { minLength, maxLength });
}

// Three phases, so that most sequences pay and many deliver before they refund.
const PHASES = [
  createSteps(["openCheckout", "pay", "decline", "payEarlierCheckout", "sendAnyWebhook", "switchToCash"], 2, 5),
  createSteps(Object.keys(ACTIONS), 1, 6),
  createSteps(["advance", "failDelivery", "deliver", "settle", "refund", "chargeBack", "payEarlierCheckout"], 3, 8),
];

async function runSequence(server, steps) {
  await server.reset();
  server.fakePaystack.holdWebhooks();
  const vendor = await createVendor(server);
  const fixture = await createOrderWithDrink(server, {
    vendor,
    drinkPriceKobo: 777_77,
    paymentMethod: "online",
    stage: "pending_payment",
  });
  const run = { server, fixture, orderId: fixture.order.id, agent: await createSupportAgent(server), webhooks: [] };

  for (const { name, number } of steps) await ACTIONS[name](run, number);
  await server.advanceClock({ minutes: 1 });
  await server.runQueuedJobs();
}

test("the ledger agrees with Paystack after any sequence of actions", { timeout: 600_000 }, async ({ server }) => {
  const property = asyncProperty(...PHASES, async (...phases) => {
    await runSequence(server, phases.flat());
    expect(await findMoneyViolations(server)).toEqual(NO_MONEY_VIOLATIONS);
  });
  await assert(property, { seed: 20270108, numRuns: 100 });
});
