import { registerAccessControl } from "./http/accessControl.js";
import { createHttpApp } from "./http/createHttpApp.js";
import { registerHealthRoute } from "./http/healthRoute.js";
import { createJobQueue } from "./jobs/createJobQueue.js";
import { startPeriodicTasks } from "./jobs/periodicTasks.js";
import { registerModuleRoutes } from "./modules/routes.js";
import { createDeliveryStore } from "./modules/tracking/createDeliveryStore.js";
import { createTravelCache } from "./modules/tracking/getTravelEstimates.js";
import { createRealtime } from "./realtime/createRealtime.js";
import { registerSocketHandlers } from "./realtime/socketHandlers.js";

/**
 * Builds the server without listening. `services` is `{ clock, googleVerifier, paystack, router }`.
 * Every use case takes the returned `context` as its first argument. `app.close()` drains and stops everything
 * except `database`, which belongs to the caller.
 */
export async function createServer({ config, database, services }) {
  const app = await createHttpApp(config, services.clock);
  const jobQueue = await createJobQueue(config.databaseUrl, app.log);
  const realtime = createRealtime(app.server, config.databaseUrl, app.log);
  const context = {
    ...services,
    config,
    database,
    logger: app.log,
    jobQueue,
    realtime,
    travelCache: createTravelCache(),
    deliveryStore: createDeliveryStore(database),
  };

  registerAccessControl(app, context);
  registerHealthRoute(app, context);
  registerModuleRoutes(app, context);
  const stopSocketHandlers = registerSocketHandlers(realtime.io, context);

  let stopPeriodicTasks;
  function startBackgroundWork() {
    stopPeriodicTasks = startPeriodicTasks(context);
  }

  // Open sockets would keep the HTTP server from closing.
  app.addHook("preClose", stopSocketHandlers);
  app.addHook("onClose", async () => {
    await stopPeriodicTasks?.();
    await jobQueue.stop();
    await realtime.close();
  });

  return { app, context, startBackgroundWork };
}
