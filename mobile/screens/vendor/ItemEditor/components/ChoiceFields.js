import { MAX_CHOICE_COUNT } from "@kawo/domain";
import { useFieldArray } from "react-hook-form";
import { StyleSheet } from "react-native";
import { FormField, MoneyField } from "../../../../components/forms/index.js";
import { Button, Column, Divider, IconButton, Row } from "../../../../components/ui/index.js";
import { spacing } from "../../../../constants/theme.js";

export const NEW_CHOICE = { name: "", priceKobo: 0 };

export function ChoiceFields({ control }) {
  const { fields, append, remove, swap } = useFieldArray({ control, name: "choices" });
  return (
    <>
      {fields.map((field, index) => (
        <Column key={field.id} gap="sm">
          <Divider />
          <Row gap="sm" style={styles.row}>
            <FormField grow control={control} name={`choices.${index}.name`} label={`Choice ${index + 1}`} />
            <IconButton
              icon="trash-can-outline"
              label={`Remove choice ${index + 1}`}
              disabled={fields.length === 1}
              onPress={() => remove(index)}
              style={styles.button}
            />
          </Row>
          <Row gap="sm" style={styles.row}>
            <MoneyField
              grow
              control={control}
              name={`choices.${index}.priceKobo`}
              label="Extra price"
              aria-label={`Extra price of choice ${index + 1}`}
            />
            <IconButton
              icon="arrow-up"
              label={`Move choice ${index + 1} up`}
              disabled={index === 0}
              onPress={() => swap(index, index - 1)}
              style={styles.button}
            />
          </Row>
        </Column>
      ))}
      {fields.length < MAX_CHOICE_COUNT && (
        <Button variant="secondary" icon="plus" label="Add a choice" onPress={() => append(NEW_CHOICE)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start" },
  // Level with the input, below its label.
  button: { marginTop: spacing.xl },
});
