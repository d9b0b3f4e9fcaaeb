import { notifyUsers } from "../../realtime/notifyUsers.js";
import { revokeRole } from "../accounts/changeRoles.js";
import { listVendorStaffIds } from "../accounts/userQueries.js";
import { setRiderOffline } from "../dispatch/riderAvailability.js";
import { updatePartner } from "../partners/partnerRows.js";

const CLOSED_PARTNER = { status: "closed", statusReason: null, licenceNumber: "", bankAccount: null };

// A small shop's name, address and phone are often its owner's.
const CLOSED_VENDOR = {
  ...CLOSED_PARTNER,
  name: "Closed shop",
  addressLine: "",
  area: "",
  lat: null,
  lng: null,
  phone: null,
  cacNumber: "",
  logoId: null,
};

export async function closeRider(transaction, rider) {
  await setRiderOffline(transaction, rider.id);
  await updatePartner(transaction, rider, { ...CLOSED_PARTNER, plateNumber: "" });
}

/** Removes a vendor's staff, details and catalogue. Its row and its promotions stay, because orders refer to them. */
export async function closeVendor(transaction, vendor) {
  const { database } = transaction;
  const staffIds = await listVendorStaffIds(transaction, vendor.id);
  for (const userId of staffIds) await revokeRole(transaction, { userId, role: "vendor" });
  notifyUsers(transaction, staffIds, {
    role: "customer",
    title: `${vendor.name} has closed`,
    body: "Its owner has left Kawo.",
  });

  await updatePartner(transaction, vendor, CLOSED_VENDOR);
  await database
    .updateTable("promotions")
    .set({ active: false, code: null })
    .where("vendorId", "=", vendor.id)
    .execute();
  // Deleting a section deletes its items, which have to go before their photos.
  for (const table of ["menuSections", "photos", "zones", "openingHours"]) {
    await database.deleteFrom(table).where("vendorId", "=", vendor.id).execute();
  }
}
