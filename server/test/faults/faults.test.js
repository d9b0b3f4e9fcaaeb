import { dropDatabase, getDatabaseUrl } from "@kawo/dev/databases.js";
import { startFakePaystack } from "@kawo/dev/paystack/startFakePaystack.js";
import { MINUTE_MS } from "@kawo/domain";
import { afterAll, beforeAll, expect, test, vi } from "vitest";
import { createDatabase } from "../../database/createDatabase.js";
import { systemClock } from "../../systemClock.js";
import { copyTemplateDatabase } from "../createTestServer.js";
import { findMoneyViolations, NO_MONEY_VIOLATIONS } from "../moneyInvariants.js";
import { listRows } from "../orderFixtures.js";
import { startServerProcess } from "../startServerProcess.js";
import { driveOrders } from "./driveOrders.js";
import { injectFaults } from "./injectFaults.js";

const ORDER_COUNT = 500;
// Long enough for the job queue to notice a job whose worker was killed, and to retry it.
const RECOVERY_TIMEOUT_MS = 5 * MINUTE_MS;

let databaseName;
let system;
let acknowledgedOrderIds;

async function startSystem(databaseUrl) {
  const fakePaystack = await startFakePaystack();
  const environment = { LOG_LEVEL: "error", RATE_LIMIT_PER_MINUTE: "100000" };
  const startProcess = (port) => startServerProcess({ databaseUrl, fakePaystack, environment, port });
  const serverProcesses = [await startProcess(), await startProcess()];
  fakePaystack.setWebhookUrl(`${serverProcesses[0].url}/webhooks/paystack`);
  const database = createDatabase(databaseUrl, { maxConnectionCount: 1 });
  return { database, clock: systemClock, fakePaystack, serverProcesses, startProcess };
}

beforeAll(async () => {
  // The fake Paystack warns about each webhook that a killed process misses.
  vi.spyOn(console, "warn").mockImplementation(() => {});
  databaseName = await copyTemplateDatabase();
  system = await startSystem(getDatabaseUrl(databaseName));
  const serverUrls = system.serverProcesses.map((serverProcess) => serverProcess.url);

  const controller = new AbortController();
  const [orderIds, roundCount] = await Promise.all([
    driveOrders(system, { serverUrls, orderCount: ORDER_COUNT }).finally(() => controller.abort()),
    injectFaults(system, controller.signal),
  ]);
  acknowledgedOrderIds = orderIds;
  console.log(`${orderIds.length} orders went through ${roundCount} rounds of faults.`);
});

afterAll(async () => {
  await Promise.all(system.serverProcesses.map((serverProcess) => serverProcess.stop()));
  await Promise.all([system.database.destroy(), system.fakePaystack.close()]);
  await dropDatabase(databaseName);
});

test("every acknowledged order exists once, and no other order exists", async () => {
  const orders = await listRows(system, "orders");
  expect(orders.map((order) => order.id).sort()).toEqual(acknowledgedOrderIds.sort());
});

test("every order has ended", async () => {
  const orders = await listRows(system, "orders");
  expect(orders.filter((order) => order.endedAt)).toHaveLength(ORDER_COUNT);
});

test(
  "every payment is kept or refunded once, and the ledger balances",
  { timeout: 2 * RECOVERY_TIMEOUT_MS },
  async () => {
    await expect
      .poll(() => findMoneyViolations(system), { timeout: RECOVERY_TIMEOUT_MS, interval: 2000 })
      .toEqual(NO_MONEY_VIOLATIONS);
  },
);
