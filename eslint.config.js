import js from "@eslint/js";
import { defineConfig, globalIgnores } from "eslint/config";
import expoConfig from "eslint-config-expo/flat.js";
import globals from "globals";

const TEST_FILES = ["**/*.test.js", "**/test/**"];
const NODE_FILES = ["server/**", "dev/**", "e2e/**", "bench/**", "**/*.config.js", "mobile/scripts/**", ...TEST_FILES];
const HERMES_MESSAGE = "Hermes, the phone's JavaScript engine, lacks it.";

// Expo's config declares the browser's globals, which would hide an undefined `name`, `status` or `location`.
const browserOnlyGlobals = Object.keys(globals.browser).filter((name) => !(name in globals["shared-node-browser"]));

export default defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "{mobile,dev}/{android,ios}/", "e2e/test-results/"]),
  js.configs.recommended,
  expoConfig,
  {
    languageOptions: {
      ecmaVersion: "latest",
      globals: Object.fromEntries(browserOnlyGlobals.map((name) => [name, "off"])),
    },
    settings: { "import/ignore": ["node_modules"] },
    rules: {
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      // Vitest and Playwright read a fixture's dependencies from its destructured parameter.
      "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }],
      "prefer-const": "error",
      "react/no-unescaped-entities": "off",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        {
          basePath: import.meta.dirname,
          zones: [
            { target: "domain", from: ["server", "mobile", "dev", "e2e", "bench"] },
            { target: "server", from: ["mobile", "dev", "e2e", "bench"] },
            { target: "mobile", from: ["server", "dev", "e2e", "bench"] },
          ],
        },
      ],
      "import/order": [
        "error",
        {
          alphabetize: { order: "asc", caseInsensitive: true },
          groups: [["builtin"], ["external", "internal"], "parent", ["sibling", "index"]],
        },
      ],
    },
  },
  {
    files: ["mobile/**", "domain/**"],
    rules: {
      "no-restricted-globals": ["error", { name: "__DEV__", message: "Pass the service in from the entry point." }],
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: HERMES_MESSAGE },
        { property: "groupBy", message: HERMES_MESSAGE },
        { object: "Array", property: "fromAsync", message: HERMES_MESSAGE },
        { object: "Intl", property: "RelativeTimeFormat", message: HERMES_MESSAGE },
        { object: "Intl", property: "PluralRules", message: HERMES_MESSAGE },
      ],
    },
  },
  { files: NODE_FILES, languageOptions: { globals: globals.node } },
  {
    files: ["dev/app/browser/**", "e2e/**"],
    languageOptions: { globals: { window: "readonly", document: "readonly" } },
  },
  { files: ["mobile/**/*.test.js", "mobile/test/**"], languageOptions: { globals: globals.jest } },
  { files: TEST_FILES, rules: { "import/no-restricted-paths": "off" } },
]);
