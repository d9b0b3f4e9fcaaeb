import { createServer } from "@kawo/server/createServer.js";
import { createPaystackClient } from "@kawo/server/integrations/paystack/createPaystackClient.js";
import { createRouter } from "@kawo/server/integrations/valhalla/createRouter.js";
import { systemClock } from "@kawo/server/systemClock.js";
import { fakeGoogleVerifier } from "./accounts.js";
import { registerRoadMapRoutes } from "./roads/roadMapRoutes.js";

/** Creates the real server with the test logins, the fake Paystack, and what the browser preview needs. */
export async function createDevServer({ config, database, fakePaystack, serviceOverrides }) {
  const tilesDirectory = config.roadTilesDirectory;
  const services = {
    clock: systemClock,
    googleVerifier: fakeGoogleVerifier,
    paystack: createPaystackClient({ baseUrl: fakePaystack.url, secretKey: fakePaystack.secretKey, timeoutMs: 3000 }),
    router: await createRouter({ tilesDirectory }),
    ...serviceOverrides,
  };
  const server = await createServer({ config, database, services });
  const { app } = server;

  // The preview runs on another origin, and shows the payment return page in an iframe.
  app.addHook("onSend", async (request, reply) => {
    reply.header("access-control-allow-origin", "*").header("access-control-expose-headers", "*");
    reply.removeHeader("x-frame-options").removeHeader("content-security-policy");
  });
  app.options("*", { config: { access: "public", rateLimit: false }, schema: { hide: true } }, (request, reply) => {
    reply.header("access-control-allow-methods", "*").header("access-control-allow-headers", "authorization, *");
    reply.header("access-control-max-age", 7200).status(204).send();
  });
  registerRoadMapRoutes(app, { tilesDirectory });
  return server;
}
