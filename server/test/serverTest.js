import { test as baseTest, vi } from "vitest";
import { createTestServer } from "./createTestServer.js";

/** Returns a `test` function whose `server` fixture is shared by the file and emptied after each test. */
export function createServerTest(options) {
  return baseTest.extend({
    sharedServer: [
      async ({}, provide) => {
        const server = await createTestServer(options);
        await provide(server);
        await server.close();
      },
      { scope: "file" },
    ],
    server: async ({ sharedServer }, provide) => {
      await provide(sharedServer);
      vi.restoreAllMocks();
      await sharedServer.reset();
    },
  });
}

export const test = createServerTest();
