import { MAX_PROMO_CODE_LENGTH, promoCodeSchema } from "@kawo/domain";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useDispatch } from "react-redux";
import { FieldError, TextField } from "../../../../components/forms/index.js";
import { Button, Card, Row, Text } from "../../../../components/ui/index.js";
import { colors } from "../../../../constants/theme.js";
import { useCart } from "../../../../hooks/customer/useCart.js";
import { cartDetailsChanged } from "../../../../store/cartSlice.js";

export function PromoCodeCard({ problem, isApplied }) {
  const dispatch = useDispatch();
  const { promoCode } = useCart();
  const [text, setText] = useState(promoCode ?? "");
  const applyCode = () => dispatch(cartDetailsChanged({ promoCode: promoCodeSchema.parse(text) || null }));

  return (
    <Card>
      <Row gap="sm" style={styles.row}>
        <TextField
          grow
          label="Promo code"
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={MAX_PROMO_CODE_LENGTH}
          value={text}
          onChangeText={setText}
          onBlur={applyCode}
        />
        <Button variant="secondary" label="Apply" onPress={applyCode} />
      </Row>
      <FieldError message={problem} />
      {isApplied && (
        <Text variant="caption" color={colors.success}>
          Your code is applied.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-end" },
});
