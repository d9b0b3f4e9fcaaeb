import { readProductionConfig } from "./config.js";
import { createServer } from "./createServer.js";
import { createDatabase } from "./database/createDatabase.js";
import { migrateDatabase } from "./database/migrateDatabase.js";
import { createGoogleVerifier } from "./integrations/google/createGoogleVerifier.js";
import { createPaystackClient } from "./integrations/paystack/createPaystackClient.js";
import { createRouter } from "./integrations/valhalla/createRouter.js";
import { runServer } from "./runServer.js";
import { runCommand } from "./scripts/runCommand.js";
import { systemClock } from "./systemClock.js";

await runCommand(async () => {
  const config = readProductionConfig(process.env);
  const services = {
    clock: systemClock,
    googleVerifier: createGoogleVerifier(config.google),
    paystack: createPaystackClient(config.paystack),
    router: await createRouter({ tilesDirectory: config.roadTilesDirectory }),
  };

  await migrateDatabase(config.databaseUrl);
  const database = createDatabase(config.databaseUrl);
  await runServer(await createServer({ config, database, services }));
});
