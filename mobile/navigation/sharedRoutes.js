import { AboutScreen } from "../screens/shared/AboutScreen.js";
import { AccountScreen } from "../screens/shared/AccountScreen.js";
import { DataDeletionScreen } from "../screens/shared/DataDeletionScreen.js";
import { ProfileScreen } from "../screens/shared/ProfileScreen.js";
import { RiderApplicationScreen } from "../screens/shared/RiderApplicationScreen.js";
import { SupportScreen } from "../screens/shared/SupportScreen.js";
import { TicketScreen } from "../screens/shared/TicketScreen.js";
import { VendorApplicationScreen } from "../screens/shared/VendorApplicationScreen.js";

export const ACCOUNT_TAB = { name: "Account", icon: "account-circle", component: AccountScreen };

export const SHARED_SCREENS = {
  DataDeletion: DataDeletionScreen,
  RiderApplication: RiderApplicationScreen,
  VendorApplication: VendorApplicationScreen,
  About: AboutScreen,
  GetHelp: TicketScreen,
  Profile: ProfileScreen,
  Support: SupportScreen,
  Ticket: TicketScreen,
};
