import { readProductionConfig } from "./config.js";
import { createServer } from "./createServer.js";
import { createDatabase } from "./database/createDatabase.js";
import { migrateDatabase } from "./database/migrateDatabase.js";
import { createGoogleVerifier } from "./integrations/google/createGoogleVerifier.js";
import { createPaystackClient } from "./integrations/paystack/createPaystackClient.js";
import { createRouter } from "./integrations/valhalla/createRouter.js";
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
  const server = await createServer({ config, database, services });
  await server.app.listen({ host: config.host, port: config.port });
  await server.startBackgroundWork();

  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.once(signal, async () => {
      await server.app.close();
      await database.destroy();
    });
  }
});
