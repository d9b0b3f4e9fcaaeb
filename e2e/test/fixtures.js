import fastifyStatic from "@fastify/static";
import { createTestServer } from "@kawo/server/test/createTestServer.js";
import { test as baseTest, expect } from "@playwright/test";
import { signIn } from "./actions.js";

async function serveWebExport(app) {
  await app.register(fastifyStatic, { root: process.env.WEB_EXPORT_DIRECTORY, serve: false });
  app.get("/*", { config: { access: "public" }, compress: false }, (request, reply) =>
    reply.sendFile(request.params["*"] || "index.html"),
  );
}

export const test = baseTest.extend({
  workerServer: [
    async ({}, provide) => {
      const environment = { RUSH_HOUR_FACTOR: "1" };
      const server = await createTestServer({ isRealTime: true, environment, registerRoutes: serveWebExport });
      await provide(server);
      await server.close();
    },
    { scope: "worker" },
  ],

  /** The real server on an empty database. See server/test/createTestServer.js. */
  server: async ({ workerServer }, provide) => {
    await provide(workerServer);
    await workerServer.reset();
  },

  /**
   * `openApp(user, options)` opens the app in its own browser context, signed in as `user` if there is one.
   * `settings` go to the stand-ins. An uncaught error in any page fails the test.
   */
  openApp: async ({ browser, server }, provide) => {
    const pageErrors = [];

    await provide(async (user, { settings, viewport } = {}) => {
      const page = await (await browser.newContext(viewport && { viewport })).newPage();
      page.on("pageerror", (error) => pageErrors.push(error.stack));
      await page.addInitScript(
        (entries) => {
          if (window !== window.top) return;
          for (const [name, value] of entries) window.sessionStorage.setItem(`kawo.${name}`, value);
        },
        Object.entries({ apiUrl: server.url, ...settings }),
      );
      await page.goto(server.url);
      if (user) await signIn(page, user.email);
      return page;
    });

    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
