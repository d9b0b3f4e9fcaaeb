import { AddressEditorScreen } from "../screens/customer/AddressEditor/index.js";
import { AddressesScreen } from "../screens/customer/AddressesScreen.js";
import { CartScreen } from "../screens/customer/Cart/index.js";
import { CheckoutScreen } from "../screens/customer/Checkout/index.js";
import { HomeScreen } from "../screens/customer/Home/index.js";
import { OrderScreen, ReceiptScreen } from "../screens/customer/Order/index.js";
import { OrdersScreen } from "../screens/customer/OrdersScreen.js";
import { ReviewsScreen } from "../screens/customer/ReviewsScreen.js";
import { RewardsScreen } from "../screens/customer/Rewards/index.js";
import { SearchScreen } from "../screens/customer/SearchScreen.js";
import { VendorScreen } from "../screens/customer/Vendor/index.js";
import { ACCOUNT_TAB } from "./sharedRoutes.js";

export const CUSTOMER_ROUTES = {
  tabs: [
    { name: "Home", icon: "home", component: HomeScreen },
    { name: "Orders", icon: "receipt-text", component: OrdersScreen },
    { name: "Rewards", icon: "gift", component: RewardsScreen },
    ACCOUNT_TAB,
  ],
  screens: {
    AddressEditor: AddressEditorScreen,
    Addresses: AddressesScreen,
    Cart: CartScreen,
    Checkout: CheckoutScreen,
    Order: OrderScreen,
    Receipt: ReceiptScreen,
    Reviews: ReviewsScreen,
    Search: SearchScreen,
    Vendor: VendorScreen,
  },
};
