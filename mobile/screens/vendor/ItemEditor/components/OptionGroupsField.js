import { MAX_OPTION_GROUP_COUNT } from "@kawo/domain";
import { useState } from "react";
import { useController } from "react-hook-form";
import { CardList, ListRow, SectionTitle } from "../../../../components/ui/index.js";
import { formatOptions, joinDetails } from "../../../../utils/format.js";
import { OptionGroupSheet } from "./OptionGroupSheet.js";

export function OptionGroupsField({ control }) {
  const { value: groups, onChange } = useController({ control, name: "options" }).field;
  // The index after the last group means a new group.
  const [editedIndex, setEditedIndex] = useState(null);

  function replaceEditedGroup(replacementGroups) {
    onChange([...groups.slice(0, editedIndex), ...replacementGroups, ...groups.slice(editedIndex + 1)]);
    setEditedIndex(null);
  }

  return (
    <>
      <SectionTitle>Options</SectionTitle>
      <CardList>
        {groups.map((group, index) => (
          <ListRow
            key={index}
            title={group.name}
            subtitle={joinDetails(group.minCount > 0 ? "Required" : "Optional", formatOptions(group.choices))}
            onPress={() => setEditedIndex(index)}
          />
        ))}
        {groups.length < MAX_OPTION_GROUP_COUNT && (
          <ListRow
            icon="plus"
            title="Add an option group"
            subtitle={groups.length === 0 && "Sizes, flavours or extras"}
            onPress={() => setEditedIndex(groups.length)}
          />
        )}
      </CardList>
      {editedIndex !== null && (
        <OptionGroupSheet
          group={groups[editedIndex]}
          onSubmit={(group) => replaceEditedGroup([group])}
          onRemove={() => replaceEditedGroup([])}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
