import { ActiveJobScreen } from "../screens/rider/ActiveJob/index.js";
import { BatteryHelpScreen } from "../screens/rider/BatteryHelpScreen.js";
import { EarningsScreen } from "../screens/rider/EarningsScreen.js";
import { JobsScreen } from "../screens/rider/Jobs/index.js";
import { ACCOUNT_TAB } from "./sharedRoutes.js";

export const RIDER_ROUTES = {
  tabs: [
    { name: "Jobs", icon: "navigation-variant", component: JobsScreen },
    { name: "Earnings", icon: "wallet", component: EarningsScreen },
    ACCOUNT_TAB,
  ],
  screens: {
    ActiveJob: ActiveJobScreen,
    BatteryHelp: BatteryHelpScreen,
  },
};
