import { getVendorAvailability } from "../vendors/getVendorAvailability.js";
import { getVendor } from "../vendors/vendorQueries.js";
import { isClosedByTimeouts } from "./acceptanceTimeouts.js";

function getSetupProgress({ database }, vendorId) {
  const selectRows = (table) => database.selectFrom(table).select("id").where("vendorId", "=", vendorId);
  return database
    .selectNoFrom((eb) => [
      eb.exists(selectRows("items")).as("hasItems"),
      eb.exists(selectRows("zones")).as("hasZones"),
    ])
    .executeTakeFirstOrThrow();
}

/** Returns a vendor as its own staff see it. */
export async function getStore(context, vendorId) {
  const [vendor, setupProgress] = await Promise.all([
    getVendor(context, vendorId),
    getSetupProgress(context, vendorId),
  ]);
  return {
    ...vendor,
    ...setupProgress,
    ...getVendorAvailability(vendor, context.clock.now()),
    isClosedByTimeouts: isClosedByTimeouts(vendor),
  };
}
