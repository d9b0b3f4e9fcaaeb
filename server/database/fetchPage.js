import { sql } from "kysely";
import { RequestError } from "../http/errors.js";

const DEFAULT_PAGE_SIZE = 20;

export function encodeCursor(row, sortKeys) {
  return Buffer.from(JSON.stringify(sortKeys.map((key) => row[key]))).toString("base64url");
}

export function decodeCursor(cursor, sortKeys) {
  try {
    const values = JSON.parse(Buffer.from(cursor, "base64url"));
    return sortKeys.map((key, index) => values[index].toString());
  } catch {
    throw new RequestError(400, "invalid_cursor", "That page no longer exists. Refresh the list.");
  }
}

/** Selects, as table `page`, the rows of `query` that follow `cursor`. */
function selectRowsAfterCursor(database, query, { sortKeys, direction, cursor }) {
  let pageQuery = database.selectFrom(query.as("page")).selectAll("page");
  for (const key of sortKeys) pageQuery = pageQuery.orderBy(`page.${key}`, direction);
  if (!cursor) return pageQuery;

  const columns = sql.join(sortKeys.map((key) => sql.ref(`page.${key}`)));
  const values = sql.join(decodeCursor(cursor, sortKeys));
  return pageQuery.where(sql`(${columns})`, direction === "asc" ? ">" : "<", sql`(${values})`);
}

/**
 * Returns `{ rows, nextCursor }`. `sortKeys` name non-null columns that `query` selects and that are unique together.
 */
export async function fetchPage(
  database,
  query,
  { sortKeys, direction = "desc", cursor, pageSize = DEFAULT_PAGE_SIZE },
) {
  const rows = await selectRowsAfterCursor(database, query, { sortKeys, direction, cursor })
    .limit(pageSize + 1)
    .execute();
  const nextCursor = rows.length > pageSize ? encodeCursor(rows[pageSize - 1], sortKeys) : null;
  return { rows: rows.slice(0, pageSize), nextCursor };
}
