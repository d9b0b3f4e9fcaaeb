import { useJobTracking } from "../hooks/rider/useJobTracking.js";
import { useUserRefresh } from "../hooks/shared/useAccount.js";
import { useNotifications } from "../hooks/shared/useNotifications.js";
import { useRealtime } from "../hooks/shared/useRealtime.js";
import { useWorkAlerts } from "../hooks/shared/useWorkAlerts.js";
import { useNotificationNavigation } from "./useNotificationNavigation.js";

/** Runs what lasts as long as the session. It is a sibling of the navigator, so that it re-renders no screen. */
export function SessionEffects() {
  useUserRefresh();
  useRealtime();
  useNotifications(useNotificationNavigation());
  useWorkAlerts();
  useJobTracking();
  return null;
}
