import * as Location from "expo-location";
import { Platform } from "react-native";

/** Resolves to "granted", "approximate", "denied", "blocked" (the system will not ask again) or "servicesOff". */
export async function requestPermission() {
  // Checked first, because iOS reports the permission as denied while Location Services are off.
  if (!(await enableLocationServices())) return "servicesOff";

  const permission = await Location.requestForegroundPermissionsAsync();
  if (!permission.granted) return permission.canAskAgain ? "denied" : "blocked";

  const isApproximate = permission.android?.accuracy === "coarse" || permission.ios?.accuracy === "reduced";
  return isApproximate ? "approximate" : "granted";
}

/** Resolves to whether location services are on. Android can ask the user to switch them on; iOS cannot. */
async function enableLocationServices() {
  if (await Location.hasServicesEnabledAsync()) return true;
  if (Platform.OS !== "android") return false;
  try {
    await Location.enableNetworkProviderAsync();
    return true;
  } catch {
    return false;
  }
}
