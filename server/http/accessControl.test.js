import Fastify from "fastify";
import { expect } from "vitest";
import { createUser, POINTS } from "../test/accountFixtures.js";
import { createTestClient } from "../test/createTestClient.js";
import { listRows } from "../test/orderFixtures.js";
import { createRouteScenario, listRoutes, requestRoute } from "../test/routeTable.js";
import { test } from "../test/serverTest.js";
import { registerAccessControl } from "./accessControl.js";

const ROLE_RULES = ["vendorStaff", "vendorOwner", "rider", "support"];

/** Lists the routes that do not answer `client` with `expectedStatusCode`. */
async function listUnexpectedResponses(client, routes, scenario, expectedStatusCode) {
  const responses = [];
  for (const route of routes) {
    const { statusCode } = await requestRoute(client, route, scenario);
    if (statusCode !== expectedStatusCode) responses.push(`${route.name}: ${statusCode}`);
  }
  return responses;
}

/** Lists the routes about a resource that belongs to somebody. Menus are open to all, and everything to support. */
function listOwnedResourceRoutes(server) {
  return listRoutes(server).filter(({ path }) => path.includes("{id}") && !/^\/(support|vendors|photos)\//.test(path));
}

test("a route without an access rule fails when it is registered", () => {
  const app = Fastify();
  registerAccessControl(app, {});
  expect(() => app.get("/unguarded", () => "")).toThrow("GET /unguarded needs config.access");
});

test("only five routes are public", ({ server }) => {
  const publicRoutes = listRoutes(server).filter((route) => route.access === "public");
  expect(publicRoutes.map((route) => route.name).sort()).toEqual([
    "GET /health",
    "GET /payments/return",
    "GET /photos/{id}/{size}",
    "POST /auth/google",
    "POST /webhooks/paystack",
  ]);
});

test.for(["vendor", "rider", "support"])("every route under /%s/ requires that role", (role, { server }) => {
  const routes = listRoutes(server).filter(({ path }) => path.startsWith(`/${role}/`));
  expect(routes.filter(({ access }) => !access.startsWith(role))).toEqual([]);
});

test("every other route answers a signed-out request with 401", async ({ server }) => {
  const routes = listRoutes(server).filter((route) => route.access !== "public");
  expect(
    await listUnexpectedResponses(createTestClient(server), routes, await createRouteScenario(server), 401),
  ).toEqual([]);
});

test.for([
  ["customer", []],
  ["vendorStaff", ["vendorStaff"]],
  ["vendorOwner", ["vendorStaff", "vendorOwner"]],
  ["rider", ["rider"]],
  ["support", ["support"]],
])("a %s gets 403 from every other role's routes", async ([role, heldRules], { server }) => {
  const scenario = await createRouteScenario(server);
  const routes = listRoutes(server).filter(({ access }) => ROLE_RULES.includes(access) && !heldRules.includes(access));
  expect(await listUnexpectedResponses(scenario.users[role], routes, scenario, 403)).toEqual([]);
});

test("a user without a phone number gets 403 from every customer route", async ({ server }) => {
  const user = await createUser(server, { phone: null });
  const routes = listRoutes(server).filter((route) => route.access === "customer");
  expect(await listUnexpectedResponses(user, routes, await createRouteScenario(server), 403)).toEqual([]);
});

test("another user of the right role gets 404 where the owner does not", { timeout: 300_000 }, async ({ server }) => {
  for (const route of listOwnedResourceRoutes(server)) {
    await server.reset();
    const { users: otherUsers } = await createRouteScenario(server);
    const scenario = await createRouteScenario(server);
    const otherUserResponse = await requestRoute(otherUsers[route.access], route, scenario);
    const ownerResponse = await requestRoute(scenario.users[route.access], route, scenario);
    expect.soft(otherUserResponse.statusCode, route.name).toBe(404);
    expect.soft([200, 204, 409], route.name).toContain(ownerResponse.statusCode);
  }
});

test("no list shows another user's resources", async ({ server }) => {
  const { users: otherUsers } = await createRouteScenario(server);
  const scenario = await createRouteScenario(server);
  const routes = listRoutes(server).filter(
    ({ method, path, pathFields, access }) =>
      method === "GET" && pathFields.length === 0 && otherUsers[access] && !/^\/(support|vendors|search)/.test(path),
  );
  for (const route of routes) {
    const { statusCode, body } = await requestRoute(otherUsers[route.access], route, scenario);
    expect.soft(statusCode, route.name).toBe(200);
    expect
      .soft(JSON.stringify(body), route.name)
      .not.toMatch(new RegExp(Object.values(scenario.idsByCollection).join("|")));
  }
});

test.for(["customer", ...ROLE_RULES])(
  "a location event from an unassigned %s moves no other order",
  async (role, { server }) => {
    const { idsByCollection } = await createRouteScenario(server);
    const { users } = await createRouteScenario(server);
    const socket = await users[role].connectSocket();
    await socket.emitWithAck("location", {
      ...POINTS.home,
      orderId: idsByCollection.orders,
      recordedAt: server.clock.now(),
    });
    const locations = await listRows(server, "riderLocations");
    expect(locations.filter((location) => location.orderId === idsByCollection.orders)).toEqual([]);
  },
);

test("an order's events reach no other user", async ({ server }) => {
  const { users: otherUsers } = await createRouteScenario(server);
  const sockets = await Promise.all(
    ["customer", "vendorStaff", "rider"].map((role) => otherUsers[role].connectSocket()),
  );
  await createRouteScenario(server);

  // Events arrive in order, so anything that leaked would precede this one.
  server.context.realtime.io.emit("marker", {});
  await expect.poll(() => sockets.flatMap((socket) => socket.listPayloads("marker"))).toHaveLength(3);
  const eventNames = ["order:new", "order:status", "eta", "offer", "message", "notification"];
  expect(sockets.flatMap((socket) => eventNames.flatMap(socket.listPayloads))).toEqual([]);
});
