import { setTimeout as sleep } from "node:timers/promises";
import { SECOND_MS } from "@kawo/domain";
import { sql } from "kysely";
import { io } from "socket.io-client";
import { createTestIdToken } from "../accounts.js";
import { readDemoVendors, SIMULATED_CUSTOMER, SIMULATED_RIDERS } from "../seed/demoData.js";
import { createApiCaller } from "./createApiCaller.js";
import { playCustomer } from "./playCustomer.js";
import { playRider } from "./playRider.js";
import { playVendor } from "./playVendor.js";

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

/** Lists the users who have the app open. */
function listPeople({ realtime, database }) {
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
 * Plays, through the public API, the vendors and riders whom nobody has signed in as, and a customer who gives work
 * to those whom somebody has. It reads `context` only to see who is present and to hear a customer's delivery code.
 * Returns the function that stops it.
 */
export async function startSimulator(apiUrl, context) {
  const customer = await signIn(apiUrl, SIMULATED_CUSTOMER);
  const owners = await Promise.all(readDemoVendors().map((vendor) => signIn(apiUrl, vendor.owner)));
  const riders = await Promise.all(SIMULATED_RIDERS.map((account) => signInRider(apiUrl, account)));

  async function askForCode(orderId) {
    const order = await context.database
      .selectFrom("orders")
      .select("deliveryCode")
      .where("id", "=", orderId)
      .executeTakeFirst();
    return order.deliveryCode;
  }

  async function playTurn() {
    const people = await listPeople(context);
    const staffedVendorIds = people.filter((person) => person.activeRole === "vendor").map((person) => person.vendorId);
    const isPersonRiding = people.some((person) => person.online);
    const freeRiders = riders.filter((rider) => !people.some((person) => person.id === rider.id));

    await Promise.all([
      ...owners.filter((owner) => !staffedVendorIds.includes(owner.vendorId)).map(playVendor),
      ...freeRiders.map((rider) => playRider(rider, { isYielding: isPersonRiding, askForCode })),
      (staffedVendorIds.length > 0 || isPersonRiding) && playCustomer(customer, staffedVendorIds),
    ]);
  }

  let isStopped = false;
  async function playUntilStopped() {
    while (!isStopped) {
      await playTurn().catch((error) => isStopped || console.warn(`Simulator: ${error.message}`));
      await sleep(TICK_MS, null, { ref: false });
    }
  }
  playUntilStopped();

  return function stopSimulator() {
    isStopped = true;
    for (const rider of riders) rider.socket.close();
  };
}
