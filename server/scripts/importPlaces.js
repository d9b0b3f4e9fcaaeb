import { readDatabaseUrl } from "../config.js";
import { createDatabase } from "../database/createDatabase.js";
import { migrateDatabase } from "../database/migrateDatabase.js";
import { importPlaces } from "../modules/geocoding/importPlaces.js";
import { runCommand } from "./runCommand.js";

await runCommand(async () => {
  const extractPath = process.argv[2];
  if (!extractPath) throw new Error("Usage: npm run import:places -- <extract.osm.pbf>");

  const databaseUrl = readDatabaseUrl(process.env);
  await migrateDatabase(databaseUrl);

  const database = createDatabase(databaseUrl);
  const { placeCount } = await importPlaces(database, extractPath);
  await database.destroy();
  console.log(`Imported ${placeCount} places from ${extractPath}.`);
});
