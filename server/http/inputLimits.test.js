import { expect } from "vitest";
import { createUser } from "../test/accountFixtures.js";
import { createRouteScenario, listRoutes, requestRoute } from "../test/routeTable.js";
import { createServerTest } from "../test/serverTest.js";

const RATE_LIMIT = 200;
const test = createServerTest({ environment: { RATE_LIMIT_PER_MINUTE: RATE_LIMIT } });

const INVALID_VALUES = [
  "a\u0000b",
  "\ud800",
  "x".repeat(5000),
  "not-an-id",
  "WyJ4IiwieCIsIngiXQ",
  1e300,
  2 ** 31,
  -1,
  null,
  {},
];

// These need a file, a signature or a credential that the route table does not have.
const ROUTES_WITHOUT_VALID_REQUEST = [
  "POST /auth/google",
  "POST /pbx/lookup",
  "POST /vendor/catalogue/import",
  "POST /vendor/catalogue/import/preview",
  "POST /vendor/photos",
  "POST /webhooks/paystack",
];

// Otherwise another field's error would keep the next test's invalid values from reaching the handler.
test("the unmodified request of every route passes validation", { timeout: 600_000 }, async ({ server }) => {
  for (const route of listRoutes(server).filter(({ name }) => !ROUTES_WITHOUT_VALID_REQUEST.includes(name))) {
    await server.reset();
    const scenario = await createRouteScenario(server);
    const { statusCode, body } = await requestRoute(
      scenario.users[route.access] ?? scenario.users.customer,
      route,
      scenario,
    );
    expect.soft(statusCode, `${route.name}: ${body.message}`).not.toBe(400);
  }
});

test("no invalid value in any field of any route causes a 500", { timeout: 600_000 }, async ({ server }) => {
  for (const route of listRoutes(server)) {
    const fields = [...route.queryFields, ...route.bodyFields, ...route.pathFields];
    if (fields.length === 0) continue;
    await server.reset();
    const scenario = await createRouteScenario(server);
    const user = scenario.users[route.access] ?? scenario.users.customer;

    for (const [field, value] of fields.flatMap((name) => INVALID_VALUES.map((invalidValue) => [name, invalidValue]))) {
      const { statusCode } = await requestRoute(user, route, scenario, { [field]: value });
      expect.soft(statusCode, `${route.name} with ${field}=${JSON.stringify(value).slice(0, 20)}`).toBeLessThan(500);
    }
  }
});

test("a NUL byte in text returns 400", async ({ server }) => {
  const user = await createUser(server);
  expect(await user.request("PUT", "/me", { name: "Ngozi\u0000", phone: user.phone })).toMatchObject({
    statusCode: 400,
  });
});

test("a body over 256 KB returns 413", async ({ server }) => {
  const user = await createUser(server);
  expect(await user.request("PUT", "/me", { name: "x".repeat(300_000) })).toMatchObject({ statusCode: 413 });
});

test("the rate limit applies to a user, not to their IP address", async ({ server }) => {
  const [user, otherUser] = [await createUser(server), await createUser(server)];
  await Promise.all(Array.from({ length: RATE_LIMIT }, () => user.get("/me")));
  const responses = [await user.request("GET", "/addresses"), await otherUser.request("GET", "/addresses")];
  expect(responses).toMatchObject([{ statusCode: 429, body: { code: "rate_limited" } }, { statusCode: 200 }]);
});

test.for([[null], ["text"], [{ lat: 1e300 }]])("a location event of %j is refused", async ([payload], { server }) => {
  const socket = await (await createUser(server)).connectSocket();
  expect(await socket.emitWithAck("location", payload)).toMatchObject({ code: "invalid_input" });
});

test("the 21st socket event in 10 seconds is refused", async ({ server }) => {
  const socket = await (await createUser(server)).connectSocket();
  const replies = await Promise.all(Array.from({ length: 21 }, () => socket.emitWithAck("location", {})));
  expect(replies.slice(19)).toMatchObject([{ code: "invalid_input" }, { code: "rate_limited" }]);
});
