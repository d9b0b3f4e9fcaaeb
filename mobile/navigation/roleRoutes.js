import { CUSTOMER_ROUTES } from "./customerRoutes.js";
import { RIDER_ROUTES } from "./riderRoutes.js";
import { SUPPORT_ROUTES } from "./supportRoutes.js";
import { VENDOR_ROUTES } from "./vendorRoutes.js";

/** Each role's `tabs`, and the `screens` that open above them. */
export const ROLE_ROUTES = {
  customer: CUSTOMER_ROUTES,
  vendor: VENDOR_ROUTES,
  rider: RIDER_ROUTES,
  support: SUPPORT_ROUTES,
};
