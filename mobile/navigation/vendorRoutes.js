import { CatalogueScreen } from "../screens/vendor/Catalogue/index.js";
import { CatalogueImportScreen } from "../screens/vendor/CatalogueImport/index.js";
import { HoursScreen } from "../screens/vendor/Hours/index.js";
import { IncomingOrdersScreen } from "../screens/vendor/IncomingOrders/index.js";
import { ItemEditorScreen } from "../screens/vendor/ItemEditor/index.js";
import { NewPromotionScreen } from "../screens/vendor/NewPromotion/index.js";
import { PastOrdersScreen } from "../screens/vendor/PastOrdersScreen.js";
import { PromotionsScreen } from "../screens/vendor/Promotions/index.js";
import { SalesScreen } from "../screens/vendor/SalesScreen.js";
import { SectionsScreen } from "../screens/vendor/Sections/index.js";
import { StaffScreen } from "../screens/vendor/Staff/index.js";
import { StatementScreen } from "../screens/vendor/StatementScreen.js";
import { StoreScreen } from "../screens/vendor/Store/index.js";
import { StoreProfileScreen } from "../screens/vendor/StoreProfileScreen.js";
import { VendorOrderScreen } from "../screens/vendor/VendorOrderScreen.js";
import { ZoneEditorScreen } from "../screens/vendor/ZoneEditor/index.js";
import { ZonesScreen } from "../screens/vendor/Zones/index.js";
import { ACCOUNT_TAB } from "./sharedRoutes.js";

export const VENDOR_ROUTES = {
  tabs: [
    { name: "Orders", icon: "bell", component: IncomingOrdersScreen },
    { name: "Catalogue", icon: "book-open", component: CatalogueScreen },
    { name: "Store", icon: "store", component: StoreScreen },
    ACCOUNT_TAB,
  ],
  screens: {
    CatalogueImport: CatalogueImportScreen,
    Sections: SectionsScreen,
    ItemEditor: ItemEditorScreen,
    Order: VendorOrderScreen,
    PastOrders: PastOrdersScreen,
    Statement: StatementScreen,
    StoreProfile: StoreProfileScreen,
    Zones: ZonesScreen,
    ZoneEditor: ZoneEditorScreen,
    Hours: HoursScreen,
    Promotions: PromotionsScreen,
    NewPromotion: NewPromotionScreen,
    Staff: StaffScreen,
    Sales: SalesScreen,
  },
};
