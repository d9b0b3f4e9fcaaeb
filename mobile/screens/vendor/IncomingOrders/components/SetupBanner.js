import { useNavigation } from "@react-navigation/native";
import { Banner } from "../../../../components/ui/index.js";

export function SetupBanner({ steps, doneCount }) {
  const navigation = useNavigation();
  return (
    <Banner
      tone="solid"
      icon="store-outline"
      title="Finish setting up your shop"
      message={`${doneCount} of ${steps.length} steps done. Customers can't order yet.`}
      onPress={() => navigation.navigate("Store")}
    />
  );
}
