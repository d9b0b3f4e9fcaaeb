import { useNavigation } from "@react-navigation/native";
import { Button, Card, RouteRail, Text } from "../../../../components/ui/index.js";

export function CurrentJobCard({ job }) {
  const navigation = useNavigation();
  return (
    <Card>
      <Text variant="title">You are on a job</Text>
      <RouteRail
        pickup={{ caption: "Pick up", title: job.vendor.name }}
        dropoff={{ caption: "Drop off", title: job.addressSnapshot.line }}
      />
      <Button label="Open the job" onPress={() => navigation.navigate("ActiveJob")} />
    </Card>
  );
}
