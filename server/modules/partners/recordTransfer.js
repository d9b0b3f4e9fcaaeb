import { formatNaira } from "@kawo/domain";
import { sql } from "kysely";
import { RequestError } from "../../http/errors.js";
import { notifyUsers } from "../../realtime/notifyUsers.js";
import { addAuditEntry } from "../audit/auditEntries.js";
import { postEntries } from "../ledger/postEntries.js";
import { getPartnerBalance } from "./getPartnerBalance.js";
import { lockPartner } from "./partnerRows.js";

async function checkBankReferenceUnused({ database }, bankReference) {
  // The partner's lock does not cover two agents who record one reference for different partners.
  await sql`select pg_advisory_xact_lock(hashtextextended(${bankReference}, 0))`.execute(database);
  const entry = await database
    .selectFrom("ledgerEntries")
    .select("kind")
    .where("account", "=", "bank")
    .where(sql`upper(replace(bank_reference, ' ', ''))`, "=", bankReference)
    .executeTakeFirst();
  if (entry) {
    throw new RequestError(409, "bank_reference_used", `That bank reference is already recorded for a ${entry.kind}.`);
  }
}

function checkAmount(amountKobo, maxKobo, limitName) {
  if (amountKobo <= maxKobo) return;
  const message = `That is more than the ${formatNaira(Math.max(maxKobo, 0))} ${limitName}.`;
  throw new RequestError(409, "amount_too_large", message);
}

async function postTransfer(transaction, { partner, agent, amountKobo, bankReference, kind, entries, title }) {
  await postEntries(transaction, { kind, bankReference, entries });
  const reason = `Bank reference ${bankReference}`;
  const action = `recorded_${kind}`;
  await addAuditEntry(transaction, { agentId: agent.id, action, reason, amountKobo, partnerId: partner.id });
  // A shop's staff are not told: only its owner sees money.
  transaction.realtime.emitToUsers([partner.userId], "account:updated", {});
  notifyUsers(transaction, [partner.userId], { role: partner.type, title, body: reason });
}

/** Records money that Kawo sent to a partner. A rider keeps the cash that they hold as the first part of their pay. */
export async function recordPayout(transaction, transfer) {
  const { partnerId, amountKobo, bankReference } = transfer;
  const partner = await lockPartner(transaction, transfer);
  await checkBankReferenceUnused(transaction, bankReference);
  const { payableKobo, cashHeldKobo } = await getPartnerBalance(transaction, partner);
  checkAmount(amountKobo, payableKobo, "that Kawo owes");

  const entries = [
    { account: `${partner.type}_payable`, partnerId, amountKobo: amountKobo + cashHeldKobo },
    { account: "rider_cash", partnerId, amountKobo: -cashHeldKobo },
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
  const { cashHeldKobo } = await getPartnerBalance(transaction, partner);
  checkAmount(amountKobo, cashHeldKobo, "of cash held");

  const entries = [
    { account: "bank", amountKobo },
    { account: "rider_cash", partnerId, amountKobo: -amountKobo },
  ];
  const title = `We received your ${formatNaira(amountKobo)}`;
  await postTransfer(transaction, { ...transfer, partner, kind: "remittance", entries, title });
}
