import { Platform } from "react-native";
import { readConfig } from "./config.js";

const VALID_ENVIRONMENT = {
  EXPO_PUBLIC_API_URL: "https://api.kawo.test",
  EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: "1-android.apps.googleusercontent.com",
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: "1-ios.apps.googleusercontent.com",
  EXPO_PUBLIC_SENTRY_DSN: "",
};

function setEnvironment(overrides) {
  Object.assign(process.env, VALID_ENVIRONMENT, overrides);
}

test("returns the API URL and this platform's Google client id", () => {
  setEnvironment({});

  expect(readConfig()).toEqual({
    apiUrl: "https://api.kawo.test",
    googleClientId: `1-${Platform.OS}.apps.googleusercontent.com`,
    sentryDsn: null,
  });
});

test("removes a trailing slash from the API URL", () => {
  setEnvironment({ EXPO_PUBLIC_API_URL: "https://api.kawo.test/" });

  expect(readConfig().apiUrl).toBe("https://api.kawo.test");
});

test.each([
  ["EXPO_PUBLIC_API_URL", "http://api.kawo.test"],
  ["EXPO_PUBLIC_API_URL", "https://kawo.test/api"],
  ["EXPO_PUBLIC_API_URL", ""],
  [`EXPO_PUBLIC_GOOGLE_${Platform.OS.toUpperCase()}_CLIENT_ID`, ""],
  ["EXPO_PUBLIC_SENTRY_DSN", "sentry"],
])("throws an error that names %s when it is %j", (variableName, value) => {
  setEnvironment({ [variableName]: value });

  expect(readConfig).toThrow(variableName);
});
