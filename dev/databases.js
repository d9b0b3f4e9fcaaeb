import { connectClient } from "@kawo/server/database/connectClient.js";

const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@127.0.0.1:5432/kawo_dev";

/** Returns DATABASE_URL, or the URL of the database `databaseName` on the same server. */
export function getDatabaseUrl(databaseName) {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (databaseName) url.pathname = databaseName;
  return url.href;
}

export function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runAsAdministrator(work) {
  const client = await connectClient(getDatabaseUrl("postgres"));
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseName, templateName = "template1") {
  return runAsAdministrator(async (client) => {
    const { rowCount } = await client.query("SELECT FROM pg_database WHERE datname = $1", [databaseName]);
    if (rowCount > 0) return;
    const [name, template] = [databaseName, templateName].map(client.escapeIdentifier);
    await client.query(`CREATE DATABASE ${name} TEMPLATE ${template}`);
  });
}

export function dropDatabase(databaseName) {
  return runAsAdministrator((client) =>
    client.query(`DROP DATABASE IF EXISTS ${client.escapeIdentifier(databaseName)} WITH (FORCE)`),
  );
}
