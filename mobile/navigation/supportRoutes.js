import { ACCOUNT_TAB } from "./sharedRoutes.js";

export const SUPPORT_ROUTES = {
  tabs: [ACCOUNT_TAB],
  screens: {},
};
