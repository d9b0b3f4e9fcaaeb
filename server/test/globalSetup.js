import { randomUUID } from "node:crypto";
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from "@kawo/dev/databases.js";
import { ensureSampleTiles } from "@kawo/dev/roads/sampleTiles.js";
import { migrateDatabase } from "../database/migrateDatabase.js";

/** Migrates the template that each test server copies, and returns the function that drops it. */
export default async function createTemplateDatabase() {
  const templateName = `kawo_test_${randomUUID().slice(0, 8)}`;
  await createDatabaseIfMissing(templateName);
  try {
    await Promise.all([migrateDatabase(getDatabaseUrl(templateName)), ensureSampleTiles()]);
  } catch (error) {
    await dropDatabase(templateName);
    throw error;
  }
  process.env.TEMPLATE_DATABASE_NAME = templateName;
  return () => dropDatabase(templateName);
}
