import { DELIVERY_CODE_LENGTH, formatNaira } from "@kawo/domain";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Banner, Button, ChoiceRow, Column, Text } from "../../../../components/ui/index.js";
import { colors, radii, spacing } from "../../../../constants/theme.js";
import { useRiderMutation } from "../../../../hooks/rider/useRiderStatus.js";
import { joinDetails } from "../../../../utils/format.js";
import { CodeInput } from "./CodeInput.js";
import { FailDeliverySheet } from "./FailDeliverySheet.js";
import { JobToolbar } from "./JobToolbar.js";

export function DropoffPanel({ job }) {
  const successMessage = `Delivered. You earned ${formatNaira(job.riderPayKobo)}.`;
  const deliverOrder = useRiderMutation(`/rider/jobs/${job.id}/deliver`, { successMessage });
  const [deliveryCode, setDeliveryCode] = useState("");
  const [isCashConfirmed, setIsCashConfirmed] = useState(false);
  const [isFailing, setIsFailing] = useState(false);

  const isCashOrder = job.paymentMethod === "cash";
  const directions = joinDetails(job.addressSnapshot.notes, job.deliveryNote);
  const canDeliver =
    deliveryCode.length === DELIVERY_CODE_LENGTH && (isCashConfirmed || !isCashOrder) && !job.isCodeLocked;
  const handover = { deliveryCode, cashCollectedKobo: isCashOrder ? job.totalKobo : null };

  return (
    <>
      <JobToolbar job={job} destination={job.addressSnapshot} />
      <Banner tone="control" icon="sign-direction" title={job.addressSnapshot.line} message={directions} />
      <Text variant="heading">Ask {job.customer.firstName} for the delivery code</Text>
      {job.isCodeLocked ? (
        <Banner
          tone="danger"
          icon="lock-outline"
          title="The code is locked"
          message="Support has been told. Keep the order until they reply."
        />
      ) : (
        <CodeInput value={deliveryCode} onChange={setDeliveryCode} />
      )}
      {isCashOrder ? (
        <ChoiceRow
          role="checkbox"
          title={`I collected ${formatNaira(job.totalKobo)} in cash`}
          isChecked={isCashConfirmed}
          onPress={() => setIsCashConfirmed(!isCashConfirmed)}
          style={styles.cashRow}
        />
      ) : (
        <Banner tone="success" icon="check-circle-outline" title="Already paid. Collect no cash." />
      )}
      <Column>
        <Button
          label="Delivered"
          requiresNetwork
          disabled={!canDeliver}
          isPending={deliverOrder.isPending}
          onPress={() => deliverOrder.mutate(handover)}
        />
        <Button
          variant="plain"
          label="I can't complete this delivery"
          requiresNetwork
          onPress={() => setIsFailing(true)}
        />
      </Column>
      {isFailing && <FailDeliverySheet job={job} onClose={() => setIsFailing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  cashRow: { paddingHorizontal: spacing.lg, borderRadius: radii.inner, backgroundColor: colors.warningTint },
});
