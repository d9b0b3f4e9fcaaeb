import { vendorAddressChangeSchema } from "@kawo/domain";
import { FormField, useSchemaForm } from "../../components/forms/index.js";
import { Header, Screen, ScrollContent } from "../../components/layout/index.js";
import { PinPicker } from "../../components/map/PinPicker.js";
import { PinRow } from "../../components/map/PinRow.js";
import { usePinField } from "../../components/map/usePinField.js";
import { Button } from "../../components/ui/index.js";
import { useDiscardGuard } from "../../hooks/shared/useDiscardGuard.js";
import { usePartnerAction } from "../../hooks/support/usePartners.js";

/** Changes where riders collect the orders of `route.params.vendor`. */
export function VendorAddressScreen({ route }) {
  const { id, name, lat, lng, area, addressLine } = route.params.vendor;
  const changeAddress = usePartnerAction(id, "address");
  const form = useSchemaForm(vendorAddressChangeSchema, { lat, lng, addressLine, reason: "" });
  const pinField = usePinField({ form, lineField: "addressLine", initialPin: { lat, lng, area } });
  const closeScreen = useDiscardGuard(form.formState.isDirty);
  const submitChange = form.handleSubmit((change) => changeAddress.mutate(change, { onSuccess: closeScreen }));

  if (pinField.isPicking) return <PinPicker title={name} {...pinField.pickerProps} />;

  return (
    <Screen
      header={<Header title="Shop address" subtitle={name} />}
      footer={
        <Button label="Save address" requiresNetwork isPending={changeAddress.isPending} onPress={submitChange} />
      }
    >
      <ScrollContent>
        <PinRow pinField={pinField} />
        <FormField control={form.control} name="addressLine" label="Number and street" />
        <FormField control={form.control} name="reason" label="Reason" hint="Only support sees this." multiline />
      </ScrollContent>
    </Screen>
  );
}
