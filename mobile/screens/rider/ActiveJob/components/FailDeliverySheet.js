import { useState } from "react";
import { ReasonSheet } from "../../../../components/forms/index.js";
import { ChoiceRow } from "../../../../components/ui/index.js";
import { useRiderMutation } from "../../../../hooks/rider/useRiderStatus.js";

export function FailDeliverySheet({ job, onClose }) {
  const failDelivery = useRiderMutation(`/rider/jobs/${job.id}/fail`, { successMessage: "Support has been told" });
  const [isCashRefused, setIsCashRefused] = useState(false);
  return (
    <ReasonSheet
      title="Why can't you deliver?"
      message="This ends the job. Keep the order, and ask support what to do with it."
      suggestions={["The customer isn't answering", "The address is wrong", "The order is damaged"]}
      submitLabel="End the job"
      isDestructive
      mutation={failDelivery}
      extraValues={{ isCashRefused }}
      onClose={onClose}
    >
      {job.paymentMethod === "cash" && (
        <ChoiceRow
          role="checkbox"
          title="The customer refused to pay"
          isChecked={isCashRefused}
          onPress={() => setIsCashRefused(!isCashRefused)}
        />
      )}
    </ReasonSheet>
  );
}
