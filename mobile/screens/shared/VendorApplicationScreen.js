import { formatPhoneNumber, vendorApplicationSchema } from "@kawo/domain";
import { useWatch } from "react-hook-form";
import { ChoiceField, CodeField, FormField, useSchemaForm } from "../../components/forms/index.js";
import { PinPicker } from "../../components/map/PinPicker.js";
import { PinRow } from "../../components/map/PinRow.js";
import { usePinField } from "../../components/map/usePinField.js";
import { ApplicationForm, EMPTY_BANK_ACCOUNT } from "../../components/partners/ApplicationForm.js";
import { ApplicationGate } from "../../components/partners/ApplicationGate.js";
import { SectionTitle } from "../../components/ui/index.js";
import { CATEGORY_APPEARANCE } from "../../constants/labels.js";
import { useUser } from "../../hooks/shared/useAccount.js";
import { useDiscardGuard } from "../../hooks/shared/useDiscardGuard.js";

const NEW_APPLICATION = {
  name: "",
  category: "restaurant",
  addressLine: "",
  cacNumber: "",
  licenceNumber: "",
  bankAccount: EMPTY_BANK_ACCOUNT,
};

const PIN_PLACEHOLDER = { title: "Place your shop on the map", subtitle: "Riders pick up from this spot." };

export function VendorApplicationScreen() {
  return (
    <ApplicationGate type="vendor" renderForm={(application) => <VendorForm rejectedApplication={application} />} />
  );
}

function VendorForm({ rejectedApplication }) {
  const user = useUser();
  const phone = formatPhoneNumber(rejectedApplication?.phone ?? user.phone);
  const form = useSchemaForm(vendorApplicationSchema, { ...NEW_APPLICATION, ...rejectedApplication, phone });
  const { control, formState } = form;
  const category = useWatch({ control, name: "category" });
  const pinField = usePinField({ form, lineField: "addressLine", initialPin: rejectedApplication });
  useDiscardGuard(formState.isDirty);

  // The form scrolls to an invalid text field by itself, but not to the pin's row.
  function showPinError(errors) {
    if (Object.keys(errors).every((name) => name === "lat" || name === "lng")) pinField.openPicker();
  }

  if (pinField.isPicking) return <PinPicker title="Where is your shop?" {...pinField.pickerProps} />;

  return (
    <ApplicationForm
      type="vendor"
      form={form}
      rejectionReason={rejectedApplication?.statusReason}
      onInvalid={showPinError}
    >
      <SectionTitle>Your shop</SectionTitle>
      <FormField control={control} name="name" label="Shop name" autoCapitalize="words" />
      <ChoiceField control={control} name="category" label="Kind of shop" appearances={CATEGORY_APPEARANCE} />
      <PinRow pinField={pinField} placeholder={PIN_PLACEHOLDER} />
      <FormField control={control} name="addressLine" label="Shop address" autoComplete="street-address" />
      <FormField control={control} name="phone" label="Shop phone number" inputMode="tel" autoComplete="tel" />
      <SectionTitle>Registration</SectionTitle>
      <CodeField control={control} name="cacNumber" label="CAC number" placeholder="RC 1234567 or BN 1234567" />
      {category === "pharmacy" && (
        <CodeField
          control={control}
          name="licenceNumber"
          label="Pharmacy licence number"
          hint="Pharmacies on Kawo list over-the-counter items only."
        />
      )}
    </ApplicationForm>
  );
}
