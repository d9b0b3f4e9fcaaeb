import { staffMemberSchema } from "@kawo/domain";
import { FormField, useSchemaForm } from "../../../../components/forms/index.js";
import { Sheet } from "../../../../components/layout/index.js";
import { Button } from "../../../../components/ui/index.js";
import { useAddStaffMember } from "../../../../hooks/vendor/useStaff.js";

export function AddStaffSheet({ onClose }) {
  const addMember = useAddStaffMember();
  const { control, handleSubmit, formState } = useSchemaForm(staffMemberSchema, { email: "" });
  const submitMember = handleSubmit((member) => addMember.mutate(member, { onSuccess: onClose }));

  return (
    <Sheet
      title="Add staff"
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Add to shop" requiresNetwork isPending={addMember.isPending} onPress={submitMember} />}
    >
      <FormField
        control={control}
        name="email"
        label="Their email"
        hint="The Google account that they already use to sign in to Kawo."
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Sheet>
  );
}
