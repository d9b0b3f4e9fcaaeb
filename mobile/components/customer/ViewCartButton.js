import { calculateSubtotalKobo, formatNaira } from "@kawo/domain";
import { useNavigation } from "@react-navigation/native";
import { useCart } from "../../hooks/customer/useCart.js";
import { formatItemCount } from "../../utils/orderLines.js";
import { Button } from "../ui/index.js";

export function ViewCartButton() {
  const navigation = useNavigation();
  const { lines } = useCart();
  return (
    <Button
      label={`View cart · ${formatItemCount(lines)}`}
      detail={formatNaira(calculateSubtotalKobo(lines))}
      onPress={() => navigation.navigate("Cart", undefined, { pop: true })}
    />
  );
}
