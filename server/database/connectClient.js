import pg from "pg";

/** Opens one connection. A failure names the server and the database, without the password. */
export async function connectClient(databaseUrl) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    return client;
  } catch (error) {
    const address = `${client.host}:${client.port}/${client.database}`;
    throw new Error(`Cannot connect to PostgreSQL at ${address} (DATABASE_URL): ${error.message || error.code}`);
  }
}
