export default {
  // Installed by the workspaces that the root scripts run them for.
  ignoreBinaries: ["expo", "jest", "playwright"],
  // Only tests import it from server/ and mobile/. Declaring it there would add Expo to a production install.
  ignoreDependencies: ["@kawo/dev"],
  workspaces: {
    ".": {},
    domain: { includeEntryExports: true, entry: ["*.test.js"] },
    server: { entry: ["scripts/*.js", "**/*.test.js", "test/{globalSetup,serverProcessMain}.js"] },
    mobile: {
      entry: ["metro.config.js"],
      // React Navigation loads masked-view. Knip assumes that every Expo app uses expo-updates.
      ignoreDependencies: ["@react-native-masked-view/masked-view", "expo-updates"],
      ignoreUnresolved: ["babel-jest"],
    },
    dev: {
      // Its config plugins are inherited from the mobile app, which declares them.
      expo: false,
      // Knip does not follow the exports that app/index.js reads from a conditional `require`.
      entry: ["app.config.js", "app/*/services.js", "**/*.test.js"],
      ignoreDependencies: ["@lobehub/fluent-emoji-3d", "expo-dev-client"],
    },
    e2e: { entry: ["**/*.{test,screenshots}.js"] },
    bench: { entry: ["*/main.js", "api/baselineServer.js", "**/*.test.js"] },
  },
};
