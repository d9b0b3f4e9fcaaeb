import { formatNaira } from "@kawo/domain";
import { Badge, ChoiceRow, Column, Row, Text } from "../ui/index.js";

function describeLimits({ minCount, maxCount }) {
  if (minCount === 0) return maxCount === 1 ? "Optional" : `Optional, up to ${maxCount}`;
  return minCount === maxCount ? `Choose ${minCount}` : `Choose ${minCount} to ${maxCount}`;
}

/** One group of an item's options. `choiceIds` holds the selection of all its groups. */
export function OptionGroup({ group, choiceIds, onChange }) {
  const selectedIds = group.choices.map((choice) => choice.id).filter((id) => choiceIds.includes(id));
  const isSingleChoice = group.maxCount === 1;

  function toggleChoice(choiceId) {
    const removedIds = isSingleChoice ? selectedIds : [choiceId];
    const keptIds = choiceIds.filter((id) => !removedIds.includes(id));
    onChange(selectedIds.includes(choiceId) ? keptIds : [...keptIds, choiceId]);
  }

  return (
    <Column>
      <Row spread>
        <Text variant="heading">{group.name}</Text>
        <Badge label={describeLimits(group)} tone={group.minCount > 0 ? "primary" : "neutral"} />
      </Row>
      {group.choices.map((choice) => {
        const isChecked = selectedIds.includes(choice.id);
        return (
          <ChoiceRow
            key={choice.id}
            role={isSingleChoice ? "radio" : "checkbox"}
            title={choice.name}
            detail={choice.priceKobo > 0 ? `+${formatNaira(choice.priceKobo)}` : undefined}
            isChecked={isChecked}
            disabled={!isChecked && !isSingleChoice && selectedIds.length >= group.maxCount}
            onPress={() => toggleChoice(choice.id)}
          />
        );
      })}
    </Column>
  );
}
