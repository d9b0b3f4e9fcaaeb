import { createAlertSound } from "@kawo/mobile/services/alertSound.js";
import { DateTimePicker } from "@kawo/mobile/services/dateTimePicker/DateTimePicker.js";
import { files } from "@kawo/mobile/services/files/files.js";
import { createLocationSender } from "@kawo/mobile/services/location/locationSender.js";
import { createLocationService } from "@kawo/mobile/services/location/locationService.js";
import { map } from "@kawo/mobile/services/map/map.js";
import { createOfflineCache } from "@kawo/mobile/services/offlineCache.js";
import { createPaymentSheet } from "@kawo/mobile/services/paymentSheet.js";
import { createSocket } from "@kawo/mobile/services/socket.js";
import { tokenStore } from "@kawo/mobile/services/tokenStore.js";
import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { consoleCrashReporter } from "../consoleCrashReporter.js";
import { fakeGoogleSignIn } from "../fakeGoogleSignIn.js";
import { createFakePush } from "../fakePush.js";
import { getApiUrl } from "../getApiUrl.js";
import { createSimulatedLocation } from "../simulatedLocation.js";

const apiUrl = getApiUrl(Constants.expoConfig.hostUri?.split(":")[0] ?? "localhost");
const socket = createSocket(apiUrl);
const sendLocation = createLocationSender({ apiUrl, socket, tokenStore });
const isLocationSimulated = process.env.EXPO_PUBLIC_SIMULATE_LOCATION === "1";

export const services = {
  apiUrl,
  socket,
  googleSignIn: fakeGoogleSignIn,
  tokenStore,
  settingsStorage: AsyncStorage,
  offlineCache: createOfflineCache(),
  location: isLocationSimulated
    ? createSimulatedLocation({ apiUrl, tokenStore, sendLocation })
    : createLocationService({ sendLocation }),
  push: createFakePush({ socket }),
  paymentSheet: createPaymentSheet(),
  map,
  alertSound: createAlertSound(),
  DateTimePicker,
  files,
  crashReporter: consoleCrashReporter,
};
