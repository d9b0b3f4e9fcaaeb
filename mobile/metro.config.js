const { getSentryExpoConfig } = require("@sentry/react-native/metro");

// Expo's default configuration, plus the debug id with which Sentry matches a bundle to its source map.
const config = getSentryExpoConfig(__dirname);

// Expo inlines these variables but leaves them out of Metro's cache key, so a rebuild would keep the old values.
const publicVariables = Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_"));
config.cacheVersion = JSON.stringify(publicVariables.sort());

module.exports = config;
