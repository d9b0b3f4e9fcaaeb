import { useNavigation } from "@react-navigation/native";
import { Button } from "../ui/index.js";

export function GetHelpButton({ orderId, ...props }) {
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      label="Get Help"
      onPress={() => navigation.navigate("GetHelp", { orderId })}
      {...props}
    />
  );
}
