import { EventEmitter } from "node:events";
import * as Notifications from "expo-notifications";
import { AppState, Platform } from "react-native";
import { createPushService } from "./push.js";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const MESSAGE = { title: "On the way", body: "Tunde has your order.", role: "customer", orderId: "order-1" };
const RESPONSE = { notification: { request: { content: { data: { message: MESSAGE } } } } };

function createFixture({ isGranted = true, appState = "active", launchResponse = null } = {}) {
  AppState.currentState = appState;
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: isGranted });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: isGranted });
  Notifications.getLastNotificationResponse.mockReturnValue(launchResponse);
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  const socket = new EventEmitter();
  const emitNotification = (message = MESSAGE) =>
    Promise.all(socket.listeners("notification").map((listener) => listener(message)));
  return { push: createPushService({ socket }), emitNotification, callback: jest.fn() };
}

test.each([
  [true, "granted"],
  [false, "denied"],
])("register maps granted: %s to %s", async (isGranted, expectedStatus) => {
  const { push } = createFixture({ isGranted });

  expect(await push.register()).toBe(expectedStatus);
});

test("passes a message to onMessage when the permission is denied", async () => {
  const { push, emitNotification, callback } = createFixture({ isGranted: false });
  push.onMessage(callback);
  await push.register();

  await emitNotification();

  expect(callback).toHaveBeenCalledWith(MESSAGE);
});

test("passes a message on once after two register calls", async () => {
  const { push, emitNotification, callback } = createFixture();
  push.onMessage(callback);
  await Promise.all([push.register(), push.register()]);

  await emitNotification();

  expect(callback).toHaveBeenCalledTimes(1);
});

test("shows a local notification in the background", async () => {
  const { push, emitNotification } = createFixture({ appState: "background" });
  await push.register();

  await emitNotification();

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: "On the way", body: "Tunde has your order.", data: { message: MESSAGE }, sound: true },
    trigger: Platform.select({ android: { channelId: "updates" }, ios: null }),
  });
});

test("shows a needsAnswer notification on the work channel with alert.wav", async () => {
  const { push, emitNotification } = createFixture({ appState: "background" });
  await push.register();

  await emitNotification({ ...MESSAGE, needsAnswer: true });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: expect.objectContaining({ sound: "alert.wav" }),
    trigger: Platform.select({ android: { channelId: "work" }, ios: null }),
  });
});

test("shows no local notification in the foreground", async () => {
  const { push, emitNotification } = createFixture();
  await push.register();

  await emitNotification();

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test("passes on no message after unregister", async () => {
  const { push, emitNotification, callback } = createFixture();
  push.onMessage(callback);
  await push.register();
  await push.unregister();

  await emitNotification();

  expect(callback).not.toHaveBeenCalled();
});

test("unregister dismisses the shown notifications", async () => {
  await createFixture().push.unregister();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

test("passes a tapped notification to onOpen", () => {
  const { push, callback } = createFixture();
  push.onOpen(callback);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse(RESPONSE);

  expect(callback).toHaveBeenCalledWith(MESSAGE);
});

test("passes the notification that launched the app to the first onOpen subscription only", () => {
  const { push, callback } = createFixture({ launchResponse: RESPONSE });

  push.onOpen(callback);
  push.onOpen(callback);

  expect(callback.mock.calls).toEqual([[MESSAGE]]);
});
