export const CATEGORY_APPEARANCE = {
  restaurant: { label: "Restaurant", pluralLabel: "restaurants", icon: "silverware-fork-knife", tone: "primary" },
  supermarket: { label: "Supermarket", pluralLabel: "supermarkets", icon: "cart-outline", tone: "success" },
  pharmacy: { label: "Pharmacy", pluralLabel: "pharmacies", icon: "pill", tone: "info" },
  store: { label: "Store", pluralLabel: "stores", icon: "shopping-outline", tone: "warning" },
};

export const ORDER_STATUS_BADGES = {
  pending_payment: { label: "Waiting for payment", tone: "warning" },
  placed: { label: "Placed", tone: "primary" },
  accepted: { label: "Accepted", tone: "primary" },
  preparing: { label: "Preparing", tone: "primary" },
  ready: { label: "Ready", tone: "primary" },
  picked_up: { label: "On the way", tone: "primary" },
  delivered: { label: "Delivered", tone: "success" },
  rejected: { label: "Rejected", tone: "danger" },
  cancelled: { label: "Cancelled", tone: "neutral" },
  failed_delivery: { label: "Not delivered", tone: "danger" },
};

export const ROLE_APPEARANCE = {
  customer: { label: "Customer", icon: "account-outline" },
  vendor: { label: "Vendor", icon: "storefront-outline" },
  rider: { label: "Rider", icon: "motorbike" },
  support: { label: "Support", icon: "headset" },
};

export const VEHICLE_APPEARANCE = {
  bike: { label: "Bike", icon: "motorbike" },
  car: { label: "Car", icon: "car" },
};
