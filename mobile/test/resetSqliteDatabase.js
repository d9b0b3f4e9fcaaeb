import { openDatabaseAsync } from "expo-sqlite";
import initSqlJs from "sql.js";

/** Makes expo-sqlite open an empty database on a real SQLite engine, with the methods that the app calls. */
export async function resetSqliteDatabase() {
  const { Database } = await initSqlJs();
  const database = new Database();
  openDatabaseAsync.mockResolvedValue({
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    async getAllAsync(sql, parameters) {
      const rows = [];
      database.each(sql, parameters, (row) => rows.push(row));
      return rows;
    },
  });
}
