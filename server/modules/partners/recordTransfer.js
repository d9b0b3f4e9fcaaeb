import { formatNaira } from "@kawo/domain";
import { RequestError } from "../../http/errors.js";
import { notifyUsers } from "../../realtime/notifyUsers.js";
import { publishAccountChange } from "../accounts/publishAccountChange.js";
import { addAuditEntry } from "../audit/auditEntries.js";
import { checkBankReferenceUnused } from "../ledger/checkBankReferenceUnused.js";
import { postEntries } from "../ledger/postEntries.js";
import { getPartnerBalance } from "./getPartnerBalance.js";
import { getPayoutLimitKobo } from "./getPayoutLimit.js";
import { lockPartner } from "./partnerRows.js";

function createAmountError(balanceKobo, balanceName) {
  const message = `That is more than the ${formatNaira(Math.max(balanceKobo, 0))} ${balanceName}.`;
  return new RequestError(409, "amount_too_large", message);
}

async function postTransfer(transaction, { partner, agent, amountKobo, bankReference, kind, entries, title }) {
  await postEntries(transaction, { kind, bankReference, entries });
  const reason = `Bank reference ${bankReference}`;
  const action = `recorded_${kind}`;
  await addAuditEntry(transaction, { agentId: agent.id, action, reason, amountKobo, partnerId: partner.id });
  // A shop's staff are not told: only its owner sees money.
  publishAccountChange(transaction, [partner.userId]);
  notifyUsers(transaction, [partner.userId], { role: partner.type, title, body: reason });
}

/** Records money that Kawo sent to a partner. A rider keeps the cash that they hold as the first part of their pay. */
export async function recordPayout(transaction, transfer) {
  const { partnerId, amountKobo, bankReference } = transfer;
  const partner = await lockPartner(transaction, transfer);
  await checkBankReferenceUnused(transaction, bankReference);
  const { balanceKobo, cashHeldKobo, payableKobo } = await getPartnerBalance(transaction, partner);
  const limitKobo = await getPayoutLimitKobo(transaction, partner, payableKobo);
  if (amountKobo > limitKobo) throw createAmountError(payableKobo, "that Kawo owes");

  // A payout above a rider's earnings makes this negative, so the excess counts as cash that they can pay in.
  const keptKobo = partner.type === "rider" ? Math.min(cashHeldKobo, balanceKobo - amountKobo) : 0;
  const entries = [
    { account: `${partner.type}_payable`, partnerId, amountKobo: amountKobo + keptKobo },
    { account: "rider_cash", partnerId, amountKobo: -keptKobo },
    { account: "bank", amountKobo: -amountKobo },
  ];
  const title = `${formatNaira(amountKobo)} was paid to your bank`;
  await postTransfer(transaction, { ...transfer, partner, kind: "payout", entries, title });
}

/** Records cash that a rider paid into Kawo's bank account. */
export async function recordRemittance(transaction, transfer) {
  const { partnerId, amountKobo, bankReference } = transfer;
  const partner = await lockPartner(transaction, transfer);
  await checkBankReferenceUnused(transaction, bankReference);
  const { balanceKobo, cashHeldKobo } = await getPartnerBalance(transaction, partner);
  if (amountKobo > cashHeldKobo) throw createAmountError(cashHeldKobo, "of cash held");

  // A rider who pays in exactly what they owe has kept the rest as their pay.
  const keptKobo = cashHeldKobo - amountKobo === balanceKobo ? balanceKobo : 0;
  const entries = [
    { account: "bank", amountKobo },
    { account: "rider_payable", partnerId, amountKobo: keptKobo },
    { account: "rider_cash", partnerId, amountKobo: -amountKobo - keptKobo },
  ];
  const title = `We received your ${formatNaira(amountKobo)}`;
  await postTransfer(transaction, { ...transfer, partner, kind: "remittance", entries, title });
}
