import { createGoodwillVoucherSchema } from "@kawo/domain";
import { notifyUsers } from "../../../realtime/notifyUsers.js";
import { publishAccountChange } from "../../accounts/publishAccountChange.js";
import { checkInputLimits } from "../checkInputLimits.js";
import { describeGoodwillVoucher, issueGoodwillVoucher } from "../goodwillVouchers.js";

function notifyCustomer(transaction, order, body) {
  notifyUsers(transaction, [order.customerId], { role: "customer", title: "Kawo support", body });
}

export async function issueOrderVoucher(transaction, { order, amountKobo, reason }) {
  checkInputLimits(createGoodwillVoucherSchema(order), { amountKobo, reason });
  await issueGoodwillVoucher(transaction, { userId: order.customerId, amountKobo });
  notifyCustomer(transaction, order, describeGoodwillVoucher(amountKobo));
}

export async function restoreCash(transaction, { order }) {
  const { database } = transaction;
  await database.updateTable("users").set({ isCashDisabled: false }).where("id", "=", order.customerId).execute();
  publishAccountChange(transaction, [order.customerId]);
  notifyCustomer(transaction, order, "You can pay with cash again.");
}
