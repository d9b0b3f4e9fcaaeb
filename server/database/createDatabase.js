import { CamelCasePlugin, Kysely, PostgresDialect } from "kysely";
import pg from "pg";
import { connectClient } from "./connectClient.js";

const CONNECTION_TIMEOUT_MS = 10_000;

// Amounts, counts and their sums stay far below Number.MAX_SAFE_INTEGER.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

// A lost connection fails its running query and is replaced. Without a listener it would also end the process.
function ignoreConnectionError() {}

export function createPool(databaseUrl, maxConnectionCount) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnectionCount,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    // The defaults suit spinning disks and long reports. These queries are short index lookups.
    options: "-c random_page_cost=1.1 -c jit=off",
    types,
  });
  pool.on("error", ignoreConnectionError);
  pool.on("connect", (client) => client.on("error", ignoreConnectionError));
  return pool;
}

export function createDatabase(databaseUrl, { maxConnectionCount = 10 } = {}) {
  return new Kysely({
    dialect: new PostgresDialect({ pool: createPool(databaseUrl, maxConnectionCount) }),
    plugins: [new CamelCasePlugin()],
  });
}

/** Returns the database after one test connection, so that a wrong `databaseUrl` fails with connectClient's message. */
export async function connectDatabase(databaseUrl) {
  const client = await connectClient(databaseUrl);
  await client.end();
  return createDatabase(databaseUrl);
}
