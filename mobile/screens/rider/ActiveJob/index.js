import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { MapPill } from "../../../components/map/MapPill.js";
import { OrderMapScreen } from "../../../components/map/OrderMapScreen.js";
import { useRiderStatus } from "../../../hooks/rider/useRiderStatus.js";
import { DropoffPanel } from "./components/DropoffPanel.js";
import { LocationWarning } from "./components/LocationWarning.js";
import { PickupPanel } from "./components/PickupPanel.js";

export function ActiveJobScreen({ navigation }) {
  const job = useRiderStatus().data?.job;
  const hasJob = Boolean(job);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!hasJob && isFocused) navigation.goBack();
  }, [hasJob, isFocused, navigation]);

  if (!job) return null;
  const isPickedUp = job.status === "picked_up";
  const pill = isPickedUp ? (
    <MapPill title={`Deliver to ${job.customer.firstName}`} subtitle={job.addressSnapshot.area} />
  ) : (
    <MapPill title={`Pick up at ${job.vendor.name}`} subtitle={job.vendor.addressLine} />
  );

  return (
    <OrderMapScreen key={job.id} order={job} isDark pill={pill}>
      <LocationWarning jobId={job.id} />
      {isPickedUp ? <DropoffPanel job={job} /> : <PickupPanel job={job} />}
    </OrderMapScreen>
  );
}
