import { optionGroupSchema } from "@kawo/domain";
import { StyleSheet } from "react-native";
import { FormField, IntegerField, useSchemaForm } from "../../../../components/forms/index.js";
import { Sheet } from "../../../../components/layout/index.js";
import { Button, Row, Text } from "../../../../components/ui/index.js";
import { useDialog } from "../../../../context/DialogContext.js";
import { formatOptions } from "../../../../utils/format.js";
import { ChoiceFields, NEW_CHOICE } from "./ChoiceFields.js";

const NEW_GROUP = { name: "", minCount: 0, maxCount: 1, choices: [NEW_CHOICE] };

/** Edits `group`, or a new one when it is undefined. The result reaches the server when the item is saved. */
export function OptionGroupSheet({ group, onSubmit, onRemove, onClose }) {
  const dialog = useDialog();
  const { control, handleSubmit, formState } = useSchemaForm(optionGroupSchema, group ?? NEW_GROUP);

  async function confirmRemove() {
    const question = { title: `Remove ${group.name}?`, message: formatOptions(group.choices), confirmLabel: "Remove" };
    if (await dialog.confirm({ ...question, isDestructive: true })) onRemove();
  }

  return (
    <Sheet
      title={group ? "Edit option group" : "New option group"}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Done" onPress={handleSubmit(onSubmit)} />}
    >
      <FormField control={control} name="name" label="Group name" placeholder="Protein, Size, Extras" />
      <Row style={styles.limits}>
        <IntegerField grow control={control} name="minCount" label="Pick at least" />
        <IntegerField grow control={control} name="maxCount" label="Pick at most" />
      </Row>
      <Text variant="caption">Set “Pick at least” to 0 to make it optional.</Text>
      <ChoiceFields control={control} />
      {group && <Button variant="danger" label="Remove group" onPress={confirmRemove} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  limits: { alignItems: "flex-start" },
});
