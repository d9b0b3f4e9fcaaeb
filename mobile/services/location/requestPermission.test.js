import * as Location from "expo-location";
import { Platform } from "react-native";
import { requestPermission } from "./requestPermission.js";

jest.mock("expo-location", () => ({
  enableNetworkProviderAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

test.each([
  [{ granted: true, android: { accuracy: "fine" } }, "granted"],
  [{ granted: true, ios: { accuracy: "full" } }, "granted"],
  [{ granted: true, android: { accuracy: "coarse" } }, "approximate"],
  [{ granted: true, ios: { accuracy: "reduced" } }, "approximate"],
  [{ granted: false, canAskAgain: true }, "denied"],
  [{ granted: false, canAskAgain: false }, "blocked"],
])("maps %j to %s", async (permission, expectedStatus) => {
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(permission);

  expect(await requestPermission()).toBe(expectedStatus);
});

test("resolves to servicesOff when location services stay off", async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  Location.enableNetworkProviderAsync.mockRejectedValue(new Error("unsatisfied device settings"));

  expect(await requestPermission()).toBe("servicesOff");
});

test("continues after the user switches location services on, which only Android offers", async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  Location.enableNetworkProviderAsync.mockResolvedValue();
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await requestPermission()).toBe(Platform.select({ android: "granted", ios: "servicesOff" }));
});
