import { MAX_PROMO_CODE_LENGTH, promotionSchema } from "@kawo/domain";
import { StyleSheet } from "react-native";
import { CodeField, IntegerField, MoneyField, useSchemaForm } from "../../../components/forms/index.js";
import { Header, Screen, ScrollContent } from "../../../components/layout/index.js";
import { Button, Row, SectionTitle } from "../../../components/ui/index.js";
import { useDiscardGuard } from "../../../hooks/shared/useDiscardGuard.js";
import { useCreatePromotion } from "../../../hooks/vendor/usePromotions.js";
import { formatLagosTime } from "../../../utils/format.js";
import { getServerNow } from "../../../utils/serverClock.js";
import { DateFields } from "./components/DateFields.js";
import { DiscountFields } from "./components/DiscountFields.js";

export function NewPromotionScreen() {
  const createPromotion = useCreatePromotion();
  const form = useSchemaForm(promotionSchema, {
    type: "percent",
    value: null,
    minSubtotalKobo: null,
    code: "",
    startDate: formatLagosTime(getServerNow(), "yyyy-MM-dd"),
    endDate: null,
    maxUseCount: null,
    maxUsesPerCustomer: null,
  });
  const { control, handleSubmit, formState } = form;
  const closeScreen = useDiscardGuard(formState.isDirty);
  const submitPromotion = handleSubmit((promotion) => createPromotion.mutate(promotion, { onSuccess: closeScreen }));

  return (
    <Screen
      header={<Header title="New promotion" subtitle="Your shop pays for the discount" />}
      footer={
        <Button
          label="Create promotion"
          requiresNetwork
          isPending={createPromotion.isPending}
          onPress={submitPromotion}
        />
      }
    >
      <ScrollContent>
        <DiscountFields form={form} />
        <MoneyField control={control} name="minSubtotalKobo" label="Minimum order (optional)" placeholder="None" />
        <CodeField
          control={control}
          name="code"
          label="Code (optional)"
          hint="Without a code, customers get the discount automatically."
          maxLength={MAX_PROMO_CODE_LENGTH}
        />
        <SectionTitle>Dates</SectionTitle>
        <DateFields control={control} />
        <SectionTitle>Limits</SectionTitle>
        <Row style={styles.limits}>
          <IntegerField control={control} name="maxUseCount" label="Total uses" placeholder="No limit" grow />
          <IntegerField
            control={control}
            name="maxUsesPerCustomer"
            label="Uses per customer"
            placeholder="No limit"
            grow
          />
        </Row>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  limits: { alignItems: "flex-start" },
});
