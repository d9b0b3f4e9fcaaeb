import { reasonSchema } from "@kawo/domain";
import { useWatch } from "react-hook-form";
import { Sheet } from "../layout/index.js";
import { Button, Chips, Text } from "../ui/index.js";
import { FormField } from "./FormField.js";
import { useSchemaForm } from "./useSchemaForm.js";

/** Asks why, mutates with `{ reason, ...extraValues }`, and closes when that succeeds. `suggestions` fill the field. */
export function ReasonSheet({
  title,
  message,
  suggestions = [],
  submitLabel,
  isDestructive,
  mutation,
  extraValues,
  onClose,
  children,
}) {
  const { control, handleSubmit, setValue } = useSchemaForm(reasonSchema, { reason: "" });
  const reason = useWatch({ control, name: "reason" });
  const submitReason = handleSubmit((values) => mutation.mutate({ ...values, ...extraValues }, { onSuccess: onClose }));

  return (
    <Sheet
      title={title}
      isDirty={reason !== "" && !suggestions.includes(reason)}
      onClose={onClose}
      footer={
        <Button
          variant={isDestructive ? "danger" : "primary"}
          label={submitLabel}
          requiresNetwork
          isPending={mutation.isPending}
          onPress={submitReason}
        />
      }
    >
      {message && <Text variant="caption">{message}</Text>}
      {suggestions.length > 0 && (
        <Chips
          options={suggestions.map((suggestion) => ({ value: suggestion, label: suggestion }))}
          value={reason}
          onChange={(suggestion) => setValue("reason", suggestion, { shouldValidate: true })}
        />
      )}
      {children}
      <FormField control={control} name="reason" label="Reason" multiline />
    </Sheet>
  );
}
