import path from "node:path";
import { runner } from "node-pg-migrate";
import { syncBundledPlaces } from "../modules/geocoding/syncBundledPlaces.js";
import { connectClient } from "./connectClient.js";
import { createDatabase } from "./createDatabase.js";

/** Applies pending migrations, loads the bundled places, and returns the applied migrations' names. */
export async function migrateDatabase(databaseUrl) {
  const client = await connectClient(databaseUrl);
  const database = createDatabase(databaseUrl);
  try {
    const migrations = await runner({
      dbClient: client,
      dir: path.join(import.meta.dirname, "migrations"),
      direction: "up",
      migrationsTable: "migrations",
      advisoryLockMode: "wait",
      log: () => {},
    });
    await syncBundledPlaces(database);
    return migrations.map((migration) => migration.name);
  } finally {
    await Promise.all([client.end(), database.destroy()]);
  }
}
