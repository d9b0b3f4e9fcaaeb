import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import App from "./App.js";
import { createAlertSound } from "./services/alertSound.js";
import { readConfig } from "./services/config.js";
import { createCrashReporter } from "./services/crashReporter/crashReporter.js";
import { DateTimePicker } from "./services/dateTimePicker/DateTimePicker.js";
import { files } from "./services/files/files.js";
import { createGoogleSignIn } from "./services/googleSignIn.js";
import { createLocationSender } from "./services/location/locationSender.js";
import { createLocationService } from "./services/location/locationService.js";
import { map } from "./services/map/map.js";
import { createOfflineCache } from "./services/offlineCache.js";
import { createPaymentSheet } from "./services/paymentSheet.js";
import { createPushService } from "./services/push.js";
import { createSocket } from "./services/socket.js";
import { tokenStore } from "./services/tokenStore.js";

const { apiUrl, googleClientId, sentryDsn } = readConfig();
// Created first, so that it reports a failure in the creation of another service.
const crashReporter = createCrashReporter({ dsn: sentryDsn });
const socket = createSocket(apiUrl);

const services = {
  apiUrl,
  socket,
  googleSignIn: createGoogleSignIn({ clientId: googleClientId }),
  tokenStore,
  settingsStorage: AsyncStorage,
  offlineCache: createOfflineCache(),
  location: createLocationService({ sendLocation: createLocationSender({ apiUrl, socket, tokenStore }) }),
  push: createPushService({ socket }),
  paymentSheet: createPaymentSheet(),
  map,
  alertSound: createAlertSound(),
  DateTimePicker,
  files,
  crashReporter,
};

function ProductionApp() {
  return <App services={services} />;
}

registerRootComponent(ProductionApp);
