import createAppConfig from "@kawo/mobile/app.config.js";

export default function createDevelopmentConfig(context) {
  const config = createAppConfig(context);

  return {
    ...config,
    platforms: [...config.platforms, "web"],
    web: { output: "single", favicon: config.icon },
    // The development client gives the phone the Expo host's address, from which it derives the API's.
    plugins: [...config.plugins, "expo-dev-client"],
  };
}
