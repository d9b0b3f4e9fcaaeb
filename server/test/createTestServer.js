import { randomUUID } from "node:crypto";
import { createDevServer } from "@kawo/dev/createDevServer.js";
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from "@kawo/dev/databases.js";
import { startFakePaystack } from "@kawo/dev/paystack/startFakePaystack.js";
import { ensureSampleTiles } from "@kawo/dev/roads/sampleTiles.js";
import { add } from "date-fns/add";
import { sql } from "kysely";
import { readServerConfig } from "../config.js";
import { createDatabase } from "../database/createDatabase.js";
import { PERIODIC_TASKS } from "../jobs/periodicTasks.js";
import { runQueuedJobs } from "../jobs/runQueuedJobs.js";
import { createTestClock } from "./createTestClock.js";

// deadlock_detected and foreign_key_violation.
const CONFLICT_ERROR_CODES = ["40P01", "23503"];

/** Creates an empty, migrated database and returns its name. */
export async function copyTemplateDatabase() {
  const databaseName = `${process.env.TEMPLATE_DATABASE_NAME}_${randomUUID().slice(0, 8)}`;
  await createDatabaseIfMissing(databaseName, process.env.TEMPLATE_DATABASE_NAME);
  return databaseName;
}

/** One DELETE statement, whose foreign keys are checked at its end, is many times quicker than TRUNCATE. */
async function emptyTables(database) {
  const { rows } = await sql`
    select tablename from pg_tables
    where schemaname = 'public' and tablename !~ '^(migrations|ledger_entries|place)'`.execute(database);
  const deletions = rows.map(
    ({ tablename }) => sql`${sql.id(`deleted_${tablename}`)} as (delete from ${sql.table(tablename)})`,
  );
  try {
    await sql`truncate ledger_entries; with ${sql.join(deletions)} delete from pgboss.job`.execute(database);
  } catch (error) {
    // A request from a page that has just closed may still have been running.
    if (!CONFLICT_ERROR_CODES.includes(error.code)) throw error;
    await emptyTables(database);
  }
}

/**
 * Starts the real server on its own database, with the fake Paystack and a clock that tests move.
 * Nothing runs in the background: `advanceClock` and `runQueuedJobs` do that work.
 * `environment` overrides settings, and `registerRoutes(app)` adds routes.
 */
export async function createTestServer({ environment, isRealTime = false, registerRoutes } = {}) {
  const databaseName = await copyTemplateDatabase();
  const config = readServerConfig({
    DATABASE_URL: getDatabaseUrl(databaseName),
    LOG_LEVEL: "error",
    ROAD_TILES_DIRECTORY: await ensureSampleTiles(),
    RATE_LIMIT_PER_MINUTE: "100000",
    ...environment,
  });
  const database = createDatabase(config.databaseUrl, { maxConnectionCount: 6 });
  const clock = createTestClock({ isRealTime });
  const fakePaystack = await startFakePaystack();
  const server = { database, clock, fakePaystack, sockets: [] };

  async function listen(port) {
    const { app, context } = await createDevServer({ config, database, fakePaystack, serviceOverrides: { clock } });
    await registerRoutes?.(app);
    config.publicApiUrl = await app.listen({ host: "127.0.0.1", port });
    fakePaystack.setWebhookUrl(`${config.publicApiUrl}/webhooks/paystack`);
    Object.assign(server, { app, context, url: config.publicApiUrl });
  }

  function closeSockets() {
    for (const socket of server.sockets.splice(0)) socket.close();
  }

  server.runPeriodicTasks = async () => {
    for (const task of PERIODIC_TASKS) await task.run(server.context);
  };

  /** Moves the clock by a date-fns duration such as `{ minutes: 5 }`, then runs every periodic task once. */
  server.advanceClock = async (duration) => {
    clock.setTime(add(clock.now(), duration));
    await server.runPeriodicTasks();
  };

  /** Runs every queued job once, without waiting for retry delays. */
  server.runQueuedJobs = () => runQueuedJobs(server.context, { batchSize: 100, ignoreStartAfter: true });

  server.restart = async () => {
    await server.app.close();
    await listen(Number(new URL(server.url).port));
  };

  server.reset = async () => {
    closeSockets();
    fakePaystack.reset();
    clock.reset();
    server.context.travelCache.clear();
    await emptyTables(database);
  };

  server.close = async () => {
    closeSockets();
    await server.app.close();
    await Promise.all([database.destroy(), fakePaystack.close()]);
    await dropDatabase(databaseName);
  };

  await listen(0);
  return server;
}
