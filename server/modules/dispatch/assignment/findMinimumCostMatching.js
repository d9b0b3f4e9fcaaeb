import { munkres } from "munkres";

// Exceeds any sum of real costs, so the solver matches as many pairs as it can before it minimises their cost.
const MISSING_PAIR_COST = 1e9;

function indexUniqueValues(values) {
  return new Map([...new Set(values)].map((value, index) => [value, index]));
}

/** Returns the cheapest of the largest subsets of `[{ order, rider, cost }]` in which no order or rider repeats. */
export function findMinimumCostMatching(pairs) {
  const rowsByOrder = indexUniqueValues(pairs.map((pair) => pair.order));
  const columnsByRider = indexUniqueValues(pairs.map((pair) => pair.rider));

  const pairMatrix = Array.from(rowsByOrder, () => new Array(columnsByRider.size).fill(null));
  for (const pair of pairs) {
    pairMatrix[rowsByOrder.get(pair.order)][columnsByRider.get(pair.rider)] = pair;
  }

  const costMatrix = pairMatrix.map((row) => row.map((pair) => pair?.cost ?? MISSING_PAIR_COST));
  return munkres(costMatrix)
    .map(([row, column]) => pairMatrix[row][column])
    .filter((pair) => pair !== null);
}
