import { sql } from "kysely";

const createPlaceholder = (placeholderName) => sql.val({ placeholderName });

/**
 * For the few queries that run hundreds of times a second, where building the SQL costs as much as running it.
 * `buildQuery(database, parameter)` is called once, and marks each changing value as `parameter(name)`.
 * Returns `executeQuery(database, valuesByName)`, which resolves with the rows.
 */
export function prepareQuery(buildQuery) {
  let compiledQuery;
  return async function executeQuery(database, valuesByName) {
    compiledQuery ??= buildQuery(database, createPlaceholder).compile();
    const parameters = compiledQuery.parameters.map((value) =>
      value?.placeholderName ? valuesByName[value.placeholderName] : value,
    );
    const { rows } = await database.executeQuery({ ...compiledQuery, parameters });
    return rows;
  };
}
