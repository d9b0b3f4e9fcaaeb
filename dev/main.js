import { once } from "node:events";
import { networkInterfaces } from "node:os";
import { SECOND_MS } from "@kawo/domain";
import { readServerConfig } from "@kawo/server/config.js";
import { createDatabase } from "@kawo/server/database/createDatabase.js";
import { migrateDatabase } from "@kawo/server/database/migrateDatabase.js";
import { hasRoadTiles } from "@kawo/server/integrations/valhalla/roadTiles.js";
import { runCommand } from "@kawo/server/scripts/runCommand.js";
import { API_PORT } from "./app/getApiUrl.js";
import { createDevServer } from "./createDevServer.js";
import { createDatabaseIfMissing, getDatabaseName, getDatabaseUrl } from "./databases.js";
import { startFakePaystack } from "./paystack/startFakePaystack.js";
import { ensureSampleTiles } from "./roads/sampleTiles.js";
import { seedDatabase } from "./seed/seedDatabase.js";
import { startSimulator } from "./simulator/startSimulator.js";
import { startExpo } from "./startExpo.js";

const EXPO_PORT = 8081;

/** The address at which a phone on the same network reaches this machine. */
function findLanHost() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === "IPv4" && !internal)?.address ?? "localhost";
}

async function createConfig(publicHost) {
  const config = readServerConfig({ LOG_LEVEL: "warn", ...process.env, DATABASE_URL: getDatabaseUrl() });
  const hasRealRoads = await hasRoadTiles(config.roadTilesDirectory);
  console.log(
    hasRealRoads ? "Using the built road tiles." : "Using the sample roads. `npm run build:roads` builds real ones.",
  );
  return {
    ...config,
    publicApiUrl: `http://${publicHost}:${API_PORT}`,
    roadTilesDirectory: hasRealRoads ? config.roadTilesDirectory : await ensureSampleTiles(),
  };
}

await runCommand(async () => {
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(getDatabaseName(databaseUrl));
  await migrateDatabase(databaseUrl);

  const publicHost = findLanHost();
  const config = await createConfig(publicHost);
  const database = createDatabase(databaseUrl);
  const fakePaystack = await startFakePaystack({ host: config.host, publicHost, refundDelayMs: 20 * SECOND_MS });
  const server = await createDevServer({ config, database, fakePaystack });
  await seedDatabase(server.context);

  const apiUrl = `http://127.0.0.1:${API_PORT}`;
  await server.app.listen({ host: config.host, port: API_PORT });
  server.startBackgroundWork();
  fakePaystack.setWebhookUrl(`${apiUrl}/webhooks/paystack`);
  const stopSimulator = await startSimulator(apiUrl, server.context);

  console.log(`\nOpen Kawo at http://localhost:${EXPO_PORT} in a phone-sized window. Each tab has its own sign-in.`);
  console.log(`The API is at ${apiUrl}. Ctrl-C stops everything.\n`);
  const expo = startExpo(["start", "--port", EXPO_PORT]);
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => expo.kill());
  await once(expo, "exit");

  stopSimulator();
  await server.app.close();
  await Promise.all([database.destroy(), fakePaystack.close()]);
});
