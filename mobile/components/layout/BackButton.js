import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useHardwareBack } from "../../hooks/shared/useHardwareBack.js";
import { IconButton } from "../ui/index.js";

/** Goes back one screen. For a step inside a screen, `onPress` replaces that, and Android's back button too. */
export function BackButton({ onPress, ...props }) {
  const navigation = useNavigation();
  useHardwareBack(useIsFocused() ? onPress : undefined);
  return (
    <IconButton
      icon="arrow-left"
      tone="dark"
      label="Back"
      onPress={onPress ?? (() => navigation.goBack())}
      {...props}
    />
  );
}
