import { getRiderBalance, getVendorBalance } from "../ledger/balanceQueries.js";

/** Returns `{ balanceKobo, cashHeldKobo, payableKobo }`. `payableKobo` is negative when the partner owes Kawo. */
export async function getPartnerBalance(context, partner) {
  const getBalance = partner.type === "vendor" ? getVendorBalance : getRiderBalance;
  const { balanceKobo, cashHeldKobo = 0 } = await getBalance(context, partner.id);
  return { balanceKobo, cashHeldKobo, payableKobo: balanceKobo - cashHeldKobo };
}
