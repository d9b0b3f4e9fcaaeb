// Packages that ship ES modules, JSX or Flow. Each name also matches as a prefix.
const TRANSFORMED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@sentry/react-native",
  "cheap-ruler",
  "immer",
  "react-redux",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ["<rootDir>/**/*.test.js"],
    setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/setupNativeModules.js"],
    clearMocks: true,
    transform: {
      "\\.[jt]sx?$": [
        "babel-jest",
        { presets: ["babel-preset-expo"], caller: { name: "metro", bundler: "jest", platform } },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
      "/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/",
    ],
    // axios's React Native build needs XMLHttpRequest, which the presets replace with a mock.
    moduleNameMapper: { "^axios$": require.resolve("axios") },
  };
}

module.exports = { projects: ["android", "ios"].map(createProject), testTimeout: 60_000 };
