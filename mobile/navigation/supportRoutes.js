import { AuditLogScreen } from "../screens/support/AuditLogScreen.js";
import { CustomerOrdersScreen } from "../screens/support/CustomerOrdersScreen.js";
import { LiveOrdersScreen } from "../screens/support/LiveOrdersScreen.js";
import { SupportOrderScreen } from "../screens/support/Order/index.js";
import { PartnerScreen } from "../screens/support/Partner/index.js";
import { PartnersScreen } from "../screens/support/Partners/index.js";
import { SupportTicketScreen } from "../screens/support/Ticket/index.js";
import { TicketQueueScreen } from "../screens/support/TicketQueueScreen.js";
import { VendorAddressScreen } from "../screens/support/VendorAddressScreen.js";
import { ACCOUNT_TAB } from "./sharedRoutes.js";

export const SUPPORT_ROUTES = {
  tabs: [
    { name: "Tickets", icon: "message-text", component: TicketQueueScreen },
    { name: "Orders", icon: "receipt-text", component: LiveOrdersScreen },
    { name: "Partners", icon: "account-group", component: PartnersScreen },
    ACCOUNT_TAB,
  ],
  screens: {
    AuditLog: AuditLogScreen,
    CustomerOrders: CustomerOrdersScreen,
    Order: SupportOrderScreen,
    Partner: PartnerScreen,
    Ticket: SupportTicketScreen,
    VendorAddress: VendorAddressScreen,
  },
};
