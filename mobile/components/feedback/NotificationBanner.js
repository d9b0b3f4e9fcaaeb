import { openSettings } from "expo-linking";
import { useNotificationPermission } from "../../hooks/shared/useNotifications.js";
import { Banner } from "../ui/index.js";

export function NotificationBanner() {
  if (useNotificationPermission() !== "denied") return null;
  return (
    <Banner
      icon="bell-off-outline"
      title="Notifications are off"
      message="Status updates show only inside the app."
      onPress={() => openSettings()}
    />
  );
}
