import { createTestIdToken } from "@kawo/dev/accounts.js";
import { expect, vi } from "vitest";
import { createRider, createUser } from "../../test/accountFixtures.js";
import { createTestClient } from "../../test/createTestClient.js";
import { listRows } from "../../test/orderFixtures.js";
import { test } from "../../test/serverTest.js";

const idToken = createTestIdToken({ email: "ngozi@kawo.test", name: "Ngozi Eze" });

const signIn = (server) => createTestClient(server).post("/auth/google", { idToken });

test("first sign-in creates a customer without a phone number", async ({ server }) => {
  const { user } = await signIn(server);
  expect(user).toMatchObject({ name: "Ngozi Eze", phone: null, roles: ["customer"], activeRole: "customer" });
});

test("second sign-in returns the same user", async ({ server }) => {
  const first = await signIn(server);
  const second = await signIn(server);
  expect(second.user.id).toBe(first.user.id);
});

test("stores only a hash of the session token", async ({ server }) => {
  const { token } = await signIn(server);
  expect(JSON.stringify(await listRows(server, "sessions"))).not.toContain(token);
});

test("returns 401 for an invalid ID token", async ({ server }) => {
  const response = await createTestClient(server).request("POST", "/auth/google", { idToken: "invalid" });
  expect(response.statusCode).toBe(401);
});

test("returns 503 when Google's certificates cannot be downloaded", async ({ server }) => {
  vi.spyOn(server.context.googleVerifier, "verifyIdToken").mockRejectedValue(new Error("Download failed"));
  const response = await createTestClient(server).request("POST", "/auth/google", { idToken });
  expect(response.statusCode).toBe(503);
});

test("normalises the profile's phone number", async ({ server }) => {
  const user = await createUser(server);
  const profile = await user.put("/me", { name: "Ngozi", phone: "0801 234 5678" });
  expect(profile.phone).toBe("+2348012345678");
});

test("refuses a phone number that is a digit short", async ({ server }) => {
  const user = await createUser(server);
  expect(await user.request("PUT", "/me", { name: "Ngozi", phone: "0801234567" })).toMatchObject({
    statusCode: 400,
    body: { code: "invalid_input", message: "Enter a Nigerian number, such as 0801 234 5678." },
  });
});

test("switches to a role that the user holds", async ({ server }) => {
  const rider = await createRider(server);
  expect(await rider.put("/me/active-role", { role: "customer" })).toMatchObject({ activeRole: "customer" });
});

test("refuses a role that the user does not hold", async ({ server }) => {
  const user = await createUser(server);
  expect(await user.request("PUT", "/me/active-role", { role: "support" })).toMatchObject({ statusCode: 403 });
});

test("returns 401 after sign-out", async ({ server }) => {
  const user = await createUser(server);
  await user.post("/auth/sign-out");
  expect(await user.request("GET", "/me")).toMatchObject({ statusCode: 401 });
});

test("sign-out closes the session's socket", async ({ server }) => {
  const user = await createUser(server);
  const socket = await user.connectSocket();
  await user.post("/auth/sign-out");
  await expect.poll(() => socket.connected).toBe(false);
});

test("a session expires after 90 days", async ({ server }) => {
  const user = await createUser(server);
  await server.advanceClock({ days: 90 });
  expect(await user.request("GET", "/me")).toMatchObject({ statusCode: 401 });
});

test("refuses a socket with an unknown token", async ({ server }) => {
  await expect(createTestClient(server, "unknown").connectSocket()).rejects.toThrow("unauthorized");
});
