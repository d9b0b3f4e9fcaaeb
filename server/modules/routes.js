import { registerAccountRoutes } from "./accounts/routes.js";
import { registerAddressRoutes } from "./addresses/routes.js";
import { registerCallRoutes } from "./calls/routes.js";
import { registerCheckoutRoutes } from "./checkout/routes.js";
import { registerDispatchRoutes } from "./dispatch/routes.js";
import { registerGeocodingRoutes } from "./geocoding/routes.js";
import { registerLedgerRoutes } from "./ledger/routes.js";
import { registerLoyaltyRoutes } from "./loyalty/routes.js";
import { registerCustomerOrderRoutes } from "./orders/routes/customerRoutes.js";
import { registerRiderOrderRoutes } from "./orders/routes/riderRoutes.js";
import { registerVendorOrderRoutes } from "./orders/routes/vendorRoutes.js";
import { registerPaymentRoutes } from "./payments/routes.js";
import { registerPhotoRoutes } from "./photos/routes.js";
import { registerReviewRoutes } from "./reviews/routes.js";
import { registerStoreRoutes } from "./store/routes.js";
import { registerTrackingRoutes } from "./tracking/routes.js";
import { registerVendorRoutes } from "./vendors/routes.js";

export function registerModuleRoutes(app, context) {
  registerAccountRoutes(app, context);
  registerAddressRoutes(app, context);
  registerCallRoutes(app, context);
  registerCheckoutRoutes(app, context);
  registerDispatchRoutes(app, context);
  registerGeocodingRoutes(app, context);
  registerLedgerRoutes(app, context);
  registerLoyaltyRoutes(app, context);
  registerCustomerOrderRoutes(app, context);
  registerRiderOrderRoutes(app, context);
  registerVendorOrderRoutes(app, context);
  registerPaymentRoutes(app, context);
  registerPhotoRoutes(app, context);
  registerReviewRoutes(app, context);
  registerStoreRoutes(app, context);
  registerTrackingRoutes(app, context);
  registerVendorRoutes(app, context);
}
