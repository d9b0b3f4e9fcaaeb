import { createPolygon, findZoneShapeError } from "@kawo/domain";
import { createNotFoundError, RequestError } from "../../http/errors.js";
import { lockStore } from "../store/lockStore.js";
import { getVendor } from "../vendors/vendorQueries.js";
import { listZones } from "./listZones.js";

const MAX_ZONE_COUNT = 20;

function checkZoneShape({ vertices }, vendor) {
  const message = findZoneShapeError(vertices, vendor);
  if (message) throw new RequestError(400, "invalid_zone_shape", message);
}

function toZoneColumns({ vertices, ...columns }) {
  return { ...columns, polygon: createPolygon(vertices) };
}

/** Returns the new zone's id. */
export async function createZone(transaction, { vendorId, zone }) {
  const vendor = await lockStore(transaction, vendorId);
  checkZoneShape(zone, vendor);
  const zones = await listZones(transaction, vendorId);
  if (zones.length >= MAX_ZONE_COUNT) {
    throw new RequestError(409, "too_many_zones", `You can have ${MAX_ZONE_COUNT} zones. Delete one first.`);
  }
  const { id } = await transaction.database
    .insertInto("zones")
    .values({ ...toZoneColumns(zone), vendorId })
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateZone(context, { vendorId, zoneId, zone }) {
  checkZoneShape(zone, await getVendor(context, vendorId));
  await context.database
    .updateTable("zones")
    .set(toZoneColumns(zone))
    .where("id", "=", zoneId)
    .where("vendorId", "=", vendorId)
    .returning("id")
    .executeTakeFirstOrThrow(() => createNotFoundError("zone"));
}
