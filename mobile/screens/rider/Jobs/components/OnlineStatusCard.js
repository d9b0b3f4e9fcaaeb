import { useNavigation } from "@react-navigation/native";
import { Platform } from "react-native";
import { useSelector } from "react-redux";
import { NotificationBanner } from "../../../../components/feedback/NotificationBanner.js";
import { CashLimitBanner } from "../../../../components/rider/CashLimitBanner.js";
import { Banner, Button, Card, Column, Text } from "../../../../components/ui/index.js";
import { useGoOnline } from "../../../../hooks/rider/useRiderStatus.js";

const ONLINE_CONTENT = {
  title: "Waiting for a job",
  message: "Keep Kawo open. We don't follow you between jobs, so update your position if you move.",
  button: { variant: "secondary", icon: "crosshairs-gps", label: "Update my position" },
};

const OFFLINE_CONTENT = {
  title: "Ready to ride?",
  message: "Go online to get offers near you.",
  button: { label: "Go online" },
};

export function OnlineStatusCard({ status }) {
  const { goOnline, isPending } = useGoOnline();
  const { title, message, button } = status.online ? ONLINE_CONTENT : OFFLINE_CONTENT;

  if (status.status === "suspended") {
    return <Banner tone="danger" title="Your rider account is suspended" message={status.statusReason} />;
  }
  return (
    <Card>
      <Column gap="xs">
        <Text variant="title">{title}</Text>
        <Text variant="caption">{message}</Text>
      </Column>
      {status.isOfflineByExpiries && <Banner message="We set you offline because you missed three offers in a row." />}
      <CashLimitBanner cashHeldKobo={status.cashHeldKobo} />
      <NotificationBanner />
      <BatteryNotice />
      <Button {...button} requiresNetwork isPending={isPending} onPress={goOnline} />
    </Card>
  );
}

function BatteryNotice() {
  const navigation = useNavigation();
  const isDismissed = useSelector((state) => state.session.dismissedNotices.includes("battery"));
  if (Platform.OS !== "android" || isDismissed) return null;
  return (
    <Banner
      icon="battery-alert-variant-outline"
      message="Check your battery settings before your first job."
      onPress={() => navigation.navigate("BatteryHelp")}
    />
  );
}
