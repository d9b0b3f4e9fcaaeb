import { randomUUID } from "node:crypto";
import path from "node:path";
import { createTestIdToken } from "@kawo/dev/accounts.js";
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from "@kawo/dev/databases.js";
import { afterAll, beforeAll, expect, test } from "vitest";
import { startServerProcess } from "./test/startServerProcess.js";

const databaseName = `kawo_test_${randomUUID().slice(0, 8)}`;
let serverProcess;

function startProductionServer(overrides) {
  return startServerProcess({
    entryPath: path.join(import.meta.dirname, "main.js"),
    databaseUrl: getDatabaseUrl(databaseName),
    environment: {
      PUBLIC_API_URL: "https://api.kawo.example",
      GOOGLE_CLIENT_IDS: "android-client-id",
      PAYSTACK_SECRET_KEY: "sk_test_example",
      ...overrides,
    },
  });
}

beforeAll(async () => {
  await createDatabaseIfMissing(databaseName);
  serverProcess = await startProductionServer();
});

afterAll(async () => {
  await serverProcess?.stop();
  await dropDatabase(databaseName);
});

test("starts on an empty database", async () => {
  const response = await fetch(`${serverProcess.url}/health`);
  expect(await response.json()).toEqual({ database: "ok", roadTiles: "ok" });
});

test("rejects a test login", async () => {
  const response = await fetch(`${serverProcess.url}/auth/google`, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify({ idToken: createTestIdToken({ email: "amaka@kawo.test" }) }),
  });
  expect(response.status).toBe(401);
});

test("refuses to start without road tiles and names the command that builds them", async () => {
  await expect(startProductionServer({ ROAD_TILES_DIRECTORY: "missing-tiles" })).rejects.toThrow("npm run build:roads");
});
