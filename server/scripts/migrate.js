import { readDatabaseUrl } from "../config.js";
import { migrateDatabase } from "../database/migrateDatabase.js";
import { runCommand } from "./runCommand.js";

await runCommand(async () => {
  const migrationNames = await migrateDatabase(readDatabaseUrl(process.env));
  console.log(migrationNames.length > 0 ? `Applied ${migrationNames.join(", ")}.` : "The database is up to date.");
});
