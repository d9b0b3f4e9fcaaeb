import { act, screen, waitFor } from "@testing-library/react-native";
import { createTestPhone, press } from "./createTestPhone.js";
import { ORDER, RIDER_STATUS, RIDER_USER, USER } from "./records.js";

let consoleErrorSpy;

afterEach(() => consoleErrorSpy?.mockRestore());

async function waitForCachedOrder({ services }) {
  await waitFor(async () =>
    expect(JSON.stringify(await services.offlineCache.readEntries(USER.id))).toContain(ORDER.number),
  );
}

/** Returns a phone with a cached order, whose token is revoked and whose refetch will get a 401. */
async function createRevokedPhone() {
  const phone = await createTestPhone();
  await waitForCachedOrder(phone);
  phone.services.location.stopTracking.mockClear();
  phone.api.isTokenRevoked = true;
  await phone.emitSocketEvent("connect");
  return phone;
}

test("signing in connects the socket with the session token", async () => {
  const { services } = await createTestPhone();
  expect(services.socket).toMatchObject({ active: true, auth: { token: "fixed-session-token" } });
});

test("a 401 returns to Sign-in", async () => {
  await createRevokedPhone();
  expect(await screen.findByRole("button", { name: "Continue with Google" })).toBeOnTheScreen();
});

test("a 401 clears the stored token", async () => {
  const { services } = await createRevokedPhone();
  await waitFor(async () => expect(await services.tokenStore.getToken()).toBeNull());
});

test("a 401 clears the offline cache", async () => {
  const { services } = await createRevokedPhone();
  await waitFor(async () => expect(await services.offlineCache.readEntries(USER.id)).toEqual([]));
});

test("a 401 disconnects the socket", async () => {
  const { services } = await createRevokedPhone();
  await waitFor(() => expect(services.socket.active).toBe(false));
});

test("a 401 stops the location task", async () => {
  const { services } = await createRevokedPhone();
  await waitFor(() => expect(services.location.stopTracking).toHaveBeenCalled());
});

test("a cold start with no network shows the order and its delivery code", async () => {
  const phone = await createTestPhone();
  await waitForCachedOrder(phone);
  await phone.restartOffline();
  await press("tab", "Orders");
  await press("button", /#K7M2QX/);
  expect(await screen.findByText("0482")).toBeOnTheScreen();
});

test("a cold start with no network shows the address and the offline banner", async () => {
  const phone = await createTestPhone();
  await screen.findByText("Not yet in your area");
  await phone.restartOffline();
  expect(await screen.findByText("14 Hughes Avenue")).toBeOnTheScreen();
  expect(screen.getByText(/^You're offline/)).toBeOnTheScreen();
});

test("a refused request shows the server's message", async () => {
  const order = { ...ORDER, status: "placed", rider: null, allowedActions: ["cancel"] };
  const refusal = { statusCode: 409, code: "action_not_allowed", message: "This order is being prepared." };
  const { services } = await createTestPhone({
    records: { "/orders/order-1": order, "/orders/order-1/cancel": refusal },
  });
  await act(async () => services.push.openMessage({ role: "customer", orderId: ORDER.id }));
  await press("button", "Cancel order");
  await screen.findByText("Cancel this order?");
  await press("button", "Cancel order");
  expect(await screen.findByText("This order is being prepared.")).toBeOnTheScreen();
});

test("a denied notification permission shows the banner", async () => {
  await createTestPhone({ notificationPermission: "denied" });
  expect(await screen.findByText("Status updates show only inside the app.")).toBeOnTheScreen();
});

test("tapping a status update opens its order", async () => {
  const { services } = await createTestPhone();
  await act(async () => services.push.emitStatusUpdate(ORDER.id, "picked_up"));
  await press("status", /On the way/);
  expect(await screen.findByText("Delivery code")).toBeOnTheScreen();
});

test("a notification for another role switches to that role and opens its order", async () => {
  const records = {
    "/me": RIDER_USER,
    "/rider/status": RIDER_STATUS,
    "/me/active-role": { ...RIDER_USER, activeRole: "customer" },
  };
  const { services } = await createTestPhone({ records });
  await act(async () => services.push.openMessage({ role: "customer", orderId: ORDER.id }));
  expect(await screen.findByText("Delivery code")).toBeOnTheScreen();
});

test("a rendering error is reported and the user can carry on", async () => {
  consoleErrorSpy = jest.spyOn(console, "error").mockImplementation(() => {});
  const { services } = await createTestPhone({ records: { "/orders/order-1": { ...ORDER, vendor: null } } });
  await press("button", /#K7M2QX/);
  await press("button", "Carry on");
  expect(await screen.findByRole("tab", { name: "Home" })).toBeOnTheScreen();
  expect(services.crashReporter.captureException).toHaveBeenCalledWith(expect.any(TypeError));
});
