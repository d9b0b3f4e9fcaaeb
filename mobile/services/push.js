import * as Notifications from "expo-notifications";
import { AppState, Platform } from "react-native";
import { createEmitter } from "./emitter.js";

const UPDATES_CHANNEL_ID = "updates";
const WORK_CHANNEL_ID = "work";
const ALERT_SOUND = "alert.wav";

/** The PushService: passes on the socket's `notification` events, and shows them while the app is not active. */
export function createPushService({ socket }) {
  const messageEmitter = createEmitter();

  // iOS asks this handler while the app is "inactive", such as behind the app switcher or the payment sheet.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  async function handleMessage(message) {
    messageEmitter.emit(message);
    if (AppState.currentState !== "active") await showNotification(message);
  }

  return {
    /** Resolves to "granted" or "denied". The interface's `token` argument is unused: the socket carries it. */
    async register() {
      socket.off("notification", handleMessage);
      socket.on("notification", handleMessage);
      // Android 13 shows the permission prompt only once a channel exists.
      if (Platform.OS === "android") await createChannels();
      return toPermissionStatus(await Notifications.requestPermissionsAsync());
    },
    async unregister() {
      socket.off("notification", handleMessage);
      Notifications.clearLastNotificationResponse();
      await Notifications.dismissAllNotificationsAsync();
    },
    getPermission,
    onMessage: messageEmitter.subscribe,
    onOpen: subscribeToOpenedMessages,
  };
}

async function createChannels() {
  await Notifications.setNotificationChannelAsync(UPDATES_CHANNEL_ID, {
    name: "Orders and support",
    importance: Notifications.AndroidImportance.HIGH,
  });
  // The app's own alert cannot play behind another app, so this channel rings in its place.
  await Notifications.setNotificationChannelAsync(WORK_CHANNEL_ID, {
    name: "New orders and job offers",
    importance: Notifications.AndroidImportance.MAX,
    sound: ALERT_SOUND,
    vibrationPattern: [0, 600, 300, 600, 300, 600],
  });
}

async function getPermission() {
  return toPermissionStatus(await Notifications.getPermissionsAsync());
}

function toPermissionStatus({ granted }) {
  return granted ? "granted" : "denied";
}

async function showNotification(message) {
  if ((await getPermission()) !== "granted") return;
  const { title, body, needsAnswer } = message;
  await Notifications.scheduleNotificationAsync({
    content: { title, body, data: { message }, sound: needsAnswer ? ALERT_SOUND : true },
    trigger: Platform.OS === "android" ? { channelId: needsAnswer ? WORK_CHANNEL_ID : UPDATES_CHANNEL_ID } : null,
  });
}

/** Calls `callback` once per tapped notification, starting synchronously with the one that launched the app. */
function subscribeToOpenedMessages(callback) {
  function handleResponse(response) {
    Notifications.clearLastNotificationResponse();
    const message = response.notification.request.content.data?.message;
    if (message) callback(message);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
