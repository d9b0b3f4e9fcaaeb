import { getPolygonVertices } from "@kawo/domain";

/** Lists a vendor's zones, lowest fee first. */
export async function listZones({ database }, vendorId) {
  const zones = await database
    .selectFrom("zones")
    .select(["id", "name", "polygon", "deliveryFeeKobo", "minOrderKobo"])
    .where("vendorId", "=", vendorId)
    .orderBy("deliveryFeeKobo")
    .orderBy("name")
    .execute();
  return zones.map(({ polygon, ...zone }) => ({ ...zone, vertices: getPolygonVertices(polygon) }));
}
