import { IncomingOrdersScreen } from "../screens/vendor/IncomingOrders/index.js";
import { PastOrdersScreen } from "../screens/vendor/PastOrdersScreen.js";
import { StatementScreen } from "../screens/vendor/StatementScreen.js";
import { VendorOrderScreen } from "../screens/vendor/VendorOrderScreen.js";
import { ACCOUNT_TAB } from "./sharedRoutes.js";

export const VENDOR_ROUTES = {
  tabs: [{ name: "Orders", icon: "bell", component: IncomingOrdersScreen }, ACCOUNT_TAB],
  screens: {
    Order: VendorOrderScreen,
    PastOrders: PastOrdersScreen,
    Statement: StatementScreen,
  },
};
