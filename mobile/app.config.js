const path = require("node:path");
const { withEntitlementsPlist, withInfoPlist } = require("expo/config-plugins");
const { version } = require("./package.json");

const APPLICATION_ID = "ng.kawo.app";
const BRAND_COLOR = "#D14300";

// Expo's template and libraries declare these; the app uses none. docs/phone.md lists the ones that remain.
const BLOCKED_ANDROID_PERMISSIONS = [
  "android.permission.ACCESS_BACKGROUND_LOCATION",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.RECORD_AUDIO",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  "com.google.android.c2dm.permission.RECEIVE",
];

/** `projectRoot` is mobile/, or dev/ when that project extends this configuration. */
module.exports = function createAppConfig({ projectRoot }) {
  const getImagePath = (fileName) => path.relative(projectRoot, path.join(__dirname, "assets/images", fileName));

  return withoutUnusedIosCapabilities({
    name: "Kawo",
    slug: "kawo",
    version,
    // The payment sheet returns to the first scheme, and Google sign-in to the second.
    scheme: ["kawo", APPLICATION_ID],
    platforms: ["android", "ios"],
    orientation: "portrait",
    icon: getImagePath("icon.png"),
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: getImagePath("adaptive-icon.png"),
        monochromeImage: getImagePath("adaptive-icon.png"),
        backgroundColor: BRAND_COLOR,
      },
      // The offline cache holds addresses and delivery codes.
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      userInterfaceStyle: "light",
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        // Local networking lets a debug build load its bundle from Metro.
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    plugins: [...createPlugins(getImagePath), ...createSourceMapUploadPlugins()],
  });
};

function createPlugins(getImagePath) {
  return [
    ["expo-audio", { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    ["expo-build-properties", { android: { usesCleartextTraffic: false } }],
    [
      "expo-image-picker",
      {
        cameraPermission: "Kawo uses the camera to take photos of your store's items.",
        photosPermission: "Kawo uses the photos you choose for your store and its items.",
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Kawo uses your location to set your address and, if you are a rider, to find you nearby jobs and show the customer where their order is.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: getImagePath("notification-icon.png"),
      },
    ],
    [
      "expo-notifications",
      {
        icon: getImagePath("notification-icon.png"),
        color: BRAND_COLOR,
        sounds: [path.join(__dirname, "assets/sounds/alert.wav")],
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-splash-screen", { image: getImagePath("splash.png"), imageWidth: 180, backgroundColor: BRAND_COLOR }],
    [
      "react-native-maps",
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
      },
    ],
  ];
}

// Sentry's plugin adds an upload step that fails a release build without SENTRY_AUTH_TOKEN.
function createSourceMapUploadPlugins() {
  if (!process.env.SENTRY_AUTH_TOKEN) return [];
  return [["@sentry/react-native/expo", { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT }]];
}

/** Removes remote push (expo-notifications) and background fetch (expo-task-manager), which have no plugin option. */
function withoutUnusedIosCapabilities(config) {
  const configWithoutPush = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
  return withInfoPlist(configWithoutPush, (modConfig) => {
    modConfig.modResults.UIBackgroundModes = modConfig.modResults.UIBackgroundModes.filter((mode) => mode !== "fetch");
    return modConfig;
  });
}
