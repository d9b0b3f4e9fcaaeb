import { AboutScreen } from "../screens/shared/AboutScreen.js";
import { AccountScreen } from "../screens/shared/AccountScreen.js";
import { ProfileScreen } from "../screens/shared/ProfileScreen.js";

export const ACCOUNT_TAB = { name: "Account", icon: "account-circle", component: AccountScreen };

export const SHARED_SCREENS = {
  About: AboutScreen,
  Profile: ProfileScreen,
};
