import { sql } from "kysely";

/** SQL condition: the `search_text` column named by `column` contains every word of `query`. */
export function matchSearchText(column, query) {
  const words = query.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}'’]*/gu);
  if (!words) return sql`false`;
  const conditions = words.map(
    (word) => sql`${sql.ref(column)} like '%' || nullif(trim(to_search_text(${word})), '') || '%'`,
  );
  return sql`(${sql.join(conditions, sql` and `)})`;
}
