import { openDatabaseAsync } from "expo-sqlite";

const DATABASE_NAME = "offline-cache.db";
const MAX_ENTRY_COUNT = 200;

const CREATE_SCHEMA_SQL = `
  PRAGMA secure_delete = ON;
  CREATE TABLE IF NOT EXISTS cache_entries (
    write_sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    user_id TEXT NOT NULL,
    key TEXT NOT NULL,
    value TEXT NOT NULL,
    UNIQUE (user_id, key)
  );`;
const SELECT_SQL = "SELECT key, value FROM cache_entries WHERE user_id = ? ORDER BY write_sequence";
// REPLACE inserts a new row, so a rewritten entry takes the highest write_sequence.
const WRITE_SQL = "REPLACE INTO cache_entries (user_id, key, value) VALUES (?, ?, ?)";
const EVICT_SQL = `
  DELETE FROM cache_entries
  WHERE write_sequence NOT IN (SELECT write_sequence FROM cache_entries ORDER BY write_sequence DESC LIMIT ?)`;

/** Stores JSON values by user and key. */
export function createOfflineCache() {
  let database = null;
  let queueTail = Promise.resolve();

  // expo-sqlite can interleave concurrent statements, which would let an earlier write outlast `clear`.
  function enqueueOperation(operation) {
    const result = queueTail.then(async () => {
      database ??= await openDatabase();
      return operation();
    });
    queueTail = Promise.allSettled([result]);
    return result;
  }

  return {
    async readEntries(userId) {
      const rows = await enqueueOperation(() => database.getAllAsync(SELECT_SQL, [userId]));
      return rows.map((row) => ({ key: row.key, value: JSON.parse(row.value) }));
    },
    async writeEntry(userId, key, value) {
      await enqueueOperation(async () => {
        await database.runAsync(WRITE_SQL, [userId, key, JSON.stringify(value)]);
        await database.runAsync(EVICT_SQL, [MAX_ENTRY_COUNT]);
      });
    },
    async clear() {
      await enqueueOperation(() => database.execAsync("DELETE FROM cache_entries"));
    },
  };
}

async function openDatabase() {
  const database = await openDatabaseAsync(DATABASE_NAME);
  await database.execAsync(CREATE_SCHEMA_SQL);
  return database;
}
