import { submitRiderApplication, submitVendorApplication } from "@kawo/server/modules/partners/submitApplication.js";

export const DEMO_VENDOR_APPLICATION = {
  name: "Tejuosho Care Pharmacy",
  category: "pharmacy",
  addressLine: "21 Tejuosho Road, Yaba",
  lat: 6.5075,
  lng: 3.3695,
  phone: "+2348015550201",
  cacNumber: "RC1849302",
  licenceNumber: "PCN-LAG-31876",
  bankAccount: { bankName: "Access Bank", accountNumber: "0694420187", accountName: "Tejuosho Care Pharmacy Ltd" },
};

export const DEMO_RIDER_APPLICATION = {
  vehicle: "bike",
  plateNumber: "SMK 615 QC",
  licenceNumber: "LAG58213AB04",
  bankAccount: { bankName: "First Bank", accountNumber: "3081147295", accountName: "Chinedu Okafor" },
};

/** Gives support one pending application of each type. `seedUser({ email, name })` inserts an applicant. */
export async function seedApplications(transaction, seedUser) {
  const owner = await seedUser({ email: "halima@kawo.test", name: "Halima Lawal" });
  await submitVendorApplication(transaction, { userId: owner.id, application: DEMO_VENDOR_APPLICATION });
  const rider = await seedUser({ email: "chinedu@kawo.test", name: "Chinedu Okafor" });
  await submitRiderApplication(transaction, { userId: rider.id, application: DEMO_RIDER_APPLICATION });
}
