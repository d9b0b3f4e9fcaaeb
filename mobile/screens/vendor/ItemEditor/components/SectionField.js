import { useImperativeHandle, useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { SectionNameSheet } from "../../../../components/catalogue/SectionNameSheet.js";
import { FieldError } from "../../../../components/forms/index.js";
import { QueryContent, Sheet } from "../../../../components/layout/index.js";
import { CardList, ChoiceRow, Column, IconButton, ListRow, Row } from "../../../../components/ui/index.js";
import { useSections } from "../../../../hooks/vendor/useSections.js";

export function SectionField({ control }) {
  const { field, fieldState } = useController({ control, name: "sectionId" });
  const { ref, value: sectionId, onChange } = field;
  const query = useSections();
  const [sheetName, setSheetName] = useState(null);
  const selectedSection = query.data?.find((section) => section.id === sectionId);
  const openSheet = () => setSheetName(query.data?.length === 0 ? "create" : "choose");
  const closeSheet = () => setSheetName(null);

  // The form focuses its first invalid field, so saving without a section asks for one.
  useImperativeHandle(ref, () => ({ focus: openSheet }));

  function selectSection(section) {
    onChange(section.id);
    closeSheet();
  }

  function renderChoice(section) {
    return (
      <ChoiceRow
        key={section.id}
        title={section.name}
        isChecked={section.id === sectionId}
        onPress={() => selectSection(section)}
      />
    );
  }

  return (
    <Column gap="xs">
      <CardList>
        <Row gap="sm">
          <ListRow
            title="Section"
            subtitle={selectedSection?.name ?? "Not chosen yet"}
            onPress={openSheet}
            style={styles.selection}
          />
          <IconButton icon="plus" tone="primary" label="New section" onPress={() => setSheetName("create")} />
        </Row>
      </CardList>
      <FieldError message={fieldState.error?.message} />
      {sheetName === "choose" && (
        <Sheet title="Choose a section" onClose={closeSheet}>
          <QueryContent query={query}>
            {(sections) => <Column role="radiogroup">{sections.map(renderChoice)}</Column>}
          </QueryContent>
        </Sheet>
      )}
      {sheetName === "create" && <SectionNameSheet onSave={selectSection} onClose={closeSheet} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  selection: { flex: 1 },
});
