import { sql } from "kysely";

/** Every column that can hold text, JSON or a coordinate, except those of the public place list. */
async function listSearchableColumns(database) {
  const { rows } = await sql`
    select table_schema, table_name, column_name from information_schema.columns
    where table_schema not in ('pg_catalog', 'information_schema')
      and table_name not like 'place%'
      and data_type in ('text', 'character varying', 'json', 'jsonb', 'ARRAY', 'double precision')
    order by table_name, column_name`.execute(database);
  return rows;
}

/** Returns "table.column" for each column in the database with a value that contains one of `texts`, in any case. */
export async function findColumnsContaining({ database }, texts) {
  const patterns = texts.map((text) => `%${text}%`);
  const columnNames = [];
  for (const { tableSchema, tableName, columnName } of await listSearchableColumns(database)) {
    const { rows } = await sql`
      select from ${sql.id(tableSchema, tableName)}
      where ${sql.id(columnName)}::text ilike any(${patterns}) limit 1`.execute(database);
    if (rows.length > 0) columnNames.push(`${tableName}.${columnName}`);
  }
  return columnNames;
}
