import { Platform } from "react-native";

// No path is allowed, because Socket.IO would read it as a namespace.
const HTTPS_ORIGIN_PATTERN = /^https:\/\/[^\s/?#]+\/?$/;
const GOOGLE_CLIENT_ID_PATTERN = /^[\w-]+\.apps\.googleusercontent\.com$/;

/** Returns the settings that were inlined into the bundle. Throws an error that names each invalid variable. */
export function readConfig() {
  // Expo inlines a variable only where it is written in full as `process.env.EXPO_PUBLIC_NAME`.
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? "";
  const sentryDsn = process.env.EXPO_PUBLIC_SENTRY_DSN || null;
  const googleClientId = Platform.select({
    android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID ?? "",
    ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID ?? "",
  });

  const errorMessages = [];
  if (!HTTPS_ORIGIN_PATTERN.test(apiUrl)) {
    errorMessages.push(`EXPO_PUBLIC_API_URL must be an https:// URL without a path, received "${apiUrl}"`);
  }
  if (!GOOGLE_CLIENT_ID_PATTERN.test(googleClientId)) {
    const variableName = `EXPO_PUBLIC_GOOGLE_${Platform.OS.toUpperCase()}_CLIENT_ID`;
    errorMessages.push(`${variableName} must end in .apps.googleusercontent.com, received "${googleClientId}"`);
  }
  if (sentryDsn && !sentryDsn.startsWith("https://")) {
    errorMessages.push(`EXPO_PUBLIC_SENTRY_DSN must be empty or an https:// URL, received "${sentryDsn}"`);
  }
  if (errorMessages.length > 0) throw new Error(`Invalid app configuration:\n${errorMessages.join("\n")}`);

  return { apiUrl: apiUrl.replace(/\/$/, ""), googleClientId, sentryDsn };
}
