import { createApiCaller } from "@kawo/dev/simulator/createApiCaller.js";
import { sql } from "kysely";
import { expect, onTestFinished } from "vitest";
import { createCustomer, createOnlineRider } from "./test/accountFixtures.js";
import { createOrderFixture, listRows } from "./test/orderFixtures.js";
import { createServerTest } from "./test/serverTest.js";
import { startServerProcess } from "./test/startServerProcess.js";

/** `startProcess()` adds a server process, with its background work, to the test server's database. */
const test = createServerTest({ isRealTime: true }).extend({
  startProcess: async ({ server: { context, fakePaystack } }, provide) => {
    const serverProcesses = [];
    await provide(async () => {
      const serverProcess = await startServerProcess({ databaseUrl: context.config.databaseUrl, fakePaystack });
      serverProcesses.push(serverProcess);
      return serverProcess;
    });
    await Promise.all(serverProcesses.map((serverProcess) => serverProcess.stop()));
  },
});

async function countBlockedQueries({ database }) {
  const { rows } = await sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`.execute(database);
  return rows.length;
}

test("an event reaches a socket on another process", async ({ server, startProcess }) => {
  const { url } = await startProcess();
  const { customer, vendor, order } = await createOrderFixture(server);
  const socket = await customer.connectSocket();
  await createApiCaller(url, vendor.owner.token)("POST", `/vendor/orders/${order.id}/accept`, { prepMinutes: 20 });
  await expect
    .poll(() => socket.listPayloads("order:status"))
    .toContainEqual({ orderId: order.id, status: "accepted" });
});

test("signing out closes the session's socket on another process", async ({ server, startProcess }) => {
  const { url } = await startProcess();
  const customer = await createCustomer(server);
  const socket = await customer.connectSocket();
  await createApiCaller(url, customer.token)("POST", "/auth/sign-out");
  await expect.poll(() => socket.connected).toBe(false);
});

test("two processes reject and refund each overdue order once", async ({ server, startProcess }) => {
  const serverProcesses = await Promise.all([startProcess(), startProcess()]);
  for (let index = 0; index < 8; index += 1) await createOrderFixture(server, { paymentMethod: "online" });
  await server.database.updateTable("orders").set({ deadlineAt: new Date() }).execute();

  await expect.poll(() => server.fakePaystack.listRefunds()).toHaveLength(8);
  await Promise.all(serverProcesses.map((serverProcess) => serverProcess.stop()));
  const events = await listRows(server, "orderEvents");
  expect(events.filter((event) => event.type === "rejected")).toHaveLength(8);
});

test("two processes send one offer for an order", async ({ server, startProcess }) => {
  await Promise.all([createOnlineRider(server), createOnlineRider(server)]);
  await createOrderFixture(server, { stage: "ready" });
  const serverProcesses = await Promise.all([startProcess(), startProcess()]);
  await Promise.all(serverProcesses.map((serverProcess) => serverProcess.stop()));
  expect(await listRows(server, "offers")).toHaveLength(1);
});

test("SIGTERM lets a running request finish, then exits with status 0", async ({ server, startProcess }) => {
  const serverProcess = await startProcess();
  const { customer, order } = await createOrderFixture(server);
  const lockHolder = await server.database.startTransaction().execute();
  await lockHolder.selectFrom("orders").select("id").forUpdate().execute();
  const request = createApiCaller(serverProcess.url, customer.token)("POST", `/orders/${order.id}/cancel`);
  await expect.poll(() => countBlockedQueries(server)).toBe(1);

  const exit = serverProcess.stop("SIGTERM");
  await expect.poll(() => fetch(`${serverProcess.url}/health`).catch(() => "refused")).toBe("refused");
  await lockHolder.commit().execute();
  expect(await Promise.all([request, exit])).toEqual([null, 0]);
});

test("logs are JSON lines without tokens, delivery codes or phone numbers", async ({ server, startProcess }) => {
  const { rider, order } = await createOrderFixture(server, { stage: "picked_up" });
  const serverProcess = await startProcess();
  // PostgreSQL reports the whole failing row, with its code or phone number, in the error's details.
  await sql`alter table orders add constraint failing check (false) not valid;
    alter table users add constraint failing check (false) not valid`.execute(server.database);
  onTestFinished(() =>
    sql`alter table orders drop constraint failing; alter table users drop constraint failing`.execute(server.database),
  );

  const callApi = createApiCaller(serverProcess.url, rider.token);
  await Promise.allSettled([
    callApi("PUT", "/me", { name: rider.name, phone: rider.phone }),
    callApi("GET", `/places/search?query=${rider.phone.slice(1)}`),
    callApi("POST", `/rider/jobs/${order.id}/deliver`, {
      deliveryCode: order.deliveryCode,
      cashCollectedKobo: order.totalKobo,
    }),
  ]);
  await serverProcess.stop();

  const entries = serverProcess
    .getOutput()
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
  const text = JSON.stringify(entries.map(({ pid, hostname, responseTime, ...entry }) => entry));
  expect(text).toContain("violates check constraint");
  expect(text).not.toMatch(new RegExp(`${rider.token}|${rider.phone.slice(4)}|[ "]${order.deliveryCode}[,"]`));
});
