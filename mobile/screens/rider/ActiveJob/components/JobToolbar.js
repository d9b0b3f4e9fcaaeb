import { useNavigation } from "@react-navigation/native";
import { openURL } from "expo-linking";
import { Button, IconButton, Row } from "../../../../components/ui/index.js";
import { useMaskedCall } from "../../../../hooks/shared/useMaskedCall.js";

function openDirections({ lat, lng }) {
  return openURL(`https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}&travelmode=driving`);
}

export function JobToolbar({ job, destination }) {
  const navigation = useNavigation();
  const callCustomer = useMaskedCall(job.id);
  return (
    <Row gap="sm">
      <Button
        variant="secondary"
        icon="navigation-variant-outline"
        label="Open in Maps"
        grow
        onPress={() => openDirections(destination)}
      />
      <IconButton
        icon="phone"
        label="Call customer"
        requiresNetwork
        disabled={callCustomer.isPending}
        onPress={() => callCustomer.mutate()}
      />
      <IconButton icon="headset" label="Get Help" onPress={() => navigation.navigate("GetHelp", { orderId: job.id })} />
    </Row>
  );
}
