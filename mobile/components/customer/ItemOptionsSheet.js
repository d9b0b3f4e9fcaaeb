import { findOptionGroupError, formatNaira, MAX_LINE_QUANTITY, selectItemOptions } from "@kawo/domain";
import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { colors, radii } from "../../constants/theme.js";
import { useServices } from "../../context/ServicesContext.js";
import { useAddToCart } from "../../hooks/customer/useCart.js";
import { Sheet } from "../layout/index.js";
import { Button, Row, Stepper, Text } from "../ui/index.js";
import { OptionGroup } from "./OptionGroup.js";

export function ItemOptionsSheet({ vendor, item, onClose }) {
  const { apiUrl } = useServices();
  const addToCart = useAddToCart();
  const [choiceIds, setChoiceIds] = useState([]);
  const [quantity, setQuantity] = useState(1);
  const { options, unitPriceKobo } = selectItemOptions(item, choiceIds);
  const problem = item.options.map((group) => findOptionGroupError(group, choiceIds)).find(Boolean);

  async function addLine() {
    if (await addToCart(vendor, { itemId: item.id, name: item.name, unitPriceKobo, quantity, options })) onClose();
  }

  const footer = (
    <>
      {problem && (
        <Text variant="caption" align="center">
          {problem}
        </Text>
      )}
      <Button
        label="Add to cart"
        detail={formatNaira(unitPriceKobo * quantity)}
        disabled={Boolean(problem)}
        onPress={addLine}
      />
    </>
  );

  return (
    <Sheet title={item.name} footer={footer} onClose={onClose}>
      {item.photoUrl && (
        <Image alt="" source={`${apiUrl}${item.photoUrl}/detail`} contentFit="contain" style={styles.photo} />
      )}
      {item.description !== "" && <Text color={colors.secondaryText}>{item.description}</Text>}
      {item.options.map((group) => (
        <OptionGroup key={group.id} group={group} choiceIds={choiceIds} onChange={setChoiceIds} />
      ))}
      <Row spread>
        <Text variant="heading">Quantity</Text>
        <Stepper label="quantity" value={quantity} min={1} max={MAX_LINE_QUANTITY} onChange={setQuantity} />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photo: { height: 140, borderRadius: radii.card, backgroundColor: colors.primaryTint },
});
