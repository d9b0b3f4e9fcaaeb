import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { TEST_ACCOUNTS } from "../accounts.js";

const VENDOR_DIRECTORY = path.join(import.meta.dirname, "data/vendors");

export const [DEMO_CUSTOMER, DEMO_OWNER, DEMO_RIDER, DEMO_AGENT] = TEST_ACCOUNTS.map(({ email, name }) => ({
  email,
  name,
}));

export const DEMO_ADDRESS = {
  label: "Home",
  line: "14 Hughes Avenue, Yaba",
  notes: "Green gate opposite the chemist.",
  lat: 6.5005,
  lng: 3.379,
};

export const SIMULATED_CUSTOMER = { email: "ibrahim@kawo.test", name: "Ibrahim Musa" };
export const SIMULATED_ADDRESS = { label: "Home", line: "3 Borno Way, Alagomeji", lat: 6.4985, lng: 3.381 };

export const SIMULATED_RIDERS = [
  { email: "emeka@kawo.test", name: "Emeka Nwosu", plateNumber: "LND 204 QK", point: { lat: 6.5085, lng: 3.3765 } },
  { email: "sani@kawo.test", name: "Sani Garba", plateNumber: "AKD 771 QF", point: { lat: 6.4985, lng: 3.3775 } },
  { email: "femi@kawo.test", name: "Femi Ojo", plateNumber: "MUS 318 QB", point: { lat: 6.4975, lng: 3.356 } },
  { email: "efe@kawo.test", name: "Efe Okoro", plateNumber: "EKY 529 QD", point: { lat: 6.44, lng: 3.425 } },
  { email: "bala@kawo.test", name: "Bala Yusuf", plateNumber: "EPE 936 QA", point: { lat: 6.4465, lng: 3.47 } },
];

/** Reads the demo vendors. Each has an `owner` whose email is its file's name, or the vendor test account. */
export function readDemoVendors() {
  return readdirSync(VENDOR_DIRECTORY).map((fileName) => {
    const vendor = JSON.parse(readFileSync(path.join(VENDOR_DIRECTORY, fileName), "utf8"));
    const slug = path.basename(fileName, ".json");
    const owner =
      slug === "iya-bisi-kitchen" ? DEMO_OWNER : { email: `${slug}@kawo.test`, name: `${vendor.name} Owner` };
    return { ...vendor, owner };
  });
}
