import { setTimeout as sleep } from "node:timers/promises";
import { SECOND_MS } from "@kawo/domain";
import { sql } from "kysely";
import { io } from "socket.io-client";
import { createTestIdToken } from "../accounts.js";
import { readDemoVendors, SIMULATED_CUSTOMER, SIMULATED_RIDERS } from "../seed/demoData.js";
import { createApiCaller } from "./createApiCaller.js";
import { simulateCustomer } from "./simulateCustomer.js";
import { simulateRider } from "./simulateRider.js";
import { simulateVendor } from "./simulateVendor.js";

const TICK_MS = 2 * SECOND_MS;

async function signIn(apiUrl, account) {
  const { token, user } = await createApiCaller(apiUrl)("POST", "/auth/google", {
    idToken: createTestIdToken(account),
  });
  return { ...account, ...user, token, callApi: createApiCaller(apiUrl, token) };
}

async function signInRider(apiUrl, account) {
  const rider = await signIn(apiUrl, account);
  return {
    ...rider,
    socket: io(apiUrl, { auth: { token: rider.token, isSimulated: true }, transports: ["websocket"] }),
  };
}

/** Lists the users with a connected socket, except the simulated ones. */
function listConnectedUsers({ realtime, database }) {
  const userIds = [...realtime.io.sockets.sockets.values()]
    .filter((socket) => !socket.handshake.auth.isSimulated)
    .map((socket) => socket.data.userId);
  return database
    .selectFrom("users")
    .leftJoin("riders", "riders.userId", "users.id")
    .select(["id", "activeRole", "vendorId", "online"])
    .where("id", "=", sql`any(${userIds})`)
    .execute();
}

/**
 * Simulates, through the public API, each vendor and rider that has no connected user, and a customer who places
 * orders for those that have one. It reads `context` only to list the connected users and to get delivery codes.
 * Returns the function that stops it.
 */
export async function startSimulator(apiUrl, context) {
  const customer = await signIn(apiUrl, SIMULATED_CUSTOMER);
  const owners = await Promise.all(readDemoVendors().map((vendor) => signIn(apiUrl, vendor.owner)));
  const riders = await Promise.all(SIMULATED_RIDERS.map((account) => signInRider(apiUrl, account)));

  async function getDeliveryCode(orderId) {
    const order = await context.database
      .selectFrom("orders")
      .select("deliveryCode")
      .where("id", "=", orderId)
      .executeTakeFirst();
    return order.deliveryCode;
  }

  async function runTick() {
    const connectedUsers = await listConnectedUsers(context);
    const staffedVendorIds = connectedUsers.filter((user) => user.activeRole === "vendor").map((user) => user.vendorId);
    const isHumanRiderOnline = connectedUsers.some((user) => user.online);
    const freeRiders = riders.filter((rider) => !connectedUsers.some((user) => user.id === rider.id));

    await Promise.all([
      ...owners.filter((owner) => !staffedVendorIds.includes(owner.vendorId)).map(simulateVendor),
      ...freeRiders.map((rider) => simulateRider(rider, { isHumanRiderOnline, getDeliveryCode })),
      (staffedVendorIds.length > 0 || isHumanRiderOnline) && simulateCustomer(customer, staffedVendorIds),
    ]);
  }

  let isStopped = false;
  async function runUntilStopped() {
    while (!isStopped) {
      await runTick().catch((error) => isStopped || console.warn(`Simulator: ${error.message}`));
      await sleep(TICK_MS, null, { ref: false });
    }
  }
  runUntilStopped();

  return function stopSimulator() {
    isStopped = true;
    for (const rider of riders) rider.socket.close();
  };
}
