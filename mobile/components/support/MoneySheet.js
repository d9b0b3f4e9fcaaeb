import { useFormState } from "react-hook-form";
import { useDialog } from "../../context/DialogContext.js";
import { FormField } from "../forms/index.js";
import { Sheet } from "../layout/index.js";
import { Button } from "../ui/index.js";

/**
 * A form that moves money: its fields, a reason when `needsReason`, and a confirmation before the mutation.
 * `createConfirmation(values)` returns the dialog's `{ title, message, confirmLabel? }`.
 */
export function MoneySheet({
  title,
  submitLabel,
  form,
  mutation,
  createConfirmation,
  needsReason = true,
  onClose,
  children,
}) {
  const { control, handleSubmit } = form;
  const dialog = useDialog();
  const { isDirty, isSubmitting } = useFormState({ control });

  const submitForm = handleSubmit(async (values) => {
    const isConfirmed = await dialog.confirm({ confirmLabel: "Confirm", ...createConfirmation(values) });
    if (isConfirmed) mutation.mutate(values, { onSuccess: onClose });
  });

  return (
    <Sheet
      title={title}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <Button
          label={submitLabel}
          requiresNetwork
          disabled={isSubmitting}
          isPending={mutation.isPending}
          onPress={submitForm}
        />
      }
    >
      {children}
      {needsReason && (
        <FormField control={control} name="reason" label="Reason" hint="Only support sees this." multiline />
      )}
    </Sheet>
  );
}
