import { sumBy } from "./numbers.js";

/** Returns what the customer must change in one option group, or null when `choiceIds` satisfies it. */
export function findOptionGroupError(group, choiceIds) {
  const selectedCount = group.choices.filter((choice) => choiceIds.includes(choice.id)).length;
  if (selectedCount < group.minCount) return `Choose at least ${group.minCount} from ${group.name}.`;
  if (selectedCount > group.maxCount) return `Choose at most ${group.maxCount} from ${group.name}.`;
  return null;
}

/**
 * Applies `choiceIds` to an item. `isValid` is false when an id is unknown or repeated, or a group's
 * minimum or maximum is not met.
 */
export function selectItemOptions(item, choiceIds) {
  const options = item.options.flatMap((group) =>
    group.choices
      .filter((choice) => choiceIds.includes(choice.id))
      .map((choice) => ({ choiceId: choice.id, name: choice.name, priceKobo: choice.priceKobo })),
  );
  return {
    options,
    unitPriceKobo: item.priceKobo + sumBy(options, (option) => option.priceKobo),
    isValid:
      options.length === choiceIds.length && item.options.every((group) => !findOptionGroupError(group, choiceIds)),
  };
}
