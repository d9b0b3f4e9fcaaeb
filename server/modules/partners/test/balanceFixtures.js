import { createRider, createVendor } from "../../../test/accountFixtures.js";
import { postEntries } from "../../ledger/postEntries.js";

function postBalance(server, entry) {
  const entries = [entry, { account: "platform_revenue", amountKobo: -entry.amountKobo }];
  return postEntries(server, { kind: "sale", entries });
}

export async function createVendorWithBalance(server, { balanceKobo, ...columns }) {
  const vendor = await createVendor(server, columns);
  await postBalance(server, { account: "vendor_payable", partnerId: vendor.id, amountKobo: -balanceKobo });
  return vendor;
}

export function addCashHeld(server, rider, amountKobo) {
  return postBalance(server, { account: "rider_cash", partnerId: rider.id, amountKobo });
}

export async function createRiderWithBalance(server, { balanceKobo, cashHeldKobo, ...columns }) {
  const rider = await createRider(server, columns);
  await addCashHeld(server, rider, cashHeldKobo);
  await postBalance(server, { account: "rider_payable", partnerId: rider.id, amountKobo: -balanceKobo });
  return rider;
}
