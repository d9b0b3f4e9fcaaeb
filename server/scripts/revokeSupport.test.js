import { execFileSync } from "node:child_process";
import path from "node:path";
import { expect } from "vitest";
import { createSupportAgent } from "../test/accountFixtures.js";
import { test } from "../test/serverTest.js";

test("a revoked agent loses access with their next request", async ({ server }) => {
  const agent = await createSupportAgent(server);
  execFileSync(process.execPath, [path.join(import.meta.dirname, "revokeSupport.js"), agent.email], {
    env: { DATABASE_URL: server.context.config.databaseUrl },
  });
  expect(await agent.request("GET", "/support/tickets")).toMatchObject({ statusCode: 403 });
});
