import { sql } from "kysely";
import { getUser } from "../accounts/userQueries.js";
import { canChangeAddress } from "./changeVendorAddress.js";
import { getPartnerBalance } from "./getPartnerBalance.js";
import { getPayoutLimitKobo } from "./getPayoutLimit.js";
import { getPartner, isApprovedPartner, isOwnPartner } from "./partnerRows.js";
import { listPartnerTransitions } from "./transitionPartner.js";

const MIN_NAME_SIMILARITY = 0.6;
const MAX_SIMILAR_VENDOR_COUNT = 3;

/** Lists the vendors and applicants whose name a customer could take for `vendor`'s, closest first. */
function listSimilarVendors({ database }, vendor) {
  const similarity = sql`similarity(search_text, ${vendor.searchText})`;
  // The % operator has a looser threshold, but unlike similarity() it uses the trigram index.
  const isCandidate = sql`search_text % ${vendor.searchText}`;
  return database
    .selectFrom("vendors")
    .select(["id", "name", "area"])
    .where(isCandidate)
    .where(similarity, ">=", MIN_NAME_SIMILARITY)
    .where("id", "<>", vendor.id)
    .where("status", "in", ["pending", "active", "suspended"])
    .orderBy(similarity, "desc")
    .limit(MAX_SIMILAR_VENDOR_COUNT)
    .execute();
}

async function listAllowedActions(context, partner, { payableKobo, cashHeldKobo }) {
  const actions = listPartnerTransitions(partner.status);
  if (isApprovedPartner(partner)) actions.push("changeBankAccount");
  if (canChangeAddress(partner)) actions.push("changeAddress");
  if ((await getPayoutLimitKobo(context, partner, payableKobo)) > 0) actions.push("recordPayout");
  if (cashHeldKobo > 0) actions.push("recordRemittance");
  return actions;
}

export async function getPartnerDetails(context, { partnerId, agent }) {
  const partner = await getPartner(context, partnerId);
  const isVendorApplication = partner.type === "vendor" && partner.status === "pending";
  const [user, balance, similarVendors] = await Promise.all([
    getUser(context, partner.userId),
    getPartnerBalance(context, partner),
    isVendorApplication ? listSimilarVendors(context, partner) : [],
  ]);
  const hasConflictOfInterest = isOwnPartner(agent, partner);
  const allowedActions = hasConflictOfInterest ? [] : await listAllowedActions(context, partner, balance);
  return { ...partner, ...balance, user, similarVendors, hasConflictOfInterest, allowedActions };
}
