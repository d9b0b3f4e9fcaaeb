import { normalizePhoneNumber } from "@kawo/domain";
import { sql } from "kysely";
import { fetchPage } from "../../database/fetchPage.js";
import { matchSearchText } from "../../database/matchSearchText.js";
import { selectAccountBalance } from "../ledger/balanceQueries.js";

const APPROVED_STATUSES = ["active", "suspended", "closed"];
const PAYABLE_ACCOUNTS = ["vendor_payable", "rider_payable"];

const FILTER_CONDITIONS = {
  all: sql`status <> 'closed'`,
  // This includes a closed partner, until its money is settled.
  unsettled: sql`id in (select partner_id from ledger_totals group by partner_id, account having sum(amount_kobo) <> 0)`,
  suspended: sql`status = 'suspended'`,
};

/** SQL condition: `query` is the partner's phone number, words of its name, or a rider's plate. */
function matchPartner(query) {
  const phone = normalizePhoneNumber(query);
  if (phone) return sql`phone = ${phone}`;
  const plateNumber = query.replace(/[\s-]/g, "").toUpperCase();
  return sql`(${matchSearchText("searchText", query)} or replace(plate_number, ' ', '') = ${plateNumber})`;
}

function selectPartners(database, query) {
  return database
    .selectFrom("partners")
    .selectAll()
    .select((eb) => eb.neg(selectAccountBalance(eb, PAYABLE_ACCOUNTS, "partners.id")).as("balanceKobo"))
    .select((eb) => selectAccountBalance(eb, ["rider_cash"], "partners.id").as("cashHeldKobo"))
    .$if(Boolean(query), (partners) => partners.where(matchPartner(query)));
}

function fetchPartnerPage(database, { list, filter, query, cursor }) {
  const partners = selectPartners(database, query);
  if (list === "application") {
    const applications = partners.where("status", "=", "pending");
    return fetchPage(database, applications, { sortKeys: ["createdAt", "id"], direction: "asc", cursor });
  }
  const approvedPartners = partners
    .where("type", "=", list)
    .where("status", "in", APPROVED_STATUSES)
    .where(FILTER_CONDITIONS[filter]);
  return fetchPage(database, approvedPartners, { sortKeys: ["searchText", "id"], direction: "asc", cursor });
}

/** Lists a page of pending applications, oldest first, or of vendors or riders by name. */
export async function listPartners({ database }, options) {
  const { applicationCount } = await database
    .selectFrom("partners")
    .select(sql`count(*)`.as("applicationCount"))
    .where("status", "=", "pending")
    .executeTakeFirstOrThrow();
  return { ...(await fetchPartnerPage(database, options)), applicationCount };
}
