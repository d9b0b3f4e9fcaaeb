import { useState } from "react";
import { useController } from "react-hook-form";
import { SectionNameSheet } from "../../../../components/catalogue/SectionNameSheet.js";
import { FieldError } from "../../../../components/forms/index.js";
import { QueryContent, Sheet } from "../../../../components/layout/index.js";
import { Button, CardList, ChoiceRow, Column, ListRow, Text } from "../../../../components/ui/index.js";
import { useSections } from "../../../../hooks/vendor/useSections.js";

export function SectionField({ control }) {
  const { field, fieldState } = useController({ control, name: "sectionId" });
  const query = useSections();
  const [sheetName, setSheetName] = useState(null);
  const selectedSection = query.data?.find((section) => section.id === field.value);
  const closeSheet = () => setSheetName(null);

  function selectSection(section) {
    field.onChange(section.id);
    closeSheet();
  }

  function renderChoices(sections) {
    if (sections.length === 0)
      return <Text>Sections group your items, such as Soups or Drinks. Add your first one.</Text>;
    return (
      <Column role="radiogroup">
        {sections.map((section) => (
          <ChoiceRow
            key={section.id}
            title={section.name}
            isChecked={section === selectedSection}
            onPress={() => selectSection(section)}
          />
        ))}
      </Column>
    );
  }

  return (
    <Column gap="xs">
      <CardList>
        <ListRow
          icon="format-list-bulleted"
          tone={fieldState.error ? "danger" : "primary"}
          title="Section"
          subtitle={selectedSection?.name ?? "Not chosen yet"}
          onPress={() => setSheetName("choose")}
        />
      </CardList>
      <FieldError message={fieldState.error?.message} />
      {sheetName === "choose" && (
        <Sheet
          title="Choose a section"
          onClose={closeSheet}
          footer={<Button variant="secondary" icon="plus" label="New section" onPress={() => setSheetName("create")} />}
        >
          <QueryContent query={query}>{renderChoices}</QueryContent>
        </Sheet>
      )}
      {sheetName === "create" && <SectionNameSheet onSave={selectSection} onClose={closeSheet} />}
    </Column>
  );
}
