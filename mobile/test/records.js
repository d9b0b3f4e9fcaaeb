export const USER = {
  id: "user-1",
  email: "amaka@kawo.test",
  name: "Amaka Obi",
  phone: "+2348012345678",
  roles: ["customer"],
  activeRole: "customer",
};

export const RIDER_USER = { ...USER, roles: ["customer", "rider"], activeRole: "rider" };
export const VENDOR_USER = { ...USER, roles: ["customer", "vendor"], activeRole: "vendor" };

const ADDRESS = {
  id: "address-1",
  label: "Home",
  line: "14 Hughes Avenue",
  area: "Yaba",
  notes: "",
  lat: 6.5,
  lng: 3.379,
};
const VENDOR = {
  id: "vendor-1",
  name: "Iya Bisi Kitchen",
  category: "restaurant",
  area: "Sabo",
  lat: 6.506,
  lng: 3.378,
};

export const ORDER = {
  id: "order-1",
  number: "K7M2QX",
  status: "picked_up",
  allowedActions: [],
  vendor: VENDOR,
  customer: { firstName: "Amaka" },
  rider: { firstName: "Tunde", vehicle: "bike", plateNumber: "KJA 482 QL" },
  addressSnapshot: ADDRESS,
  lines: [{ id: "line-1", nameSnapshot: "Party jollof rice", unitPriceKobo: 4_250_00, quantity: 1, options: [] }],
  totalKobo: 5_262_50,
  riderPayKobo: 800_00,
  paymentMethod: "cash",
  paymentStatus: "cash_due",
  deliveryCode: "0482",
  createdAt: "2027-01-08T11:00:00Z",
};

export const RIDER_STATUS = { status: "active", online: true, position: null, cashHeldKobo: 0, offer: null, job: null };

export const createPage = (rows) => ({ rows, nextCursor: null });

export const getTimeFromNow = (seconds) => new Date(Date.now() + seconds * 1000).toISOString();

export function createTracking(overrides) {
  return {
    orderId: ORDER.id,
    revision: 1,
    etaAt: getTimeFromNow(10 * 60 + 25),
    etaQuality: "road",
    travelledMeters: 0,
    riderLocation: { lat: 6.505, lng: 3.378, heading: null },
    locationUpdatedAt: getTimeFromNow(0),
    ...overrides,
  };
}

export function createOffer(remainingSeconds) {
  return {
    id: "offer-1",
    payKobo: 800_00,
    cashDueKobo: null,
    vendor: VENDOR,
    dropoffArea: "Yaba",
    pickupDistanceMeters: 700,
    deliveryDistanceMeters: 3000,
    expiresAt: getTimeFromNow(remainingSeconds),
  };
}

/** What the API holds for a customer with one order on the way. */
export function createDefaultRecords() {
  return {
    "/me": USER,
    "/addresses": [ADDRESS],
    "/vendors": { ...createPage([]), isServed: false },
    "/orders": createPage([]),
    "/orders?state=active": createPage([ORDER]),
    "/orders/order-1": ORDER,
    "/orders/order-1/tracking": createTracking(),
  };
}
