import { findZoneShapeError, MAX_ZONE_RADIUS_KM } from "@kawo/domain";
import { RequestError } from "../../http/errors.js";
import { addAuditEntry } from "../audit/auditEntries.js";
import { findAreaName } from "../geocoding/findAreaName.js";
import { listZones } from "../zones/listZones.js";
import { notifyPartner } from "./notifyPartner.js";
import { isApprovedPartner, lockPartner, updatePartner } from "./partnerRows.js";

export function canChangeAddress(partner) {
  return partner.type === "vendor" && isApprovedPartner(partner);
}

/** The routes and rider pay of open orders were calculated from the old address. */
async function checkNoOpenOrder({ database }, vendorId) {
  const order = await database
    .selectFrom("orders")
    .select("number")
    .where("vendorId", "=", vendorId)
    .where("endedAt", "is", null)
    .limit(1)
    .executeTakeFirst();
  if (!order) return;
  const message = `Order #${order.number} is still open. Change the address once the shop has no open orders.`;
  throw new RequestError(409, "has_open_orders", message);
}

async function checkZonesInRange(transaction, vendorId, point) {
  const zones = await listZones(transaction, vendorId);
  const distantZone = zones.find((zone) => findZoneShapeError(zone.vertices, point));
  if (!distantZone) return;
  const message = `The zone “${distantZone.name}” would reach more than ${MAX_ZONE_RADIUS_KM} km from the shop. Ask the vendor to redraw or delete it first.`;
  throw new RequestError(409, "zone_out_of_range", message);
}

/** Only support changes a shop's address, because it was part of the approval and it sets the rider's pay. */
export async function changeVendorAddress(transaction, { partnerId, agent, reason, ...address }) {
  const partner = await lockPartner(transaction, { partnerId, agent });
  if (!canChangeAddress(partner)) {
    throw new RequestError(409, "action_not_allowed", "Only an approved shop's address can be changed.");
  }
  await checkNoOpenOrder(transaction, partnerId);
  await checkZonesInRange(transaction, partnerId, address);

  await updatePartner(transaction, partner, { ...address, area: await findAreaName(transaction, address) });
  await addAuditEntry(transaction, { agentId: agent.id, action: "changed_address", reason, partnerId });
  await notifyPartner(transaction, partner, {
    title: "Your shop's address was changed",
    body: `Riders now collect from ${address.addressLine}.`,
  });
}
