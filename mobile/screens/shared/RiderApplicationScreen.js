import { riderApplicationSchema } from "@kawo/domain";
import { ChoiceField, CodeField, useSchemaForm } from "../../components/forms/index.js";
import { ApplicationForm, EMPTY_BANK_ACCOUNT } from "../../components/partners/ApplicationForm.js";
import { ApplicationGate } from "../../components/partners/ApplicationGate.js";
import { SectionTitle } from "../../components/ui/index.js";
import { VEHICLE_APPEARANCE } from "../../constants/labels.js";
import { useDiscardGuard } from "../../hooks/shared/useDiscardGuard.js";

const NEW_APPLICATION = { vehicle: "bike", plateNumber: "", licenceNumber: "", bankAccount: EMPTY_BANK_ACCOUNT };

export function RiderApplicationScreen() {
  return <ApplicationGate type="rider" renderForm={(application) => <RiderForm rejectedApplication={application} />} />;
}

function RiderForm({ rejectedApplication }) {
  const form = useSchemaForm(riderApplicationSchema, rejectedApplication ?? NEW_APPLICATION);
  const { control, formState } = form;
  useDiscardGuard(formState.isDirty);

  return (
    <ApplicationForm type="rider" form={form} rejectionReason={rejectedApplication?.statusReason}>
      <SectionTitle>How you deliver</SectionTitle>
      <ChoiceField control={control} name="vehicle" label="Vehicle" appearances={VEHICLE_APPEARANCE} />
      <CodeField control={control} name="plateNumber" label="Plate number" placeholder="KJA 482 QL" />
      <CodeField
        control={control}
        name="licenceNumber"
        label="Licence number"
        hint="On your rider's or driver's licence."
      />
    </ApplicationForm>
  );
}
