import { sumBy } from "@kawo/domain";
import { sql } from "kysely";
import { getLedgerBalances } from "./orderFixtures.js";

async function listViolations({ database }, query) {
  return (await query.execute(database)).rows;
}

function listUnbalancedPostings(server) {
  return listViolations(server, sql`select posting_id from ledger_entries group by 1 having sum(amount_kobo) <> 0`);
}

/** The prepayments account holds exactly the unrefunded online payments of unsettled orders. */
function listWrongPrepayments(server) {
  return listViolations(
    server,
    sql`select number from orders
      where case when payment_method = 'online' and settlement_status is distinct from 'settled'
        then refunded_kobo - paid_kobo else 0 end
      <> (select coalesce(sum(amount_kobo), 0) from ledger_entries
          where order_id = orders.id and account = 'customer_prepayments')`,
  );
}

/** A delivered order has its points less the refunded share, and any other order has none. */
function listWrongPoints(server) {
  return listViolations(
    server,
    sql`select number from orders
      where case when status = 'delivered'
        then subtotal_kobo / 10000 - subtotal_kobo / 10000 * (refunded_kobo - paid_kobo + total_kobo) / total_kobo
        else 0 end
      <> (select coalesce(sum(points), 0) from loyalty_entries where order_id = orders.id)`,
  );
}

/** By Paystack's own records, a customer has been charged what their order keeps: no more, and never less than zero. */
async function listWronglyChargedOrders({ database, fakePaystack }) {
  const orders = await database.selectFrom("orders").selectAll().execute();
  const charges = fakePaystack.listTransactions().filter(({ status }) => ["success", "reversed"].includes(status));
  const refunds = fakePaystack.listRefunds().filter(({ status }) => status !== "failed");

  return orders.flatMap(({ number, paymentMethod, paidKobo, refundedKobo, status }) => {
    const chargedKobo =
      sumBy(charges, (charge) => (charge.reference.startsWith(number) ? charge.amount : 0)) -
      sumBy(refunds, (refund) => (refund.transactionReference.startsWith(number) ? refund.amount : 0));
    const keepsPayment = paymentMethod === "online" && !["rejected", "cancelled"].includes(status);
    return chargedKobo === (keepsPayment ? paidKobo - refundedKobo : 0) ? [] : [{ number, status, chargedKobo }];
  });
}

export const NO_MONEY_VIOLATIONS = {
  unbalancedPostings: [],
  wrongPrepayments: [],
  wrongPoints: [],
  wronglyChargedOrders: [],
  paystackDifferenceKobo: 0,
};

/** Checks the ledger against the fake Paystack. Call it when no webhook or refund job is outstanding. */
export async function findMoneyViolations(server) {
  const { paystack = 0 } = await getLedgerBalances(server);
  return {
    unbalancedPostings: await listUnbalancedPostings(server),
    wrongPrepayments: await listWrongPrepayments(server),
    wrongPoints: await listWrongPoints(server),
    wronglyChargedOrders: await listWronglyChargedOrders(server),
    paystackDifferenceKobo: server.fakePaystack.getBalanceKobo() - paystack,
  };
}
