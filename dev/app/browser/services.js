import { createLocationSender } from "@kawo/mobile/services/location/locationSender.js";
import { createSocket } from "@kawo/mobile/services/socket.js";
import { consoleCrashReporter } from "../consoleCrashReporter.js";
import { fakeGoogleSignIn } from "../fakeGoogleSignIn.js";
import { createFakePush } from "../fakePush.js";
import { createSimulatedLocation } from "../simulatedLocation.js";
import { createAlertSound } from "./alertSound.js";
import { apiUrl, locationPermission, notificationPermission } from "./config.js";
import { DateTimePicker } from "./DateTimePicker.js";
import { files } from "./files.js";
import { MapView } from "./map/MapView.js";
import { Marker } from "./map/Marker.js";
import { Polygon, Route } from "./map/shapes.js";
import { offlineCache } from "./offlineCache.js";
import { paymentSheet } from "./paymentSheet.js";
import { tokenStore } from "./tokenStore.js";

const socket = createSocket(apiUrl);
const sendLocation = createLocationSender({ apiUrl, socket, tokenStore });

export const services = {
  apiUrl,
  socket,
  googleSignIn: fakeGoogleSignIn,
  tokenStore,
  // Unlike async-storage's localStorage, this lets each tab be another user.
  settingsStorage: window.sessionStorage,
  offlineCache,
  location: createSimulatedLocation({ apiUrl, tokenStore, sendLocation, permission: locationPermission }),
  push: createFakePush({ socket, permission: notificationPermission }),
  paymentSheet,
  map: { MapView, Marker, Route, Polygon },
  alertSound: createAlertSound(),
  DateTimePicker,
  files,
  crashReporter: consoleCrashReporter,
};
