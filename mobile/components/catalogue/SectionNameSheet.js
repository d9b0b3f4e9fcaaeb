import { sectionSchema } from "@kawo/domain";
import { useSaveSection } from "../../hooks/vendor/useSections.js";
import { FormField, useSchemaForm } from "../forms/index.js";
import { Sheet } from "../layout/index.js";
import { Button } from "../ui/index.js";

/**
 * Renames `section`, or adds one when it is undefined, then calls `onSave(savedSection)`.
 * `children` are actions that close the sheet, so they are hidden once the name is edited.
 */
export function SectionNameSheet({ section, onSave, onClose, children }) {
  const { control, handleSubmit, setError, formState } = useSchemaForm(sectionSchema, { name: section?.name ?? "" });
  const saveSection = useSaveSection(section?.id, { onDuplicateName: ({ message }) => setError("name", { message }) });
  const submitSection = handleSubmit((values) => saveSection.mutate(values, { onSuccess: onSave }));

  return (
    <Sheet
      title={section ? "Edit section" : "New section"}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save section" requiresNetwork isPending={saveSection.isPending} onPress={submitSection} />}
    >
      <FormField
        control={control}
        name="name"
        label="Section name"
        placeholder="Soups, Drinks, Baby care"
        autoFocus={!section}
      />
      {!formState.isDirty && children}
    </Sheet>
  );
}
