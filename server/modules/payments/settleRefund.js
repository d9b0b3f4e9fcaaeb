import { formatNaira } from "@kawo/domain";
import { addHours } from "date-fns/addHours";
import { runInTransaction } from "../../database/runInTransaction.js";
import { checkBankReferenceUnused } from "../ledger/checkBankReferenceUnused.js";
import { postEntries } from "../ledger/postEntries.js";
import { SYSTEM_ACTOR } from "../orders/actors.js";
import { lockOrder } from "../orders/orderRows.js";
import { publishOrderChange } from "../orders/publishOrderChange.js";
import { openSystemTicket } from "../tickets/openSystemTicket.js";
import { settleRefundByChargeback } from "./settleRefundByChargeback.js";

const VERIFY_INTERVAL_HOURS = 6;
const FINAL_STATUSES = ["processed", "failed"];
const STATUSES_BY_PAYSTACK_STATUS = { processed: "processed", failed: "failed", "needs-attention": "needs_attention" };

const TICKETS = {
  failed: { subject: "Refund failed", problem: "didn't go through. An agent will send it again and reply here" },
  needs_attention: {
    subject: "Refund needs bank details",
    problem: "needs a bank account. Reply with your bank and account number",
  },
};

/** Posts a refund's money leaving `account`. A negative `amountKobo` posts its return. */
function postRefundTransfer(transaction, { orderId, account, amountKobo, bankReference }) {
  return postEntries(transaction, {
    kind: "refund",
    orderId,
    bankReference,
    entries: [
      { account: "refunds_payable", amountKobo },
      { account, amountKobo: -amountKobo },
    ],
  });
}

async function updateRefund({ database }, refund, changes) {
  await database.updateTable("refunds").set(changes).where("id", "=", refund.id).execute();
}

/** Records the bank transfer that paid a cash order's refund, or one that Paystack failed. The order is locked. */
export async function settleRefundByBank(transaction, refund, bankReference) {
  await checkBankReferenceUnused(transaction, bankReference);
  await updateRefund(transaction, refund, { status: "processed", bankReference });
  await postRefundTransfer(transaction, { ...refund, account: "bank", bankReference });
}

/** Paystack deducts a refund from the balance when it accepts it, and puts it back if it fails. */
async function postPaystackBalanceChange(transaction, { orderId, amountKobo, status: previousStatus }, status) {
  const wasDeducted = previousStatus !== "queued";
  const isDeducted = status !== "failed";
  if (wasDeducted === isDeducted) return;
  const changeKobo = isDeducted ? amountKobo : -amountKobo;
  await postRefundTransfer(transaction, { orderId, account: "paystack", amountKobo: changeKobo });
}

/** Applies Paystack's `{ id, status }` to the refund that was submitted as `reference`, unless it is already final. */
export function recordPaystackRefund(context, { orderId, reference }, paystackRefund) {
  return runInTransaction(context, async (transaction) => {
    const order = await lockOrder(transaction, orderId, SYSTEM_ACTOR);
    const refund = await transaction.database
      .selectFrom("refunds")
      .selectAll()
      .where("reference", "=", reference)
      .where("status", "not in", FINAL_STATUSES)
      .executeTakeFirst();
    if (!refund) return;

    const status = STATUSES_BY_PAYSTACK_STATUS[paystackRefund.status] ?? "submitted";
    const verifyAt = FINAL_STATUSES.includes(status) ? null : addHours(transaction.clock.now(), VERIFY_INTERVAL_HOURS);
    await updateRefund(transaction, refund, { status, paystackRefundId: paystackRefund.id, verifyAt });
    if (status === refund.status) return;

    await postPaystackBalanceChange(transaction, refund, status);
    const owedKobo = status === "failed" ? await settleRefundByChargeback(transaction, refund) : refund.amountKobo;
    await publishOrderChange(transaction, order);
    const ticket = TICKETS[status];
    if (!ticket || owedKobo === 0) return;
    await openSystemTicket(transaction, order, {
      subject: ticket.subject,
      body: `Your ${formatNaira(owedKobo)} refund for order #${order.number} ${ticket.problem}.`,
    });
  });
}
