const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const testFiles = ["**/*.test.{ts,tsx}", "test/**"];
const uiDirectories = ["./components", "./hooks", "./navigation", "./screens"];

/** Code in each `target` may not import from `from`. */
const importBoundaries = [
  { target: ".", from: ["./dev", "./test"] },
  { target: ["./components", "./hooks"], from: "./screens" },
  { target: "./components/ui", from: ["./slices", "./lib", "./services"] },
  { target: ["./constants", "./lib", "./services", "./slices", "./utils"], from: uiDirectories },
  { target: ["./constants", "./lib", "./utils"], from: ["./services", "./slices", "./store.ts"] },
  { target: "./lib", from: "./utils" },
  { target: "./lib/pairing", from: "./lib/session" },
];

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "android/", "ios/", "coverage/"]),
  expoConfig,
  {
    rules: {
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling"]],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: testFiles,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    ignores: [...testFiles, "dev/**"],
    rules: { "import/no-restricted-paths": ["error", { zones: importBoundaries }] },
  },
  {
    files: ["lib/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: ["react*", "@react*", "redux*", "@reduxjs/*", "expo*", "@expo/*"] },
      ],
    },
  },
]);
