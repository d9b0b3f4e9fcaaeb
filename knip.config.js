import { readFileSync } from "node:fs";

const mobilePackage = JSON.parse(readFileSync("mobile/package.json", "utf8"));
// dev/app.config.js inherits the mobile app's config plugins.
const inheritedPlugins = Object.keys(mobilePackage.dependencies);

export default {
  ignoreBinaries: ["playwright", "jest"],
  workspaces: {
    ".": {},
    domain: { includeEntryExports: true, entry: ["*.test.js"] },
    server: { entry: ["main.js", "scripts/*.js", "**/*.test.js", "test/{globalSetup,serverProcessMain}.js"] },
    mobile: {
      entry: ["metro.config.js", "scripts/buildMobile.mjs"],
      // Expo and jest-expo bring these themselves, or do without them.
      ignoreDependencies: ["expo-updates"],
      ignoreUnresolved: ["babel-jest"],
    },
    dev: { entry: ["main.js", "**/*.test.js"], ignoreDependencies: ["expo-updates", ...inheritedPlugins] },
    e2e: { entry: ["**/*.{test,screenshots}.js", "test/exportApp.js"] },
    bench: { entry: ["*/main.js", "api/baselineServer.js", "**/*.test.js"] },
  },
};
